import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Icon } from '@/components/ui/icon';
import { Label } from '@/components/ui/label';
import { useAppSelector } from '@/store/hooks';

import { useHeardPage } from './use-heard-page';

/** A take's progress, for when the lanes are hidden. */
export function TakeBadge(): ReactNode {
  const { t } = useTranslation();
  const bars = useAppSelector((state) => state.draft.loop.bars);
  const bar = (useHeardPage(1) ?? 0) + 1;
  return (
    <XStack
      marginRight="auto"
      alignItems="center"
      gap="$xs"
      paddingHorizontal="$md"
      borderRadius="$capsule"
      backgroundColor="$don"
      pointerEvents="none"
    >
      <Icon name="ellipse" size={12} tone="onDon" />
      <Label bold tone="onDon" aria-label={t('take.progress', { bar, bars })}>
        {bar}/{bars}
      </Label>
    </XStack>
  );
}
