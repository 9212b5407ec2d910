import { createSlice } from '@reduxjs/toolkit';

import { modeEntered } from '@/features/playback/slice';

const SHOWN = { areControlsHidden: false };

export const stageSlice = createSlice({
  name: 'stage',
  initialState: SHOWN,
  reducers: {
    controlsHidden: () => ({ areControlsHidden: true }),
    controlsShown: () => SHOWN,
  },
  extraReducers: (builder) => builder.addCase(modeEntered, () => SHOWN),
});

export const { controlsHidden, controlsShown } = stageSlice.actions;
