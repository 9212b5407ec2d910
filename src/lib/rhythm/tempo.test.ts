import * as fc from 'fast-check';

import { addTempoTap, holdStep, tappedTempo } from './tempo';

const tempoOf = (tapsMs) => tappedTempo(tapsMs.reduce(addTempoTap, []));

test('a hold moves by 5 from its ninth repeat', () => {
  expect([1, 8, 9, 30].map(holdStep)).toEqual([1, 1, 5, 5]);
});

describe('tap tempo', () => {
  test.each([
    ['needs two taps', [0], null],
    ['follows even taps', [0, 500, 1000], 120],
    ['is not thrown by one stumble', [0, 500, 1000, 1800, 2300], 120],
    ['starts afresh after a pause', [0, 500, 1000, 1500, 5000, 5750], 80],
    ['reaches the slowest tempo', [0, 1500, 3000], 40],
    [
      'forgets all but the recent taps',
      [0, 600, 1200, 1800, 2400, 3000, 3400, 3800, 4200, 4600],
      150,
    ],
  ])('%s', (_, tapsMs, tempo) => {
    expect(tempoOf(tapsMs)).toBe(tempo);
  });

  test('always gives a tempo that the app can play', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(1900), { minLength: 2 }), (gapsMs) => {
        let nowMs = 0;
        const tempo = tempoOf(gapsMs.map((gapMs) => (nowMs += gapMs)));
        expect(Number.isInteger(tempo) && tempo >= 40 && tempo <= 240).toBe(true);
      }),
    );
  });
});
