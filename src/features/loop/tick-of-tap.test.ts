import * as fc from 'fast-check';

import { QUANTISE_CHOICES } from '@/lib/rhythm/time';

import { BAR_COUNTS } from './model';
import { tickOfTap } from './tick-of-tap';

// A beat is 500 ms, a sixteenth 125 ms and the loop 2000 ms.
const ONE_BAR = { bars: 1, tempo: 120 };

test.each([
  ['on the second beat', 500, 'off', 480],
  ['between ticks', 503, 'off', 483],
  ['a sixteenth before the downbeat', -125, 'off', 0],
  ['earlier than that', -126, 'off', null],
  ["that rounds to the loop's end", 1999.7, 'off', 0],
  ["past the loop's end", 2002, 'off', null],
  ['near a sixteenth', 140, 'sixteenths', 120],
  ["quantised to the loop's end", 1950, 'sixteenths', 0],
  ['near a swung eighth', 350, 'triplets', 320],
])('a tap %s (%d ms, quantise %s) is tick %s', (_, ms, quantise, tick) => {
  expect(tickOfTap(ms, ONE_BAR, quantise)).toBe(tick);
});

test('every tap during a take lands on a whole tick inside the loop', () => {
  const loops = fc.record({
    bars: fc.constantFrom(...BAR_COUNTS),
    tempo: fc.integer({ min: 40, max: 240 }),
  });
  const shares = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(loops, shares, fc.constantFrom(...QUANTISE_CHOICES), (loop, share, quantise) => {
      const tick = tickOfTap((share * loop.bars * 240_000) / loop.tempo, loop, quantise);
      expect(Number.isInteger(tick) && tick >= 0 && tick < loop.bars * 1920).toBe(true);
    }),
  );
});
