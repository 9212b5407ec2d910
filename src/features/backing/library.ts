import { noticeShown } from '@/features/notices/slice';
import { stopSource } from '@/features/playback/controller';
import { selectIsRunning } from '@/features/playback/slice';
import type { PickedFile } from '@/services/files';
import type { AppThunk } from '@/store';

import { type Song, songs } from './collection';
import { copyIn } from './copy-in';
import { selectChosenSong } from './playback';
import { importReached, songChosen } from './slice';

function choose(id: string | null): AppThunk {
  return (dispatch) => {
    dispatch(stopSource('song'));
    dispatch(songChosen(id));
  };
}

function chooseFirstIfNone(): AppThunk {
  return (dispatch, getState) => {
    if (!selectChosenSong(getState())) dispatch(choose(getState().songs.items.at(0)?.id ?? null));
  };
}

export function readSongs(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(songs.read());
    dispatch(chooseFirstIfNone());
  };
}

function addSong(picked: PickedFile): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    dispatch(importReached('copying'));
    const [result] = await Promise.all([copyIn(picked, services), dispatch(songs.read())]);
    if (typeof result === 'string') {
      dispatch(noticeShown({ message: result }));
      return;
    }
    // A song that the user started during a long copy plays on.
    const isListening = getState().playback.source === 'song' && selectIsRunning(getState());
    if (!isListening) dispatch(choose(result.id));
    await dispatch(songs.put(result));
  };
}

export function importSong(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { picker }) => {
    if (getState().backing.importStage !== 'idle') return;
    dispatch(importReached('picking'));
    try {
      const picked = await picker.pickAudio();
      if (picked) await dispatch(addSong(picked));
    } catch {
      dispatch(noticeShown({ message: 'pickerFailed' }));
    }
    dispatch(importReached('idle'));
  };
}

export function deleteSong(song: Song): AppThunk<Promise<void>> {
  return async (dispatch, _, { documents }) => {
    const removal = dispatch(songs.remove(song.id));
    dispatch(chooseFirstIfNone());
    // The record goes first, so that being killed in between leaves no row without its file.
    // The file goes even if that write fails: a full disk is the likely cause,
    // and this is the cure.
    await removal;
    documents.remove(song.localUri);
  };
}
