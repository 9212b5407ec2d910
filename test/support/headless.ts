import { withEngine } from '@/lib/audio/engine';
import { launch } from '@/shell/launch';

import { createFakeDevice } from '../fakes/device';

export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** Lets time pass until the promise settles. */
export async function settled(promise) {
  let isDone = false;
  const finish = () => (isDone = true);
  promise.then(finish, finish);
  while (!isDone) await pass(1);
  return promise;
}

export async function launched(services) {
  const app = launch(services);
  await settled(app.ready);
  // The drum's players are loaded by then.
  await pass(200);
  return app;
}

/** The real store, controller and audio engine on a fake device, with no screens. */
export async function launchHeadless(device = createFakeDevice()) {
  const services = withEngine(device);
  const { store } = await launched(services);
  return { ...services, dispatch: store.dispatch, state: store.getState };
}
