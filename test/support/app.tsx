import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { withEngine } from '@/lib/audio/engine';
import { Providers } from '@/shell/providers';

import { launched, pass } from './headless';
import { afterKill, createFakeDevice } from '../fakes/device';
import { createFakeScheduler } from '../fakes/scheduler';

export const wait = (ms) => act(() => pass(ms));

/** The whole app, through its real routes and store, on a fake device and the fake scheduler. */
export async function openApp(url = '/', device = createFakeDevice()) {
  const services = { ...withEngine(device), scheduler: createFakeScheduler() };
  // It launches first because renderRouter starts the fake timers afresh, dropping any under way.
  const app = await launched(services);
  const onRender = jest.fn();
  const wrapper = ({ children }) => (
    <Profiler id="app" onRender={onRender}>
      <Providers app={app}>{children}</Providers>
    </Profiler>
  );
  renderRouter('./src/app', { initialUrl: url, wrapper });
  await wait(0);
  await wait(100);
  return { ...services, onRender, state: app.store.getState };
}

/** Kills the app, and opens it again on what it had stored. */
export function reopenApp(app, url) {
  screen.unmount();
  return openApp(url, afterKill(app));
}
