import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { modeEntered } from '@/features/playback/slice';

type Backing = {
  chosenId: string | null;
  /** It outlives the player, so that a song carries on after a call or a visit to another app. */
  positionMs: number;
  importStage: 'idle' | 'picking' | 'copying';
};

const initialState: Backing = { chosenId: null, positionMs: 0, importStage: 'idle' };

export const backingSlice = createSlice({
  name: 'backing',
  initialState,
  reducers: {
    songChosen(backing, { payload }: PayloadAction<string | null>) {
      backing.chosenId = payload;
      backing.positionMs = 0;
    },
    songMoved(backing, { payload }: PayloadAction<number>) {
      backing.positionMs = Math.round(payload);
    },
    importReached(backing, { payload }: PayloadAction<Backing['importStage']>) {
      backing.importStage = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(modeEntered, (backing) => {
      backing.positionMs = 0;
    }),
  selectors: { selectSongPosition: (backing) => backing.positionMs },
});

export const { songChosen, songMoved, importReached } = backingSlice.actions;
export const { selectSongPosition } = backingSlice.selectors;
