import * as fc from 'fast-check';

import { nameProblem, tidyName, uniqueName } from './names';

test('a name is trimmed of full-width spaces too', () => {
  expect(tidyName('　 秩父　屋台囃子\n')).toBe('秩父　屋台囃子');
});

test('sixty emoji are a valid name', () => {
  expect(nameProblem('🥁'.repeat(60))).toBeNull();
});

test.each([
  ['Yatai', [], 'Yatai'],
  ['Yatai', ['Yatai'], 'Yatai (2)'],
  ['Yatai', ['Yatai', 'Yatai (2)'], 'Yatai (3)'],
  ['Yatai (2)', ['Yatai (2)'], 'Yatai (3)'],
  ['Obon (2026)', ['Obon (2026)'], 'Obon (2026) (2)'],
])('%s, among %j, becomes %s', (name, taken, expected) => {
  expect(uniqueName(name, taken)).toBe(expected);
});

test('saving one name again and again gives distinct, valid names', () => {
  const names = fc
    .string({ unit: 'binary', maxLength: 60, size: 'max' })
    .map(tidyName)
    .filter((name) => nameProblem(name) === null);
  fc.assert(
    fc.property(names, (name) => {
      const taken = [];
      while (taken.length < 12) taken.push(uniqueName(name, taken));
      expect(new Set(taken.filter((each) => nameProblem(each) === null)).size).toBe(12);
    }),
  );
});
