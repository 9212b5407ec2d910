import { repeatStart, repeatTarget } from '@/features/play-along/practice';
import { claimPlayback, stopSource } from '@/features/playback/controller';
import { stateReached } from '@/features/playback/slice';
import type { VideoControls, VideoEvent } from '@/services/video';
import type { AppThunk } from '@/store';

import type { VideoLink } from './collection';
import { playerReported, videoChosen } from './slice';

/** The embedded player has buttons of its own, so the app's state follows what it reports. */
export function followPlayer(
  event: VideoEvent,
  link: VideoLink,
  controls: VideoControls,
): AppThunk {
  return (dispatch, getState) => {
    const { source, state } = getState().playback;
    switch (event.type) {
      case 'ready':
        dispatch(playerReported({ rates: event.rates }));
        break;
      case 'playing':
        if (source !== 'video') dispatch(claimPlayback('video'));
        dispatch(stateReached('playing'));
        dispatch(videoChosen(link.id));
        break;
      case 'paused':
        if (source === 'video') dispatch(stateReached('paused'));
        break;
      case 'progress': {
        const targetMs = state === 'playing' ? repeatTarget(link.practice, event.positionMs) : null;
        if (targetMs !== null) controls.seek(targetMs);
        dispatch(playerReported({ positionMs: targetMs ?? event.positionMs }));
        break;
      }
      case 'ended': {
        // A seek starts an ended video playing again.
        const targetMs = source === 'video' ? repeatStart(link.practice) : null;
        if (targetMs === null) dispatch(stopSource('video'));
        else controls.seek(targetMs);
        break;
      }
      case 'failed':
        dispatch(stopSource('video'));
        dispatch(playerReported({ failure: event.failure }));
    }
  };
}
