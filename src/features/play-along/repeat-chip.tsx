import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { useJustChanged } from '@/hooks/use-just-changed';
import { formatDuration } from '@/lib/format';
import type { RootState } from '@/store';
import { useAppStore } from '@/store/hooks';

import { type Practice, withNextMark } from './practice';

type RepeatChipProps = {
  practice: Practice;
  /** Read only on a press, so that the chip does not render as the position moves. */
  selectPositionMs: (state: RootState) => number;
  onChange: (practice: Practice) => void;
};

function wording(t: TFunction, { fromMs, toMs }: Practice): { text: string; label: string } {
  if (fromMs === null) return { text: 'A–B', label: t('playAlong.markStart') };
  if (toMs === null) return { text: `${formatDuration(fromMs)}–B`, label: t('playAlong.markEnd') };
  const marks = `${formatDuration(fromMs)}–${formatDuration(toMs)}`;
  return { text: marks, label: t('playAlong.clear', { marks }) };
}

export function RepeatChip({ practice, selectPositionMs, onChange }: RepeatChipProps): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();

  // A double tap on B would clear the marks that it has just made.
  const isJustMarked = useJustChanged(practice.toMs) && practice.toMs !== null;

  return (
    <Chip
      {...wording(t, practice)}
      icon={practice.toMs === null ? undefined : 'close'}
      isTinted={practice.fromMs !== null}
      disabled={isJustMarked}
      onPress={() => onChange(withNextMark(practice, selectPositionMs(store.getState())))}
    />
  );
}
