import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DrumType } from '@/constants/drums';
import type { Pattern } from '@/lib/rhythm/patterns';
import { DEFAULT_TEMPO } from '@/lib/rhythm/tempo';
import type { Quantise } from '@/lib/rhythm/time';

export const LANGUAGE_CHOICES = ['system', 'ja', 'en'] as const;
export const METER_GRIDS = ['off', 'beats', 'eighths', 'sixteenths'] as const;

export type Settings = {
  language: (typeof LANGUAGE_CHOICES)[number];
  autoHideControls: boolean;
  currentDrum: DrumType;
  drumVolume: number;
  tempo: number;
  lastPattern: Pattern;
  jiuchiVolume: number;
  songVolume: number;
  quantise: Quantise;
  meterGrid: (typeof METER_GRIDS)[number];
  /** How late the device sounds, or null until the player has calibrated. */
  calibrationMs: number | null;
};

const FIRST_LAUNCH: Settings = {
  language: 'system',
  autoHideControls: false,
  currentDrum: 'taiko',
  drumVolume: 0.8,
  tempo: DEFAULT_TEMPO,
  lastPattern: 'straight',
  jiuchiVolume: 0.8,
  songVolume: 0.8,
  quantise: 'off',
  meterGrid: 'eighths',
  calibrationMs: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: FIRST_LAUNCH,
  reducers: {
    settingsChanged(settings, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
