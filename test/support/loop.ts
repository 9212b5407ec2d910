import { within } from 'expo-router/testing-library';

import { DOUBLE_TAP_MS } from '@/hooks/use-just-changed';

import { openApp, wait } from './app';
import { deviceWith, loopOf, storedDraft, storedSettings } from './stored';
import { button, CENTRE, press, strike } from './touches';

/** At the 120 BPM of `loopOf`. */
export const BAR_MS = 2000;

export const openEditor = (loop = loopOf(), settings = {}) =>
  openApp('/loop', deviceWith(storedDraft(loop), storedSettings(settings)));

export const marksIn = (drum) => within(button(`${drum} timeline`)).queryAllByTestId(/-mark$/);

export const ticksOf = (app, drum = 'taiko') =>
  app.state().draft.loop.tracks[drum].hits.map(({ tick }) => tick);

/** Calls `tap` at each of these times, counted from now. */
export async function tapAt(timesMs, tap = () => strike(CENTRE)) {
  const startMs = Date.now();
  for (const timeMs of timesMs) {
    await wait(startMs + timeMs - Date.now());
    tap();
  }
}

/** Presses Record and taps at these times from the downbeat, leaving the take running. */
export async function startTake(timesMs, drum = 'Taiko') {
  await press(`Record ${drum}`);
  await tapAt(timesMs.map((timeMs) => BAR_MS + timeMs));
}

export async function recordTake(timesMs) {
  await startTake(timesMs);
  await wait(4 * BAR_MS);
  await wait(DOUBLE_TAP_MS);
}
