import { createSlice } from '@reduxjs/toolkit';

import { playbackStopped } from '@/features/playback/slice';

const UNTOUCHED = { hasTaps: false };

/** Until a take's first tap, its track still holds the old hits, which the lane must not show. */
export const takeSlice = createSlice({
  name: 'take',
  initialState: UNTOUCHED,
  reducers: {
    takeTapped(take) {
      take.hasTaps = true;
    },
  },
  extraReducers: (builder) => builder.addCase(playbackStopped, () => UNTOUCHED),
});

export const { takeTapped } = takeSlice.actions;
