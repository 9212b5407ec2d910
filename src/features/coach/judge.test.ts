import * as fc from 'fast-check';

import { latenessOf, rulerFor } from './judge';
import { summarise } from './summary';

/** A beat is 500 ms unless the settings say otherwise. */
function hitsAt(timesMs, settings) {
  const ruler = rulerFor({
    meterGrid: 'eighths',
    lastPattern: 'straight',
    tempo: 120,
    ...settings,
  });
  return timesMs.map((heardMs) => ({ heardMs, ruler }));
}

const eighthsOffBy = (errorsMs) => hitsAt(errorsMs.map((errorMs, step) => step * 250 + errorMs));

test.each([
  ['beats', 'straight', 240, 240],
  ['beats', 'straight', 490, -10],
  ['eighths', 'straight', 240, -10],
  ['eighths', 'swing', 250, -83],
  ['eighths', 'swing', 1843, 10],
  ['sixteenths', 'horse', 380, 5],
])(
  'against %s under %s, a hit at %i ms is %i ms late',
  (meterGrid, lastPattern, timeMs, latenessMs) => {
    const [hit] = hitsAt([timeMs], { meterGrid, lastPattern });

    expect(Math.round(latenessOf(hit))).toBe(latenessMs);
  },
);

test.each([
  ['eighths', 120, 35],
  ['sixteenths', 100, 25],
  ['eighths', 200, 25],
])('on time against %s at %i BPM is within %i ms', (meterGrid, tempo, windowMs) => {
  expect(rulerFor({ meterGrid, tempo, lastPattern: 'straight' }).onTimeMs).toBeCloseTo(windowMs);
});

test('seven hits are too few for a summary', () => {
  expect(summarise(eighthsOffBy([0, 0, 0, 0, 0, 0, 0]), true)).toBeNull();
});

test('a calibrated summary gives the share on time and the mean lateness', () => {
  const hits = eighthsOffBy([-35, -36, -60, 0, 10, -10, 5, 14]);

  expect(summarise(hits, true)).toEqual({ percent: 75, meanLatenessMs: -14 });
});

test("before calibration, the share is the same whatever the phone's delay", () => {
  fc.assert(
    fc.property(fc.nat(400), (delayMs) => {
      const hits = eighthsOffBy(
        [-20, 20, -10, 10, 0, 0, -70, 70].map((errorMs) => errorMs + delayMs),
      );
      expect(summarise(hits, false)).toEqual({ percent: 75, meanLatenessMs: null });
    }),
  );
});
