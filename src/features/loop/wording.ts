import type { TFunction } from 'i18next';

import type { Draft } from './draft-slice';

/** Written out, because phones lack the plural rules that i18next needs. */
export function lengthInBars(t: TFunction, bars: number): string {
  return bars === 1 ? t('loop.oneBar') : t('loop.bars', { bars });
}

export function nameOfDraft(t: TFunction, { name }: Pick<Draft, 'name'>): string {
  return name ?? t('loop.untitled');
}
