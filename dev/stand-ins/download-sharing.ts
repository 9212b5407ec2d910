import type { Sharing } from '@/services/files';

export const downloadSharing: Sharing = {
  async shareWav(uri, fileName) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileName;
    link.click();
  },
};
