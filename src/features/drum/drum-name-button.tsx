import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Icon } from '@/components/ui/icon';
import { Label } from '@/components/ui/label';
import { Touchable } from '@/components/ui/touchable';
import { DRUMS } from '@/constants/drums';
import { selectIsTaking } from '@/features/playback/slice';
import { settingsChanged } from '@/features/settings/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function DrumNameButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const drum = useAppSelector((state) => state.settings.currentDrum);
  const isTaking = useAppSelector(selectIsTaking);
  const nextDrum = DRUMS[(DRUMS.indexOf(drum) + 1) % DRUMS.length];
  return (
    <Touchable
      label={t(`drums.${drum}`)}
      hint={t('drum.switchHint')}
      disabled={isTaking}
      onPress={() => dispatch(settingsChanged({ currentDrum: nextDrum }))}
    >
      <XStack
        height="$touch"
        alignItems="center"
        gap="$sm"
        paddingHorizontal="$md"
        borderRadius="$capsule"
        borderWidth={1}
        borderColor="$hairline"
        backgroundColor="$frost"
      >
        <Label size="heading" bold>
          {t(`drums.${drum}`)}
        </Label>
        <Icon name="swap-horizontal" size={16} tone="quiet" />
      </XStack>
    </Touchable>
  );
}
