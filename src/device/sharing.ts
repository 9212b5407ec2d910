import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/services/files';

export const sharing: Sharing = {
  shareWav: (uri, fileName) =>
    shareAsync(uri, {
      mimeType: 'audio/wav',
      UTI: 'com.microsoft.waveform-audio',
      dialogTitle: fileName,
    }),
};
