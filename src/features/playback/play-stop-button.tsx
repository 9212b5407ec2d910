import type { ReactNode } from 'react';

import { TransportButton } from '@/components/ui/transport-button';
import type { AppThunk } from '@/store';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { stopPlayback } from './controller';
import { selectIsRunning } from './slice';

type PlayStopButtonProps = { play: () => AppThunk; size?: number };

export function PlayStopButton({ play, size }: PlayStopButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const isRunning = useAppSelector(selectIsRunning);
  const isPreparing = useAppSelector((state) => state.playback.isPreparing);
  return (
    <TransportButton
      action={isRunning ? 'stop' : 'play'}
      size={size}
      isBusy={isPreparing}
      onPress={() => dispatch(isRunning ? stopPlayback() : play())}
    />
  );
}
