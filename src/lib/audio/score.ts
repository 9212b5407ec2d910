import { RING_FRAMES } from '@/constants/drums';
import type { Passage, Score, Stroke } from '@/services/engine';

import { range, sum } from '../numbers';

export function audibleStrokes({ lanes }: Score): Stroke[] {
  return lanes
    .filter((lane) => !lane.muted)
    .flatMap((lane) => lane.strokes)
    .filter((stroke) => stroke.gain > 0);
}

/** A pass's strokes, some times over, with the first pass starting at `startFrame`. */
export function repeatStrokes(
  strokes: Stroke[],
  { passFrames, times, startFrame }: { passFrames: number; times: number; startFrame: number },
): Stroke[] {
  return range(times).flatMap((pass) =>
    strokes.map((stroke) => ({ ...stroke, frame: startFrame + pass * passFrames + stroke.frame })),
  );
}

/** How many passes of a loop go by while the longest sound rings. */
export function passesPerRing(passFrames: number): number {
  return Math.ceil(RING_FRAMES / passFrames);
}

/** A loop's strokes, and those of the passes before it that may still be ringing. */
export function withEarlierPasses(strokes: Stroke[], passFrames: number): Stroke[] {
  const earlier = passesPerRing(passFrames);
  return repeatStrokes(strokes, {
    passFrames,
    times: earlier + 1,
    startFrame: -earlier * passFrames,
  });
}

export function totalFrames(passages: Passage[]): number {
  return sum(passages.map(({ score, times }) => score.frames * times));
}
