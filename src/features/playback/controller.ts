// The one owner of the accompaniment. Every source starts and stops through these thunks.

import { noticeShown } from '@/features/notices/slice';
import { Cancelled, onCancel } from '@/lib/cancellation';
import type { Score, StartPoint } from '@/services/engine';
import type { AppThunk } from '@/store';

import {
  type Mode,
  modeEntered,
  playbackStopped,
  preparationBegan,
  type Source,
  sourceClaimed,
  stateReached,
} from './slice';

export function stopPlayback(): AppThunk {
  return (dispatch, getState, { accompaniment }) => {
    if (getState().playback.source === null) return;
    dispatch(playbackStopped());
    accompaniment.cancel();
  };
}

export function stopSource(source: Source): AppThunk {
  return (dispatch, getState) => {
    if (getState().playback.source === source) dispatch(stopPlayback());
  };
}

/** Stops whatever was playing. The signal aborts when this source must stop in its turn. */
export function claimPlayback(source: Source): AppThunk<AbortSignal> {
  return (dispatch, _, { accompaniment }) => {
    dispatch(stopPlayback());
    const signal = accompaniment.begin();
    dispatch(sourceClaimed(source));
    return signal;
  };
}

export function enterMode(mode: Mode): AppThunk {
  return (dispatch) => {
    dispatch(stopPlayback());
    dispatch(modeEntered(mode));
  };
}

export function failPlayback(): AppThunk {
  return (dispatch) => {
    dispatch(stopPlayback());
    dispatch(noticeShown({ message: 'audioFailed' }));
  };
}

/** Shows the source as preparing until `start` settles, and says so if it fails. */
export function followStart(start: Promise<void>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(preparationBegan());
    try {
      await start;
      dispatch(stateReached(getState().playback.source === 'take' ? 'countIn' : 'playing'));
    } catch (error) {
      if (!(error instanceof Cancelled)) dispatch(failPlayback());
    }
  };
}

/** Gives the source that is playing another score. */
export function changeScore(score: Score, from: StartPoint): AppThunk {
  return (dispatch, _, { scheduler }) => void dispatch(followStart(scheduler.play(score, from)));
}

export function playScore(source: Source, score: Score, volume = 1): AppThunk<AbortSignal> {
  return (dispatch, _, { scheduler }) => {
    const signal = dispatch(claimPlayback(source));
    onCancel(signal, scheduler.stop);
    scheduler.setVolume(volume);
    dispatch(changeScore(score, 'top'));
    return signal;
  };
}
