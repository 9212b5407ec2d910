import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'tamagui';

import { VolumeRow } from '@/components/ui/volume-slider';
import { settingsChanged } from '@/features/settings/slice';
import { useServices } from '@/services/context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function SongVolume(): ReactNode {
  const { t } = useTranslation();
  const { songPlayer } = useServices();
  const dispatch = useAppDispatch();
  const volume = useAppSelector((state) => state.settings.songVolume);
  return (
    <View paddingHorizontal="$sm">
      <VolumeRow
        caption={t('backing.caption')}
        label={t('backing.volume')}
        volume={volume}
        onSlide={songPlayer.setVolume}
        onChange={(songVolume) => dispatch(settingsChanged({ songVolume }))}
      />
    </View>
  );
}
