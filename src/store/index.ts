import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { i18n } from 'i18next';

import { songs } from '@/features/backing/collection';
import { backingSlice } from '@/features/backing/slice';
import { draftSlice } from '@/features/loop/draft-slice';
import { takeSlice } from '@/features/loop/take-slice';
import { noticesSlice } from '@/features/notices/slice';
import { unstoredSlice } from '@/features/notices/unstored-slice';
import { playbackSlice } from '@/features/playback/slice';
import { projects } from '@/features/projects/collection';
import { savingSlice } from '@/features/projects/saving-slice';
import { settingsSlice } from '@/features/settings/slice';
import { stageSlice } from '@/features/stage/slice';
import { videos } from '@/features/video/collection';
import { videoSlice } from '@/features/video/slice';
import type { OneAtATime } from '@/lib/cancellation';
import type { Records } from '@/lib/storage/records';
import type { Services } from '@/services';

const reducer = combineSlices(
  backingSlice,
  draftSlice,
  noticesSlice,
  playbackSlice,
  projects,
  savingSlice,
  settingsSlice,
  songs,
  stageSlice,
  takeSlice,
  unstoredSlice,
  videos,
  videoSlice,
);

/** Redux's extra argument: the services, and what the app builds on them. */
export type Extra = Services & { accompaniment: OneAtATime; records: Records; translator: i18n };

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Extra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Extra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Runs `effect` after each action that changes the selected value. */
type Watch = <Value>(
  select: (state: RootState) => Value,
  effect: (value: Value, before: Value) => void,
) => void;

/** What a feature uses, once at launch, to connect its state to the services. */
export type Wiring = Extra & { dispatch: AppDispatch; getState: () => RootState; watch: Watch };

export function buildStore(extra: Extra): { store: AppStore; wiring: Wiring } {
  const listeners = createListenerMiddleware<RootState>();
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      // The two development checks walk every hit on every action, which would delay the drum.
      defaults({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listeners.middleware),
  });
  const watch: Watch = (select, effect) =>
    void listeners.startListening({
      predicate: (_, state, before) => select(state) !== select(before),
      effect: (_, api) => effect(select(api.getState()), select(api.getOriginalState())),
    });
  return { store, wiring: { ...extra, dispatch: store.dispatch, getState: store.getState, watch } };
}
