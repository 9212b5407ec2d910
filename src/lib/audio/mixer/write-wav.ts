import type { FileStore, FileWriter } from '@/services/files';

import { sum } from '../../numbers';
import { type Channels, wavHeader } from '../wav';
import { outputScale, peakOf, toMono, toStereo } from './samples';
import { inBlocks, type Work } from './work';

export type MixedPassage = { mix: Int32Array; times: number };

function* findPeak(passages: MixedPassage[]): Work<number> {
  let peak = 0;
  for (const { mix } of passages) {
    yield* inBlocks(mix.length, (from, to) => {
      peak = Math.max(peak, peakOf(mix.subarray(from, to)));
    });
  }
  return peak;
}

/** Encodes the passage once, and repeats it by writing the same bytes again. */
function* writePassage(
  file: FileWriter,
  { mix, times }: MixedPassage,
  encode: (block: Int32Array) => Int16Array,
): Work {
  const encoded = new Map<number, Uint8Array>();
  for (let left = times; left > 0; left--) {
    yield* inBlocks(mix.length, (from, to) => {
      const bytes = encoded.get(from) ?? new Uint8Array(encode(mix.subarray(from, to)).buffer);
      if (left > 1) encoded.set(from, bytes);
      file.write(bytes);
    });
  }
}

/** Writes the passages as one file, scaled down together if any of them would clip. */
export function* writeWav(
  passages: MixedPassage[],
  channels: Channels,
  files: FileStore,
  path: string,
): Work {
  const scale = outputScale(yield* findPeak(passages));
  const toPcm = channels === 1 ? toMono : toStereo;
  const frames = sum(passages.map(({ mix, times }) => mix.length * times));
  const file = files.openWriter(path);
  let isWhole = false;
  try {
    file.write(wavHeader(frames, channels));
    for (const passage of passages) {
      yield* writePassage(file, passage, (block) => toPcm(block, scale));
    }
    isWhole = true;
  } finally {
    file.close();
    if (!isWhole) files.remove(path);
  }
}
