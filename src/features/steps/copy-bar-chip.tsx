import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Chip } from '@/components/ui/chip';
import { useSheet } from '@/components/ui/use-sheet';
import { range } from '@/lib/numbers';

type CopyBarChipProps = {
  bar: number;
  bars: number;
  onOpen: () => void;
  onCopy: (fromBar: number, toBars: number[]) => void;
};

export function CopyBarChip({ bar, bars, onOpen, onCopy }: CopyBarChipProps): ReactNode {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();
  const laterBars = range(bars).slice(bar + 1);

  function open(): void {
    onOpen();
    openSheet();
  }

  return (
    <>
      <Chip
        label={t('steps.copy')}
        disabled={laterBars.length === 0}
        onPress={open}
        opensSheet
        grows
      />
      <ActionSheet
        title={t('steps.copyTitle', { bar: bar + 1 })}
        {...sheet}
        actions={[
          {
            icon: 'arrow-forward-outline',
            label: t('steps.toNext'),
            onPress: () => onCopy(bar, [bar + 1]),
          },
          {
            icon: 'play-forward-outline',
            label: t('steps.toAll'),
            onPress: () => onCopy(bar, laterBars),
          },
        ]}
      />
    </>
  );
}
