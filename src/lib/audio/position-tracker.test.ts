import { createPositionTracker } from './position-tracker';

/** Each report is [position, the clock time at which it arrived]. */
function elapsedAfter(reports, clockMs) {
  const tracker = createPositionTracker(30_000);
  reports.forEach((report) => tracker.report(...report));
  return tracker.elapsedAt(clockMs);
}

test('there is no position before the first report', () => {
  expect(elapsedAfter([], 0)).toBeNull();
});

test('the least delayed report is trusted', () => {
  expect(
    elapsedAfter(
      [
        [0, 1020],
        [100, 1140],
        [200, 1205],
        [300, 1380],
      ],
      1505,
    ),
  ).toBe(500);
});

test('reports from before the sound flowed are dropped', () => {
  const stalled = [920, 940, 960].map((clockMs) => [0, clockMs]);

  expect(elapsedAfter([...stalled, [100, 1100]], 1500)).toBe(500);
});

test("time keeps counting across the file's seam", () => {
  expect(
    elapsedAfter(
      [
        [0, 0],
        [29_950, 29_950],
        [50, 30_050],
      ],
      30_100,
    ),
  ).toBe(30_100);
});

test('it follows a player that has slipped, once the older reports have aged', () => {
  const slipped = Array.from({ length: 10 }, (_, i) => [200 + i * 100, 260 + i * 100]);

  expect(elapsedAfter([[0, 0], [100, 100], ...slipped], 2000)).toBe(1940);
});
