import { speedsAmong, UNPRACTISED, withNextMark } from './practice';

const marked = (...positionsMs) => positionsMs.reduce(withNextMark, UNPRACTISED);

test('a B before its A swaps with it', () => {
  expect(marked(9000, 4000)).toMatchObject({ fromMs: 4000, toMs: 9000 });
});

test('a B on top of its A takes that A back', () => {
  expect(marked(9000, 9100)).toEqual(UNPRACTISED);
});

test("only a player's rates from 50% to 125% are offered", () => {
  expect(speedsAmong([0.25, 0.5, 0.75, 1, 1.25, 1.5, 2])).toEqual([50, 75, 100, 125]);
});
