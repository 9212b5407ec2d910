import { soundUri } from '@/device/sound-assets';
import type { SoundFiles } from '@/services/audio';

import { fetchBytes } from './fetch-bytes';

export const fetchedSounds: SoundFiles = {
  uri: soundUri,
  bytes: async (name) => fetchBytes(await soundUri(name)),
};
