import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Icon } from '@/components/ui/icon';
import { Label } from '@/components/ui/label';

import { useTakeProgress } from './use-heard-page';

/** A take's progress, for when the lanes are hidden. */
export function TakeBadge(): ReactNode {
  const { t } = useTranslation();
  const { bar, bars } = useTakeProgress();
  return (
    <XStack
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
