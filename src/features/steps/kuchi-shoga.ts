// Kuchi shōga is how taiko players say a part. Groups differ, so these rules are the app's own.

import type { DrumType } from '@/constants/drums';
import { wrap } from '@/lib/numbers';
import type { Grid } from '@/lib/rhythm/time';
import type { Strings } from '@/locales/en';

import type { Cell } from './cells';

export type Syllable = keyof Strings['syllables'];

/** Each step's place among a beat's four sixteenths. The odd places are the weak ones. */
const PLACES: Record<Grid, number[]> = { sixteenths: [0, 1, 2, 3], triplets: [0, 1, 3] };

const ON_THE_SHIME: Partial<Record<Syllable, Syllable>> = {
  don: 'ten',
  kon: 'ken',
  do: 'te',
  ko: 'ke',
};

function syllableOf(before: Cell, cell: Cell, after: Cell, place: number): Syllable | null {
  const isWeak = place % 2 === 1;
  switch (cell) {
    case 'rest':
      return place === 0 && before === 'rest' ? 'su' : null;
    case 'ka':
      return isWeak && before === 'ka' ? 'ra' : 'ka';
    case 'soft':
      return isWeak ? 'ku' : 'tsu';
    case 'don':
      if (after !== 'rest') return isWeak ? 'ko' : 'do';
      return isWeak && (before === 'don' || before === 'soft') ? 'kon' : 'don';
  }
}

/** What is said on each step of a loop, or null where nothing is. */
export function kuchiShoga(cells: Cell[], grid: Grid, drum: DrumType): (Syllable | null)[] {
  const places = PLACES[grid];
  const cellAt = (step: number): Cell => cells[wrap(step, cells.length)];
  return cells.map((cell, step) => {
    const syllable = syllableOf(
      cellAt(step - 1),
      cell,
      cellAt(step + 1),
      places[step % places.length],
    );
    return syllable && drum === 'shime' ? (ON_THE_SHIME[syllable] ?? syllable) : syllable;
  });
}
