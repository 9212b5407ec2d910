import { median, range, sum } from '@/lib/numbers';
import { LEAST_DELAY_MS, MOST_DELAY_MS } from '@/lib/rhythm/timing-windows';

import { latenessOf, type TimedHit } from './judge';

const FEWEST_HITS = 8;
const GUESS_EVERY_MS = 20;
const HITS_FOR_A_GUESS = 100;

export type TimingSummary = {
  percent: number;
  /** Null without calibration, when the phone's own delay would read as dragging. */
  meanLatenessMs: number | null;
};

function percentOnTime(hits: TimedHit[], delayMs: number): number {
  const onTime = hits.filter((hit) => Math.abs(latenessOf(hit, delayMs)) <= hit.ruler.onTimeMs);
  return Math.round((100 * onTime.length) / hits.length);
}

/**
 * The player's median lateness. A delay of half a step splits steady hits between very late and
 * very early, so the median is taken around whichever likely delay fits them best.
 */
function ownMedianMs(hits: TimedHit[]): number {
  const recent = hits.slice(-HITS_FOR_A_GUESS);
  const guesses = range((MOST_DELAY_MS - LEAST_DELAY_MS) / GUESS_EVERY_MS + 1).map(
    (index) => LEAST_DELAY_MS + index * GUESS_EVERY_MS,
  );
  const misfits = guesses.map((guess) =>
    sum(recent.map((hit) => Math.abs(latenessOf(hit, guess)))),
  );
  const bestGuess = guesses[misfits.indexOf(Math.min(...misfits))];
  return bestGuess + median(hits.map((hit) => latenessOf(hit, bestGuess)));
}

/** Null if there were too few hits to say anything. */
export function summarise(hits: TimedHit[], isCalibrated: boolean): TimingSummary | null {
  if (hits.length < FEWEST_HITS) return null;
  if (!isCalibrated) {
    return { percent: percentOnTime(hits, ownMedianMs(hits)), meanLatenessMs: null };
  }
  const meanLatenessMs = Math.round(sum(hits.map((hit) => latenessOf(hit))) / hits.length);
  return { percent: percentOnTime(hits, 0), meanLatenessMs };
}
