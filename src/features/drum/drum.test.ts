import { act, screen } from 'expo-router/testing-library';

import { openApp, reopenApp, wait } from '@test/support/app';
import {
  button,
  CENTRE,
  drumPoint,
  EDGE,
  openTab,
  perform,
  press,
  resize,
  slider,
  strike,
  touchesDown,
} from '@test/support/touches';

const TOUCHES_MOVE = 2;

test('a touch reaches play() before anything else can run', async () => {
  const { audio } = await openApp();

  strike(CENTRE);

  expect(audio.playCalls).toEqual(['asset:taiko-don']);
});

test('fingers that land together are one hit each', async () => {
  const { audio } = await openApp();

  strike(CENTRE, 0.5, EDGE);

  expect(audio.playCalls).toEqual(['asset:taiko-don', 'asset:taiko-don', 'asset:taiko-ka']);
});

test('sliding does not strike', async () => {
  const { audio } = await openApp();

  touchesDown('drum', [drumPoint(EDGE)], TOUCHES_MOVE);

  expect(audio.playCalls).toEqual([]);
});

test('a hit in Free mode renders no component', async () => {
  const { onRender } = await openApp();
  onRender.mockClear();

  strike(CENTRE, EDGE);
  await wait(2000);

  expect(onRender).not.toHaveBeenCalled();
});

test('the drum stays mounted from mode to mode', async () => {
  await openApp();
  const drum = screen.getByTestId('drum');

  await openTab('Jiuchi');

  expect(screen.getByTestId('drum') === drum).toBe(true);
});

test('the zones follow the drum when the screen turns', async () => {
  const { audio } = await openApp();

  await resize(screen.getByTestId('stage'), 844, 390);
  strike(0.8, 0.84);

  expect(audio.playCalls).toEqual(['asset:taiko-don', 'asset:taiko-ka']);
});

test('the volume slider sets how loud a hit is', async () => {
  const { audio } = await openApp();

  perform(slider('Drum volume'), 'decrement');
  strike(CENTRE);
  await wait(200);

  expect(audio.heard[0].volume).toBe(0.7);
});

test('a screen reader can play Don and Ka', async () => {
  const { audio } = await openApp();

  perform(screen.getByTestId('drum'), 'activate');
  perform(screen.getByTestId('drum'), 'ka');

  expect(audio.playCalls).toEqual(['asset:taiko-don', 'asset:taiko-ka']);
});

test('the chosen drum is still there after a restart', async () => {
  const app = await openApp();
  await press('Taiko');

  await reopenApp(app);

  expect(button('Odaiko')).toBeOnTheScreen();
});

test('no player outlives the foreground', async () => {
  const { audio, system } = await openApp();

  act(system.leaveApp);

  expect(audio.alive()).toEqual([]);
});

test('the first hit after returning to the app sounds', async () => {
  const { audio, system } = await openApp();
  act(system.leaveApp);
  act(system.returnToApp);

  strike(CENTRE);
  await wait(400);

  expect(audio.heard).toHaveLength(1);
});

test('a hit that cannot sound says so', async () => {
  const { audio } = await openApp();
  audio.beginCall();

  strike(CENTRE);

  expect(screen.getByText(/The sound couldn't start/)).toBeOnTheScreen();
});
