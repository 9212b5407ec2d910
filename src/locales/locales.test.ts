import { en } from './en';
import { ja } from './ja';

function blanksIn(strings) {
  if (typeof strings === 'string') return (strings.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(Object.entries(strings).map(([key, value]) => [key, blanksIn(value)]));
}

test('each Japanese string has the same blanks as its English one', () => {
  expect(blanksIn(ja)).toEqual(blanksIn(en));
});
