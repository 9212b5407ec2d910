import type { Lane, Score } from '@/services/engine';

import { withEarlierPasses } from '../score';
import { mixInto, renderStrokes, type SoundBank } from './render';
import { inBlocks, type Work } from './work';

type LaneCache = {
  fill(score: Score, bank: SoundBank): Work;
  /** The sum of the lanes that are not muted. */
  mix(score: Score, bank: SoundBank): Work<Int32Array>;
  clear(): void;
};

const keyOf = (lane: Lane, score: Score): string => JSON.stringify([score.frames, lane.strokes]);

/** Keeps the latest looping score's lanes rendered, so that a change renders only its own lane. */
export function createLaneCache(): LaneCache {
  const rendered = new Map<string, Int32Array>();

  function dropAllBut(score: Score): void {
    const wanted = score.lanes.map((lane) => keyOf(lane, score));
    for (const key of rendered.keys()) if (!wanted.includes(key)) rendered.delete(key);
  }

  function* render(lanes: Lane[], score: Score, bank: SoundBank): Work<Int32Array[]> {
    dropAllBut(score);
    const buffers: Int32Array[] = [];
    for (const lane of lanes.filter(({ strokes }) => strokes.length > 0)) {
      const key = keyOf(lane, score);
      const buffer =
        rendered.get(key) ??
        (yield* renderStrokes(withEarlierPasses(lane.strokes, score.frames), score.frames, bank));
      rendered.set(key, buffer);
      buffers.push(buffer);
    }
    return buffers;
  }

  return {
    *fill(score, bank) {
      yield* render(score.lanes, score, bank);
    },
    *mix(score, bank) {
      const unmuted = score.lanes.filter((lane) => !lane.muted);
      const [first, ...others] = yield* render(unmuted, score, bank);
      const mix = new Int32Array(score.frames);
      if (first) yield* inBlocks(mix.length, (from, to) => mix.set(first.subarray(from, to), from));
      for (const lane of others) yield* mixInto(mix, lane);
      return mix;
    },
    clear: () => rendered.clear(),
  };
}
