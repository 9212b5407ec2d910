import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VolumeRow } from '@/components/ui/volume-slider';
import { selectIsTaking } from '@/features/playback/slice';
import { settingsChanged } from '@/features/settings/slice';
import { useServices } from '@/services/context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function DrumVolume(): ReactNode {
  const { t } = useTranslation();
  const { drumKit } = useServices();
  const dispatch = useAppDispatch();
  const volume = useAppSelector((state) => state.settings.drumVolume);
  const isTaking = useAppSelector(selectIsTaking);
  return (
    <VolumeRow
      caption={t('drum.label')}
      label={t('drum.volume')}
      volume={volume}
      disabled={isTaking}
      onSlide={drumKit.setVolume}
      onChange={(drumVolume) => dispatch(settingsChanged({ drumVolume }))}
    />
  );
}
