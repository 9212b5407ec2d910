const REPORTS_KEPT = 10;
/** A player says that it is playing before its sound flows. Moving this far shows that it does. */
const FLOWING_AFTER_MS = 30;

type PositionTracker = {
  report(positionMs: number, clockMs: number): void;
  /** Milliseconds since the top of the file's first pass, or null before the first report. */
  elapsedAt(clockMs: number): number | null;
};

/**
 * Carries a player's position forward between its reports. Each report implies a clock time at
 * which the file began. A report can only arrive late, so the earliest recent one is the truest.
 */
export function createPositionTracker(fileMs: number): PositionTracker {
  let firstPositionMs: number | undefined;
  let recentOriginsMs: number[] = [];
  let originMs: number | null = null;

  return {
    report(positionMs, clockMs) {
      firstPositionMs ??= positionMs;
      const laps = originMs === null ? 0 : Math.round((clockMs - positionMs - originMs) / fileMs);
      const elapsedMs = laps * fileMs + positionMs;
      originMs = clockMs - elapsedMs;
      if (elapsedMs - firstPositionMs < FLOWING_AFTER_MS) return;
      recentOriginsMs = [...recentOriginsMs, originMs].slice(-REPORTS_KEPT);
      originMs = Math.min(...recentOriginsMs);
    },
    elapsedAt: (clockMs) => (originMs === null ? null : clockMs - originMs),
  };
}
