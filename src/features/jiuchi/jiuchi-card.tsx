import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { CardSizeContext } from '@/components/ui/card-size';
import { ChipGroup } from '@/components/ui/chip-group';
import { ControlCard } from '@/components/ui/control-card';
import { VolumeRow } from '@/components/ui/volume-slider';
import { PlayStopButton } from '@/features/playback/play-stop-button';
import { settingsChanged } from '@/features/settings/slice';
import { TempoControl } from '@/features/tempo/tempo-control';
import { PATTERNS } from '@/lib/rhythm/patterns';
import { useServices } from '@/services/context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { BeatTiles } from './beat-tiles';
import { playJiuchi } from './playback';

/** A card this short scrolls, so Play moves to its top to stay in view. */
const SHORT_CARD = 216;

export function JiuchiCard(): ReactNode {
  const { t } = useTranslation();
  const { scheduler } = useServices();
  const dispatch = useAppDispatch();
  const { lastPattern, tempo, jiuchiVolume } = useAppSelector((state) => state.settings);
  const isShort = use(CardSizeContext).height < SHORT_CARD;
  const transport = (
    <XStack alignItems="center" justifyContent="space-between" gap="$xs">
      <TempoControl
        tempo={tempo}
        onChange={(newTempo) => dispatch(settingsChanged({ tempo: newTempo }))}
      />
      <PlayStopButton play={playJiuchi} />
    </XStack>
  );
  return (
    <ControlCard>
      {isShort && transport}
      <ChipGroup
        label={t('jiuchi.pattern')}
        options={PATTERNS}
        value={lastPattern}
        nameOf={(pattern) => t(`patterns.${pattern}`)}
        onChange={(pattern) => dispatch(settingsChanged({ lastPattern: pattern }))}
      />
      <BeatTiles pattern={lastPattern} tempo={tempo} />
      {!isShort && transport}
      <VolumeRow
        caption={t('modes.jiuchi')}
        label={t('jiuchi.volume')}
        volume={jiuchiVolume}
        onSlide={scheduler.setVolume}
        onChange={(volume) => dispatch(settingsChanged({ jiuchiVolume: volume }))}
      />
    </ControlCard>
  );
}
