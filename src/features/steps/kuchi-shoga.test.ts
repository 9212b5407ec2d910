import { kuchiShoga } from './kuchi-shoga';

function said(notation, drum = 'taiko', grid = 'sixteenths') {
  const cells = [...notation.replaceAll(' ', '')].map(
    (mark) => ({ D: 'don', d: 'soft', K: 'ka', '.': 'rest' })[mark],
  );
  return kuchiShoga(cells, grid, drum).filter(Boolean).join(' ');
}

test.each([
  ['D.DD', 'don do ko'],
  ['D.dd D.D.', 'don tsu ku don don'],
  ['D.KK K.K.', 'don ka ra ka ka'],
  ['DD..', 'do kon'],
  ['KD.K', 'ka don ka'],
  ['D.D. ..D.', 'don don su don'],
  ['D..D ..D.', 'don don don'],
  ['..DD', 'do kon'],
])('%s is said "%s"', (notation, syllables) => {
  expect(said(notation)).toBe(syllables);
});

test("the shime has its own words for the head's full strokes", () => {
  expect(said('D.DD DD.. ddKK', 'shime')).toBe('ten te ke te ken tsu ku ka ra');
});

test("a triplet's second and third steps are both weak", () => {
  expect(said('ddd KKK', 'taiko', 'triplets')).toBe('tsu ku ku ka ra ra');
});
