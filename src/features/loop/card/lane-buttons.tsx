import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { IconButton } from '@/components/ui/icon-button';
import type { DrumType } from '@/constants/drums';
import { stopPlayback } from '@/features/playback/controller';
import { selectIsTaking } from '@/features/playback/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { trackEdited, trackUndone } from '../draft-slice';
import { recordTake } from '../recording';

type LaneButtonsProps = { drum: DrumType; isRecording: boolean };

export function LaneButtons({ drum, isRecording }: LaneButtonsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isMuted = useAppSelector((state) => state.draft.loop.tracks[drum].muted);
  const canUndo = useAppSelector((state) => state.draft.loop.tracks[drum].previousHits !== null);
  const isTaking = useAppSelector(selectIsTaking);
  // Record turns into Stop only after the count-in, so that a double tap cannot undo itself.
  const canStop = useAppSelector((state) => isRecording && state.playback.state === 'recording');
  const named = { drum: t(`drums.${drum}`) };
  return (
    <XStack>
      <IconButton
        role="switch"
        icon={isMuted ? 'volume-mute' : 'volume-medium-outline'}
        tone={isMuted ? 'don' : 'quiet'}
        label={t('lane.mute', named)}
        isOn={isMuted}
        disabled={isTaking}
        onPress={() => dispatch(trackEdited({ drum, muted: !isMuted }))}
      />
      <IconButton
        icon="arrow-undo-outline"
        label={t('lane.undo', named)}
        disabled={isTaking || !canUndo}
        onPress={() => dispatch(trackUndone(drum))}
      />
      <IconButton
        icon={canStop ? 'stop-circle' : 'radio-button-on'}
        iconSize={28}
        tone="don"
        label={canStop ? t('lane.stop') : t('lane.record', named)}
        disabled={isTaking && !canStop}
        onPress={() => dispatch(canStop ? stopPlayback() : recordTake(drum))}
      />
    </XStack>
  );
}
