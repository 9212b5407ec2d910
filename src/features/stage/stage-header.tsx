import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { MenuRow } from '@/components/ui/menu-row';
import { useSheet } from '@/components/ui/use-sheet';
import { DrumNameButton } from '@/features/drum/drum-name-button';
import { selectIsTaking } from '@/features/playback/slice';
import { AutoHideSwitch } from '@/features/settings/auto-hide-switch';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { controlsHidden } from './slice';

export function StageHeader(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const isTaking = useAppSelector(selectIsTaking);
  const [displayMenu, openDisplayMenu] = useSheet();
  return (
    <XStack justifyContent="space-between" pointerEvents="box-none">
      <DrumNameButton />
      <XStack gap="$sm">
        <IconButton
          icon="expand-outline"
          ground="frost"
          label={t('display.menu')}
          disabled={isTaking}
          onPress={openDisplayMenu}
        />
        <IconButton
          icon="settings-outline"
          ground="frost"
          label={t('settings.title')}
          disabled={isTaking}
          onPress={() => router.navigate('/settings')}
        />
      </XStack>
      <BottomSheet title={t('display.title')} {...displayMenu}>
        <MenuRow
          icon="expand-outline"
          label={t('display.hide')}
          onPress={() => dispatch(controlsHidden())}
        />
        <AutoHideSwitch />
      </BottomSheet>
    </XStack>
  );
}
