import { DRUMS } from '@/constants/drums';
import { hasFields, isBoolean, isIntegerIn, isLevel, isNullOr, isOneOf } from '@/lib/guards';
import { PATTERNS } from '@/lib/rhythm/patterns';
import { MAX_TEMPO, MIN_TEMPO } from '@/lib/rhythm/tempo';
import { QUANTISE_CHOICES } from '@/lib/rhythm/time';
import { LEAST_DELAY_MS, MOST_DELAY_MS } from '@/lib/rhythm/timing-windows';
import type { Wiring } from '@/store';

import { LANGUAGE_CHOICES, METER_GRIDS, type Settings, settingsChanged } from './slice';

const KEY = 'settings';

const isSettings = hasFields<Settings>({
  language: isOneOf(LANGUAGE_CHOICES),
  autoHideControls: isBoolean,
  currentDrum: isOneOf(DRUMS),
  drumVolume: isLevel,
  tempo: isIntegerIn(MIN_TEMPO, MAX_TEMPO),
  lastPattern: isOneOf(PATTERNS),
  jiuchiVolume: isLevel,
  songVolume: isLevel,
  quantise: isOneOf(QUANTISE_CHOICES),
  meterGrid: isOneOf(METER_GRIDS),
  calibrationMs: isNullOr(isIntegerIn(LEAST_DELAY_MS, MOST_DELAY_MS)),
});

/** Reads the stored settings, and stores every later change. */
export async function keepSettings({ dispatch, watch, records }: Wiring): Promise<void> {
  const stored = await records.read(KEY, isSettings);
  if (stored) dispatch(settingsChanged(stored));
  watch(
    (state) => state.settings,
    (settings) => void records.write(KEY, settings),
  );
}
