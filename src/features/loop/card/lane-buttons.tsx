import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { IconButton } from '@/components/ui/icon-button';
import type { DrumType } from '@/constants/drums';
import { stopPlayback } from '@/features/playback/controller';
import { selectIsTaking } from '@/features/playback/slice';
import { useJustChanged } from '@/hooks/use-just-changed';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { trackEdited, trackUndone } from '../draft-slice';

type LaneButtonsProps = { drum: DrumType; isRecording: boolean; onRecord: () => void };

export function LaneButtons({ drum, isRecording, onRecord }: LaneButtonsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isMuted = useAppSelector((state) => state.draft.loop.tracks[drum].muted);
  const canUndo = useAppSelector((state) => state.draft.loop.tracks[drum].previousHits !== null);
  const isTaking = useAppSelector(selectIsTaking);
  // Record and Stop share a place, so neither follows the other at once: a
  // double tap would undo itself.
  const hasTakeJustEnded = useJustChanged(isTaking) && !isTaking;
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
        disabled={(isTaking || hasTakeJustEnded) && !canStop}
        onPress={canStop ? () => dispatch(stopPlayback()) : onRecord}
      />
    </XStack>
  );
}
