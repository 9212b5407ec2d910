import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { modeEntered } from '@/features/playback/slice';
import type { VideoFailure } from '@/services/video';

/** What is known of the player that is loaded now. */
type PlayerFacts = {
  /** The rates that it offers, or null until it is ready. */
  rates: number[] | null;
  /** A player that has to load again, after a gap in the network say, carries on from here. */
  positionMs: number;
  failure: VideoFailure | null;
};

type Video = {
  chosenId: string | null;
  isOnline: boolean;
  /** The user has asked for the list, on a screen where it takes turns with the player. */
  isBrowsing: boolean;
  player: PlayerFacts;
};

const NO_PLAYER: PlayerFacts = { rates: null, positionMs: 0, failure: null };
const initialState: Video = {
  chosenId: null,
  isOnline: true,
  isBrowsing: false,
  player: NO_PLAYER,
};

export const videoSlice = createSlice({
  name: 'video',
  initialState,
  reducers: {
    videoChosen(video, { payload }: PayloadAction<string>) {
      if (video.chosenId !== payload) video.player.positionMs = 0;
      video.chosenId = payload;
      video.isBrowsing = false;
      video.player.failure = null;
    },
    listOpened(video) {
      video.isBrowsing = true;
    },
    onlineChanged(video, { payload }: PayloadAction<boolean>) {
      // A video that failed as the network went is tried again when it returns.
      if (payload && !video.isOnline) video.player.failure = null;
      video.isOnline = payload;
    },
    playerReported(video, { payload }: PayloadAction<Partial<PlayerFacts>>) {
      Object.assign(video.player, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(modeEntered, (video) => {
      video.player = NO_PLAYER;
    }),
  selectors: { selectVideoPosition: (video) => video.player.positionMs },
});

export const { videoChosen, listOpened, onlineChanged, playerReported } = videoSlice.actions;
export const { selectVideoPosition } = videoSlice.selectors;
