const REPORTS_KEPT = 10;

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
  let recentOriginsMs: number[] = [];
  let originMs: number | null = null;

  return {
    report(positionMs, clockMs) {
      const impliedMs = clockMs - positionMs;
      if (originMs === null) {
        // A player says that it is playing a little before its sound flows, so
        // this one is not kept.
        originMs = impliedMs;
        return;
      }
      const laps = Math.round((impliedMs - originMs) / fileMs);
      recentOriginsMs = [...recentOriginsMs, impliedMs - laps * fileMs].slice(-REPORTS_KEPT);
      originMs = Math.min(...recentOriginsMs);
    },
    elapsedAt: (clockMs) => (originMs === null ? null : clockMs - originMs),
  };
}
