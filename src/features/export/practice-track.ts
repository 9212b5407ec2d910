import { RING_FRAMES, SAMPLE_RATE } from '@/constants/drums';
import type { Loop } from '@/features/loop/model';
import { countedInScore, loopScore } from '@/features/loop/scores';
import { audibleStrokes, passesPerRing, repeatStrokes } from '@/lib/audio/score';
import type { Passage, Score } from '@/services/engine';

const LONGEST_FRAMES = 10 * 60 * SAMPLE_RATE;

export function mostRepeats(loop: Loop): number {
  const countInFrames = countedInScore(loop, 0).frames;
  return Math.floor((LONGEST_FRAMES - countInFrames - RING_FRAMES) / loopScore(loop).frames);
}

/** What still rings after the last passes have ended. */
function ringOut(pass: Score, times: number): Score {
  const strokes = repeatStrokes(audibleStrokes(pass), {
    passFrames: pass.frames,
    times,
    startFrame: -times * pass.frames,
  });
  return { frames: RING_FRAMES, lanes: [{ strokes, muted: false }], loops: false };
}

/** Once the first strokes have died away every pass sounds the same, so only one is mixed. */
export function practicePassages(loop: Loop, repeats: number): Passage[] {
  const pass = loopScore(loop);
  const openingPasses = Math.min(repeats, passesPerRing(pass.frames));
  return [
    { score: countedInScore(loop, openingPasses), times: 1 },
    { score: pass, times: repeats - openingPasses },
    { score: ringOut(pass, openingPasses), times: 1 },
  ].filter(({ times }) => times > 0);
}
