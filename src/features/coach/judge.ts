import type { Settings } from '@/features/settings/slice';
import { wrap, gapsBetween } from '@/lib/numbers';
import { beatMs } from '@/lib/rhythm/time';
import { ON_TIME_MS, ON_TIME_SHARE_OF_STEP } from '@/lib/rhythm/timing-windows';

/** Where the steps fall in a beat, both of its ends included. */
const STEPS = {
  beats: [0, 1],
  eighths: [0, 1 / 2, 1],
  swungEighths: [0, 2 / 3, 1],
  sixteenths: [0, 1 / 4, 2 / 4, 3 / 4, 1],
};

/** What hits are measured against. */
export type Ruler = { beatMs: number; stepsMs: number[]; onTimeMs: number };

export type TimedHit = { heardMs: number; ruler: Ruler };

/** Null when the meter is off. */
export function rulerFor(
  settings: Pick<Settings, 'meterGrid' | 'lastPattern' | 'tempo'>,
): Ruler | null {
  const { meterGrid, lastPattern, tempo } = settings;
  if (meterGrid === 'off') return null;
  const isSwung = meterGrid === 'eighths' && lastPattern === 'swing';
  const stepsMs = STEPS[isSwung ? 'swungEighths' : meterGrid].map((step) => step * beatMs(tempo));
  const shortestMs = Math.min(...gapsBetween(stepsMs));
  return {
    beatMs: beatMs(tempo),
    stepsMs,
    onTimeMs: Math.min(ON_TIME_MS, shortestMs * ON_TIME_SHARE_OF_STEP),
  };
}

/** How late a hit was for its nearest step, after allowing for a delay. Early is negative. */
export function latenessOf({ heardMs, ruler }: TimedHit, delayMs = 0): number {
  const inBeatMs = wrap(heardMs - delayMs, ruler.beatMs);
  return ruler.stepsMs
    .map((stepMs) => inBeatMs - stepMs)
    .reduce((nearest, lateness) => (Math.abs(lateness) < Math.abs(nearest) ? lateness : nearest));
}
