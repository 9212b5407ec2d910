import { createSlice } from '@reduxjs/toolkit';

export const savingSlice = createSlice({
  name: 'isSaving',
  initialState: false,
  reducers: { savingBegan: () => true, savingEnded: () => false },
});

export const { savingBegan, savingEnded } = savingSlice.actions;
