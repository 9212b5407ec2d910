import { act, screen } from 'expo-router/testing-library';

import { patternScore } from '@/lib/rhythm/patterns';
import { openApp, reopenApp, wait } from '@test/support/app';
import {
  button,
  choose,
  fingerDown,
  fingerUp,
  perform,
  press,
  slider,
  tap,
} from '@test/support/touches';

async function openPlaying() {
  const app = await openApp('/jiuchi');
  await press('Play');
  return app;
}

test('a first launch plays Straight at 90 BPM', async () => {
  const { scheduler } = await openPlaying();

  expect(scheduler.playing).toEqual(patternScore('straight', 90));
});

test('a new pattern replaces the one that is playing', async () => {
  const { scheduler } = await openPlaying();

  await choose('Horse');

  expect(scheduler.playing).toEqual(patternScore('horse', 90));
});

test('a tap on + raises the tempo by 1', async () => {
  const { scheduler } = await openPlaying();

  await press('Increase tempo');

  expect(scheduler.playing).toEqual(patternScore('straight', 91));
});

test('tap tempo follows where the finger lands, however long it stays', async () => {
  await openApp('/jiuchi');

  for (const heldMs of [20, 120, 220]) {
    fingerDown(button('Tap tempo'));
    await wait(heldMs);
    fingerUp(button('Tap tempo'));
    await wait(500 - heldMs);
  }

  expect(screen.getByLabelText('120 BPM')).toBeOnTheScreen();
});

test("the beat tiles show the pattern's syllables over their hands", async () => {
  await openApp('/jiuchi');

  await choose('Matsuri');

  const words = screen.getAllByText(/^(ten|te|ke|R|L)$/).map(({ props }) => `${props.children} `);
  expect(words.join('')).toBe('ten R te R ke L ten R ten L '.repeat(2));
});

test('its volume changes without restarting it', async () => {
  const { scheduler } = await openPlaying();
  const { startedAt } = scheduler;

  perform(slider('Jiuchi volume'), 'increment');
  await wait(200);

  expect(scheduler).toMatchObject({ volume: 0.9, startedAt });
});

test('the button shows that a mix is being prepared', async () => {
  await openApp('/jiuchi');

  tap(button('Play'));

  expect(screen.getByLabelText('Getting ready')).toBeOnTheScreen();
});

test('Stop cancels a mix that is being prepared', async () => {
  const { scheduler } = await openApp('/jiuchi');

  tap(button('Play'));
  await wait(10);
  await press('Stop');

  expect(scheduler.playing).toBeNull();
});

test('the screen stays awake only while it plays', async () => {
  const { system } = await openPlaying();
  expect(system.isAwake).toBe(true);

  await press('Stop');

  expect(system.isAwake).toBe(false);
});

test('it stays stopped after leaving the app and returning', async () => {
  const { scheduler, system } = await openPlaying();

  act(system.leaveApp);
  act(system.returnToApp);
  await wait(1000);

  expect(scheduler.playing).toBeNull();
  expect(button('Play')).toBeOnTheScreen();
});

test('the button shows stopped once the system has paused the player', async () => {
  const { scheduler } = await openPlaying();

  act(scheduler.interrupt);

  expect(button('Play')).toBeOnTheScreen();
});

test('it says so when the audio cannot start', async () => {
  const { scheduler } = await openApp('/jiuchi');
  scheduler.play = () => Promise.reject(new Error('Session activation failed'));

  await press('Play');

  expect(screen.getByText(/The sound couldn't start/)).toBeOnTheScreen();
  expect(button('Play')).toBeOnTheScreen();
});

test('the pattern and tempo are still there after a restart', async () => {
  const app = await openApp('/jiuchi');
  await choose('Swing');
  await press('Decrease tempo');

  const { scheduler } = await reopenApp(app, '/jiuchi');
  await press('Play');

  expect(scheduler.playing).toEqual(patternScore('swing', 89));
});
