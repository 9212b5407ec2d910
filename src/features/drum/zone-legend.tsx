import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { FloatingCard } from '@/components/ui/control-card';
import { Label } from '@/components/ui/label';
import { ZONES } from '@/constants/drums';
import { VELOCITY } from '@/lib/rhythm/velocity';

import { HitMark } from './hit-mark';

/** Free mode's card. It shows only in landscape, where it takes no room from the drum. */
export function ZoneLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <FloatingCard flex={1} flexDirection="row" alignItems="center">
      {ZONES.map((zone) => (
        <YStack key={zone} flex={1} alignItems="center" gap="$xs">
          <HitMark zone={zone} velocity={VELOCITY.full} size={32} />
          <Label size="title" bold>
            {t(`zones.${zone}`)}
          </Label>
          <Label size="small" tone="quiet" textAlign="center">
            {t(`drum.where.${zone}`)}
          </Label>
        </YStack>
      ))}
    </FloatingCard>
  );
}
