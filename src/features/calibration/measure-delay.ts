import { median, wrap } from '@/lib/numbers';
import { beatMs } from '@/lib/rhythm/time';
import {
  AGREEING_MS,
  AGREEING_SHARE,
  LEAST_DELAY_MS,
  MOST_DELAY_MS,
} from '@/lib/rhythm/timing-windows';

export const CALIBRATION_TEMPO = 80;
export const CALIBRATION_TAPS = 16;

const CLICK_MS = beatMs(CALIBRATION_TEMPO);
/** A tap belongs to the click that puts its delay nearest the middle of the possible range. */
const EARLIEST_MS = (LEAST_DELAY_MS + MOST_DELAY_MS - CLICK_MS) / 2;

/** The delay that taps at these positions of the click track show, or null if they disagree. */
export function measureDelay(positionsMs: number[]): number | null {
  const offsetsMs = positionsMs.map((ms) => EARLIEST_MS + wrap(ms - EARLIEST_MS, CLICK_MS));
  const delayMs = Math.round(median(offsetsMs));
  const agreeing = offsetsMs.filter((offsetMs) => Math.abs(offsetMs - delayMs) <= AGREEING_MS);
  const isPossible = delayMs >= LEAST_DELAY_MS && delayMs <= MOST_DELAY_MS;
  return isPossible && agreeing.length >= AGREEING_SHARE * offsetsMs.length ? delayMs : null;
}
