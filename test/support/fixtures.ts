import { readFileSync } from 'node:fs';

/** One of the generated tones in test/fixtures/audio, as the picker would offer it. */
export const fixture = (file, name = file) => ({
  name,
  bytes: readFileSync(`test/fixtures/audio/${file}`),
});
