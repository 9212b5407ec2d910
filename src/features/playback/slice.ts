import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const MODES = ['free', 'jiuchi', 'backing', 'video', 'loop'] as const;
export type Mode = (typeof MODES)[number];

export type PlaybackState = 'idle' | 'playing' | 'paused' | 'countIn' | 'recording' | 'exporting';

/** What can hold the one accompaniment. The live drum is not among them: it always sounds. */
export type Source = 'jiuchi' | 'song' | 'video' | 'loop' | 'take' | 'calibration' | 'export';

type Playback = {
  mode: Mode;
  source: Source | null;
  state: PlaybackState;
  /** The source is being mixed or loaded. What it replaces may still be sounding. */
  isPreparing: boolean;
};

const STOPPED = { source: null, state: 'idle', isPreparing: false } as const;
const initialState: Playback = { mode: 'free', ...STOPPED };

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    modeEntered(playback, { payload }: PayloadAction<Mode>) {
      playback.mode = payload;
    },
    sourceClaimed(playback, { payload }: PayloadAction<Source>) {
      playback.source = payload;
    },
    preparationBegan(playback) {
      playback.isPreparing = true;
    },
    stateReached(playback, { payload }: PayloadAction<PlaybackState>) {
      if (playback.source === null) return;
      playback.state = payload;
      playback.isPreparing = false;
    },
    playbackStopped(playback) {
      Object.assign(playback, STOPPED);
    },
  },
  selectors: {
    /** Something is sounding, or is about to. */
    selectIsRunning: ({ source, state, isPreparing }) =>
      source !== null && (isPreparing || state !== 'paused'),
    /** During a take, everything but Stop is locked. */
    selectIsTaking: ({ source }) => source === 'take',
  },
});

export const { modeEntered, sourceClaimed, preparationBegan, stateReached, playbackStopped } =
  playbackSlice.actions;
export const { selectIsRunning, selectIsTaking } = playbackSlice.selectors;
