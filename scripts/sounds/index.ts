// Writes assets/sounds. The noise is seeded, so every run gives the same files.
import { writeFileSync } from 'node:fs';

import { SOUND_NAMES } from '@/constants/drums';
import { wavHeader } from '@/lib/audio/wav';

import { soundPath } from '../bundled-sounds';
import { seededRandom } from '../seeded-random';
import { RECIPES } from './recipes';
import { synthesise } from './synthesise';

const SEED = 1;

for (const name of SOUND_NAMES) {
  const pcm = synthesise(RECIPES[name], seededRandom(SEED));
  const file = Buffer.concat([wavHeader(pcm.length, 1), new Uint8Array(pcm.buffer)]);
  writeFileSync(soundPath(name), file);
}
