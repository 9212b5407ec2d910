import { noticeShown } from '@/features/notices/slice';
import { NORMAL_SPEED, repeatStart, repeatTarget } from '@/features/play-along/practice';
import {
  claimPlayback,
  failPlayback,
  followStart,
  stopPlayback,
} from '@/features/playback/controller';
import { stateReached } from '@/features/playback/slice';
import { onCancel } from '@/lib/cancellation';
import type { AppThunk, RootState, Wiring } from '@/store';

import type { Song } from './collection';
import { songChosen, songMoved } from './slice';

/** Play from this close to the end starts the song again. */
const ALL_BUT_OVER_MS = 200;

export function selectChosenSong({ backing, songs }: RootState): Song | undefined {
  return songs.items.find(({ id }) => id === backing.chosenId);
}

function isPartWayThrough({ backing: { chosenId, positionMs } }: RootState, song: Song): boolean {
  return chosenId === song.id && positionMs > 0 && positionMs < song.durationMs - ALL_BUT_OVER_MS;
}

function startSong(song: Song): AppThunk {
  return (dispatch, getState, { documents, songPlayer }) => {
    if (!documents.exists(song.localUri)) {
      dispatch(noticeShown({ message: 'songMissing' }));
      return;
    }
    onCancel(dispatch(claimPlayback('song')), songPlayer.stop);
    if (!isPartWayThrough(getState(), song)) {
      dispatch(songChosen(song.id));
      dispatch(songMoved(repeatStart(song.practice) ?? 0));
    }
    const uri = documents.uri(song.localUri);
    void dispatch(followStart(songPlayer.play(uri, getState().backing.positionMs)));
  };
}

export function playOrPause(song: Song): AppThunk {
  return (dispatch, getState, { songPlayer }) => {
    const { playback, backing } = getState();
    if (playback.source !== 'song' || backing.chosenId !== song.id) {
      dispatch(startSong(song));
    } else if (playback.isPreparing) {
      dispatch(stopPlayback());
    } else if (playback.state === 'playing') {
      songPlayer.pause();
      dispatch(stateReached('paused'));
    } else if (isPartWayThrough(getState(), song)) {
      void dispatch(followStart(songPlayer.resume()));
    } else {
      dispatch(startSong(song));
    }
  };
}

export function seekSong(positionMs: number): AppThunk {
  return (dispatch, _, { songPlayer }) => {
    dispatch(songMoved(positionMs));
    songPlayer.seek(positionMs);
  };
}

export function wireBacking({ dispatch, getState, watch, songPlayer }: Wiring): void {
  songPlayer.setVolume(getState().settings.songVolume);
  watch((state) => state.settings.songVolume, songPlayer.setVolume);
  watch(
    (state) => selectChosenSong(state)?.practice.speed ?? NORMAL_SPEED,
    (speed) => songPlayer.setRate(speed / NORMAL_SPEED),
  );

  songPlayer.onProgress((positionMs) => {
    const song = selectChosenSong(getState());
    const targetMs = song ? repeatTarget(song.practice, positionMs) : null;
    if (targetMs === null) dispatch(songMoved(positionMs));
    else dispatch(seekSong(targetMs));
  });

  songPlayer.onEnding((ending) => {
    const song = selectChosenSong(getState());
    dispatch(ending === 'failed' ? failPlayback() : stopPlayback());
    if (ending !== 'finished' || !song) return;
    dispatch(songMoved(0));
    if (repeatStart(song.practice) !== null) dispatch(startSong(song));
  });
}
