import { msToTicks, type Quantise, TICKS_PER_BAR, TICKS_PER_STEP } from '@/lib/rhythm/time';

import type { Loop } from './model';

/** A tap up to this far ahead of the downbeat was meant for it. */
const EARLY_TICKS = TICKS_PER_STEP.sixteenths;

/** Where a tap belongs in the loop, or null if it fell outside the take. */
export function tickOfTap(
  msSinceDownbeat: number,
  { tempo, bars }: Pick<Loop, 'tempo' | 'bars'>,
  quantise: Quantise,
): number | null {
  const exactTick = msToTicks(msSinceDownbeat, tempo);
  if (exactTick <= 0) return exactTick >= -EARLY_TICKS ? 0 : null;

  const step = quantise === 'off' ? 1 : TICKS_PER_STEP[quantise];
  const tick = Math.round(exactTick / step) * step;
  const loopTicks = bars * TICKS_PER_BAR;
  return tick > loopTicks ? null : tick % loopTicks;
}
