import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { IconButton } from '@/components/ui/icon-button';
import { TakeBadge } from '@/features/loop/take-badge';
import { stopPlayback } from '@/features/playback/controller';
import { selectIsRunning, selectIsTaking } from '@/features/playback/slice';
import { useBackButton } from '@/hooks/use-back-button';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { controlsShown } from './slice';

/** What stays in reach while the controls are hidden. */
export function HiddenControlsHeader(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isRunning = useAppSelector(selectIsRunning);
  const isTaking = useAppSelector(selectIsTaking);
  const showControls = (): void => void dispatch(controlsShown());
  useBackButton(true, showControls);
  return (
    <XStack justifyContent="flex-end" gap="$sm" pointerEvents="box-none">
      {isTaking && <TakeBadge />}
      {isRunning && (
        <IconButton
          icon="stop"
          ground="frost"
          label={t('common.stop')}
          onPress={() => dispatch(stopPlayback())}
        />
      )}
      <IconButton
        icon="contract-outline"
        ground="frost"
        label={t('display.show')}
        onPress={showControls}
      />
    </XStack>
  );
}
