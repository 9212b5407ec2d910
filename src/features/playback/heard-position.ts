import type { AppThunk } from '@/store';

/** How often to look at the heard position. Looking is arithmetic, and never asks the player. */
export const FOLLOW_MS = 20;

/**
 * How many milliseconds of the score had reached the player's ears at a clock time, by default now.
 * This is the only place that applies the calibration.
 */
export function heardPosition(clockMs?: number): AppThunk<number | null> {
  return (_, getState, { clock, scheduler }) => {
    const delayMs = getState().settings.calibrationMs ?? 0;
    return scheduler.positionAt((clockMs ?? clock.now()) - delayMs);
  };
}
