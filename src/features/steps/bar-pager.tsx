import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { IconButton } from '@/components/ui/icon-button';
import { Label } from '@/components/ui/label';
import { wrap } from '@/lib/numbers';

type BarPagerProps = { bar: number; bars: number; onChange: (bar: number) => void };

/** It goes round like the loop, so the last bar is one tap from the first. */
export function BarPager({ bar, bars, onChange }: BarPagerProps): ReactNode {
  const { t } = useTranslation();
  const arrow = { ground: 'well', disabled: bars === 1 } as const;
  const turn = (by: number): void => onChange(wrap(bar + by, bars));
  return (
    <XStack alignItems="center" justifyContent="space-between">
      <IconButton
        icon="chevron-back"
        label={t('steps.previous')}
        onPress={() => turn(-1)}
        {...arrow}
      />
      <Label bold>{t('steps.bar', { bar: bar + 1, bars })}</Label>
      <IconButton
        icon="chevron-forward"
        label={t('steps.next')}
        onPress={() => turn(1)}
        {...arrow}
      />
    </XStack>
  );
}
