import type { SoundName } from '@/constants/drums';
import type { Score, Stroke } from '@/services/engine';

import { range } from '../numbers';
import definitions from './jiuchi-patterns.json';
import { BEATS_PER_BAR, TICKS_PER_BAR, ticksToFrames } from './time';
import { VELOCITY } from './velocity';

export const PATTERNS = ['straight', 'swing', 'horse', 'matsuri', 'click'] as const;
export type Pattern = (typeof PATTERNS)[number];

type Performance = { tempo: number; bars?: number; volume?: number };

export function patternStrokes(
  pattern: Pattern,
  { tempo, bars = 1, volume = 1 }: Performance,
): Stroke[] {
  const { steps, stepsPerBar } = definitions[pattern];
  const ticksPerStep = TICKS_PER_BAR / stepsPerBar;
  return range(bars).flatMap((bar) =>
    steps.map(({ index, sound, accent }) => ({
      sound: sound as SoundName,
      frame: ticksToFrames(bar * TICKS_PER_BAR + index * ticksPerStep, tempo),
      gain: volume * (accent ? VELOCITY.full : VELOCITY.plain),
    })),
  );
}

/** One looping bar of a pattern. */
export function patternScore(pattern: Pattern, tempo: number): Score {
  return {
    frames: ticksToFrames(TICKS_PER_BAR, tempo),
    lanes: [{ strokes: patternStrokes(pattern, { tempo }), muted: false }],
    loops: true,
  };
}

type SpokenStep = { said: 'ten' | 'te' | 'ke'; hand: 'R' | 'L'; accent: boolean };

/** How one beat of a jiuchi is said and played. */
export function spokenSteps(pattern: Exclude<Pattern, 'click'>, beat: number): SpokenStep[] {
  const { steps, stepsPerBar } = definitions[pattern];
  const beatOf = (index: number): number => Math.floor((index * BEATS_PER_BAR) / stepsPerBar);
  return steps.filter(({ index }) => beatOf(index) === beat) as SpokenStep[];
}
