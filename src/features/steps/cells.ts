import { type Hit, mergeHits, STROKES, visibleHits } from '@/features/loop/model';
import { wrap } from '@/lib/numbers';
import { type Grid, TICKS_PER_BAR, TICKS_PER_STEP } from '@/lib/rhythm/time';
import { isSoft } from '@/lib/rhythm/velocity';

/** Where two hits share a step, the cell shows the earlier of these. */
export const CELLS = ['don', 'soft', 'ka', 'rest'] as const;
export type Cell = (typeof CELLS)[number];

/** One lane's hits, seen on a grid. */
export type Part = { hits: Hit[]; bars: number; grid: Grid };

export const stepsPerBar = (grid: Grid): number => TICKS_PER_BAR / TICKS_PER_STEP[grid];

/** The nearest step, counted from the top of the loop. */
function stepOf({ tick }: Hit, { bars, grid }: Part): number {
  return Math.round(tick / TICKS_PER_STEP[grid]) % (bars * stepsPerBar(grid));
}

/** The bar of its nearest step: a hit that was played just early belongs to the next bar. */
function barOf(hit: Hit, part: Part): number {
  return Math.floor(stepOf(hit, part) / stepsPerBar(part.grid));
}

function cellOf({ zone, velocity }: Hit): Cell {
  return zone === 'don' && isSoft(velocity) ? 'soft' : zone;
}

/** All the part's hits, hidden ones too, except the visible ones that match. */
function without(part: Part, isMatch: (hit: Hit) => boolean): Hit[] {
  const matches = new Set(visibleHits(part.hits, part.bars).filter(isMatch));
  return part.hits.filter((hit) => !matches.has(hit));
}

export function cellsOf(part: Part): Cell[] {
  const cells = new Array<Cell>(part.bars * stepsPerBar(part.grid)).fill('rest');
  for (const hit of visibleHits(part.hits, part.bars)) {
    const step = stepOf(hit, part);
    if (CELLS.indexOf(cellOf(hit)) < CELLS.indexOf(cells[step])) cells[step] = cellOf(hit);
  }
  return cells;
}

export function setCell(part: Part, step: number, cell: Cell): Hit[] {
  const others = without(part, (hit) => stepOf(hit, part) === step);
  if (cell === 'rest') return others;
  return mergeHits(others, [{ tick: step * TICKS_PER_STEP[part.grid], ...STROKES[cell] }]);
}

export function copyBar(part: Part, fromBar: number, toBars: number[]): Hit[] {
  const originals = visibleHits(part.hits, part.bars).filter((hit) => barOf(hit, part) === fromBar);
  const copies = toBars.flatMap((bar) =>
    originals.map((hit) => ({
      ...hit,
      tick: wrap(hit.tick + (bar - fromBar) * TICKS_PER_BAR, part.bars * TICKS_PER_BAR),
    })),
  );
  return mergeHits(
    without(part, (hit) => toBars.includes(barOf(hit, part))),
    copies,
  );
}
