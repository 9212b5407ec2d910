import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, XStack } from 'tamagui';

import { Label } from '@/components/ui/label';
import { Slider } from '@/components/ui/slider';
import { formatDuration } from '@/lib/format';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import type { Song } from './collection';
import { seekSong } from './playback';
import { selectSongPosition } from './slice';

const SCREEN_READER_STEP_MS = 5000;

export function SeekBar({ song }: { song: Song }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const positionMs = useAppSelector(selectSongPosition);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const elapsed = formatDuration(draggedMs ?? positionMs);
  const total = formatDuration(song.durationMs);

  function seek(toMs: number): void {
    setDraggedMs(null);
    dispatch(seekSong(toMs));
  }

  return (
    <XStack alignItems="center">
      <Label testID="elapsed" size="small" tone="quiet" minWidth={32}>
        {elapsed}
      </Label>
      <Slider
        label={t('backing.position')}
        value={positionMs}
        max={song.durationMs}
        step={SCREEN_READER_STEP_MS}
        valueText={t('backing.positionValue', { elapsed, total })}
        onSlide={setDraggedMs}
        onChange={seek}
      >
        <RepeatMarks song={song} />
      </Slider>
      <Label size="small" tone="quiet" minWidth={32} textAlign="right">
        {total}
      </Label>
    </XStack>
  );
}

function RepeatMarks({ song: { practice, durationMs } }: { song: Song }): ReactNode {
  if (practice.fromMs === null) return null;
  const percent = (ms: number): `${number}%` => `${(100 * ms) / durationMs}%`;
  const lengthMs = (practice.toMs ?? practice.fromMs) - practice.fromMs;
  return (
    <View
      position="absolute"
      height={26}
      minWidth={4}
      borderLeftWidth={2}
      borderRightWidth={2}
      borderColor="$don"
      backgroundColor="$donTint"
      style={{ left: percent(practice.fromMs), width: percent(lengthMs) }}
    />
  );
}
