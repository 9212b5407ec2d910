import * as fc from 'fast-check';

import { zoneAt } from './zones';

test.each([
  [0, 'don'],
  [81.9, 'don'],
  [82, 'ka'],
  [100, 'ka'],
  [124, 'ka'],
  [124.1, null],
])('%s from the centre of a drum of radius 100 is %s', (distance, zone) => {
  expect(zoneAt(distance, 0, 100)).toBe(zone);
});

test('the zone is the same in every direction', () => {
  const angles = fc.double({ min: 0, max: 2 * Math.PI, noNaN: true });
  fc.assert(
    fc.property(fc.nat(150), angles, (whole, angle) => {
      const distance = whole + 0.5;
      const zone = zoneAt(distance * Math.cos(angle), distance * Math.sin(angle), 100);
      expect(zone).toBe(zoneAt(distance, 0, 100));
    }),
  );
});
