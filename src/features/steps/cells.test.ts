import * as fc from 'fast-check';

import { hiddenHits, mergeHits } from '@/features/loop/model';
import { GRIDS } from '@/lib/rhythm/time';
import { don, ka } from '@test/support/stored';

import { CELLS, cellsOf, copyBar, setCell, stepsPerBar } from './cells';

const partOf = (...hits) => ({ hits, bars: 2, grid: 'sixteenths' });

const anyHit = fc.record({
  tick: fc.nat(8 * 1920),
  zone: fc.constantFrom('don', 'ka'),
  velocity: fc.constantFrom(0.4, 1),
});
const anyPart = fc.record({
  hits: fc.array(anyHit, { size: 'large' }).map((hits) => mergeHits([], hits)),
  bars: fc.constant(4),
  grid: fc.constantFrom(...GRIDS),
});

test('a recorded hit shows in its nearest cell', () => {
  expect(cellsOf(partOf(don(110), ka(290))).slice(0, 4)).toEqual(['rest', 'don', 'ka', 'rest']);
});

test("a hit just before the loop's end shows in the first cell", () => {
  expect(cellsOf(partOf(don(3830)))[0]).toBe('don');
});

test('editing a cell puts its hit on the grid, and leaves the others at their ticks', () => {
  expect(setCell(partOf(don(110), don(490)), 1, 'ka')).toEqual([ka(120), don(490)]);
});

test('setting a cell changes that cell and no other', () => {
  fc.assert(
    fc.property(anyPart, fc.nat(47), fc.constantFrom(...CELLS), (part, step, cell) => {
      expect(cellsOf({ ...part, hits: setCell(part, step, cell) })).toEqual(
        cellsOf(part).with(step, cell),
      );
    }),
  );
});

test('a copied bar keeps its feel', () => {
  expect(copyBar(partOf(don(490), ka(2000)), 0, [1])).toEqual([don(490), don(2410)]);
});

test('copying a bar makes its targets look the same, and changes no other bar', () => {
  const barsOf = (part) =>
    [0, 1, 2, 3].map((bar) =>
      cellsOf(part).splice(bar * stepsPerBar(part.grid), stepsPerBar(part.grid)),
    );
  fc.assert(
    fc.property(anyPart, fc.nat(1), (part, from) => {
      const before = barsOf(part);
      const after = barsOf({ ...part, hits: copyBar(part, from, [2, 3]) });
      expect(after).toEqual([before[0], before[1], before[from], before[from]]);
    }),
  );
});

test('no edit touches the hits that a shorter loop hides', () => {
  fc.assert(
    fc.property(anyPart, fc.nat(47), (part, step) => {
      const edited = copyBar({ ...part, hits: setCell(part, step, 'rest') }, 0, [1, 2, 3]);
      expect(hiddenHits(edited, part.bars)).toEqual(hiddenHits(part.hits, part.bars));
    }),
  );
});
