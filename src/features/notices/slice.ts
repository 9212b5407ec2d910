import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Strings } from '@/locales/en';

/** `name` fills the message's one blank, if it has one. */
export type Notice = { message: keyof Strings['notices']; name?: string };

export const noticesSlice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    noticeShown: (_, { payload }: PayloadAction<Notice>) => payload,
    noticeExpired: () => null,
  },
});

export const { noticeShown, noticeExpired } = noticesSlice.actions;
