// Writes assets/sounds. The noise is seeded, so every run gives the same files.
import { mkdirSync, writeFileSync } from 'node:fs';

import { wavHeader } from '@/lib/audio/wav';

import { seededRandom } from '../seeded-random';
import { RECIPES } from './recipes';
import { synthesise } from './synthesise';

const FOLDER = 'assets/sounds';
const SEED = 1;

mkdirSync(FOLDER, { recursive: true });
for (const [name, recipe] of Object.entries(RECIPES)) {
  const pcm = synthesise(recipe, seededRandom(SEED));
  const file = Buffer.concat([wavHeader(pcm.length, 1), new Uint8Array(pcm.buffer)]);
  writeFileSync(`${FOLDER}/${name}.wav`, file);
}
