import { DRUMS, type DrumType, RING_FRAMES } from '@/constants/drums';
import { audibleStrokes, repeatStrokes } from '@/lib/audio/score';
import { patternStrokes } from '@/lib/rhythm/patterns';
import { TICKS_PER_BAR, ticksToFrames } from '@/lib/rhythm/time';
import type { Lane, Score } from '@/services/engine';

import { type Loop, trackOf, visibleHits } from './model';

function drumLane({ tracks, bars, tempo }: Loop, drum: DrumType): Lane {
  const { hits, volume, muted } = tracks[drum];
  return {
    muted,
    strokes: visibleHits(hits, bars).map(({ tick, zone, velocity }) => ({
      sound: `${drum}-${zone}`,
      frame: ticksToFrames(tick, tempo),
      gain: velocity * volume,
    })),
  };
}

function backingLane({ backing, backingVolume: volume, bars, tempo }: Loop): Lane {
  const strokes = backing === 'none' ? [] : patternStrokes(backing, { tempo, bars, volume });
  return { strokes, muted: false };
}

export function loopScore(loop: Loop): Score {
  return {
    frames: ticksToFrames(loop.bars * TICKS_PER_BAR, loop.tempo),
    lanes: [...DRUMS.map((drum) => drumLane(loop, drum)), backingLane(loop)],
    loops: true,
  };
}

/** A bar of clicks and then some passes of the loop, ending on the bar line. */
export function countedInScore(loop: Loop, times: number): Score {
  const pass = loopScore(loop);
  const startFrame = ticksToFrames(TICKS_PER_BAR, loop.tempo);
  const strokes = [
    ...patternStrokes('click', { tempo: loop.tempo }),
    ...repeatStrokes(audibleStrokes(pass), { passFrames: pass.frames, times, startFrame }),
  ];
  return {
    frames: startFrame + times * pass.frames,
    lanes: [{ strokes, muted: false }],
    loops: false,
  };
}

/** What the player hears while recording a drum: everything but its old take. */
export function takeScore(loop: Loop, drum: DrumType): Score {
  const guide: Partial<Loop> =
    loop.backing === 'none' ? { backing: 'click', backingVolume: 1 } : {};
  const score = countedInScore(
    { ...loop, ...guide, tracks: { ...loop.tracks, [drum]: trackOf([]) } },
    1,
  );
  // The player runs ahead of what is heard, and must not finish before the take does.
  return { ...score, frames: score.frames + RING_FRAMES };
}
