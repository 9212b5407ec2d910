import * as fc from 'fast-check';

import { measureDelay } from './measure-delay';

/** The click is 750 ms apart, and its position wraps with the bar. */
const tapsOffBy = (errorsMs) =>
  errorsMs.map((errorMs, click) => (750 + click * 750 + errorMs) % 3000);

test('steady taps give their delay, anywhere in the range', () => {
  fc.assert(
    fc.property(fc.integer({ min: -100, max: 400 }), (delayMs) => {
      const wobble = [-20, -5, 5, 20].flatMap((errorMs) => Array(4).fill(delayMs + errorMs));
      expect(measureDelay(tapsOffBy(wobble))).toBeCloseTo(delayMs);
    }),
  );
});

test('a few stray taps do not move it', () => {
  expect(measureDelay(tapsOffBy([380, -150, 300, ...Array(13).fill(42)]))).toBe(42);
});

test('scattered taps give none', () => {
  expect(measureDelay(tapsOffBy([0, 120, 240, 360].flatMap((ms) => Array(4).fill(ms))))).toBeNull();
});
