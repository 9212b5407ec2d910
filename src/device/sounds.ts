import { File } from 'expo-file-system';

import type { SoundFiles } from '@/services/audio';

import { soundUri } from './sound-assets';

export const sounds: SoundFiles = {
  uri: soundUri,
  bytes: async (name) => new File(await soundUri(name)).bytes(),
};
