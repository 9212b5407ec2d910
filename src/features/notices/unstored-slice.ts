import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** True from a failed write until everything has been stored after all. */
export const unstoredSlice = createSlice({
  name: 'hasUnstoredWork',
  initialState: false,
  reducers: {
    writesTried: (_, { payload }: PayloadAction<{ haveFailed: boolean }>) => payload.haveFailed,
  },
});

export const { writesTried } = unstoredSlice.actions;
