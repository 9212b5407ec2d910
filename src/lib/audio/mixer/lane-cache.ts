import type { Lane, Score } from '@/services/engine';

import { withEarlierPasses } from '../score';
import { renderStrokes, type SoundBank, sumLanes } from './render';
import type { Work } from './work';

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
      return yield* sumLanes(yield* render(unmuted, score, bank), score.frames);
    },
    clear: () => rendered.clear(),
  };
}
