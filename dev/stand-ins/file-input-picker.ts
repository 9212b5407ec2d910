import type { Picker } from '@/services/files';

export const fileInputPicker: Picker = {
  pickAudio: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.mp3,.m4a,.mp4,.wav';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        if (!file) return resolve(null);
        const uri = URL.createObjectURL(file);
        resolve({ uri, name: file.name, size: file.size, release: () => URL.revokeObjectURL(uri) });
      };
      input.click();
    }),
};
