import { readFileSync } from 'node:fs';

import type { SoundName } from '@/constants/drums';
import type { SoundFiles } from '@/services/audio';

export const soundPath = (name: SoundName): string => `assets/sounds/${name}.wav`;

/** The app's samples, for code that runs on Node. */
export const bundledSounds: SoundFiles = {
  uri: async (name) => soundPath(name),
  bytes: async (name) => readFileSync(soundPath(name)),
};
