import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { TransportButton } from '@/components/ui/transport-button';
import type { Practice } from '@/features/play-along/practice';
import { RepeatChip } from '@/features/play-along/repeat-chip';
import { SpeedChip } from '@/features/play-along/speed-chip';
import { selectIsRunning } from '@/features/playback/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { songs } from './collection';
import { playOrPause, selectChosenSong } from './playback';
import { SeekBar } from './seek-bar';
import { selectSongPosition } from './slice';

/** The audio player takes any rate, so it is offered in steps of 5%. */
const RATES = [
  0.5, 0.55, 0.6, 0.65, 0.7, 0.75, 0.8, 0.85, 0.9, 0.95, 1, 1.05, 1.1, 1.15, 1.2, 1.25,
];

export function SongTransport(): ReactNode {
  const dispatch = useAppDispatch();
  const song = useAppSelector(selectChosenSong);
  const isRunning = useAppSelector(selectIsRunning);
  if (!song) return null;

  const practise = (practice: Practice): void => void dispatch(songs.put({ ...song, practice }));
  return (
    <YStack paddingHorizontal="$sm" paddingBottom="$xs">
      <SeekBar song={song} />
      <XStack alignItems="center" gap="$sm">
        <XStack flex={1} justifyContent="flex-end">
          <SpeedChip practice={song.practice} rates={RATES} onChange={practise} />
        </XStack>
        <TransportButton
          action={isRunning ? 'pause' : 'play'}
          onPress={() => dispatch(playOrPause(song))}
        />
        <XStack flex={1}>
          <RepeatChip
            practice={song.practice}
            selectPositionMs={selectSongPosition}
            onChange={practise}
          />
        </XStack>
      </XStack>
    </YStack>
  );
}
