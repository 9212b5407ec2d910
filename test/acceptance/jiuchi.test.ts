import { screen } from 'expo-router/testing-library';

import { patternScore } from '@/lib/rhythm/patterns';

import { openApp, wait } from '../support/app';
import { deviceWith, storedSettings } from '../support/stored';
import { button, fingerDown, fingerUp, openTab, press } from '../support/touches';

const openJiuchiAt = (tempo) => openApp('/jiuchi', deviceWith(storedSettings({ tempo })));

async function playAndHoldPlus(tempo) {
  const app = await openJiuchiAt(tempo);
  await press('Play');
  fingerDown(button('Increase tempo'));
  await wait(2000);
  return app;
}

describe('check 4: holding + for two seconds', () => {
  // From 400 ms on it repeats 21 times: eight steps of 1, then thirteen of 5.
  const REACHED = 120 + 8 + 13 * 5;

  test('raises the readout', async () => {
    await playAndHoldPlus(120);

    expect(screen.getByLabelText(`${REACHED} BPM`)).toBeOnTheScreen();
  });

  test('leaves the audio alone while held', async () => {
    const { scheduler } = await playAndHoldPlus(120);

    expect(scheduler.playing).toEqual(patternScore('straight', 120));
  });

  test('changes the audio on release', async () => {
    const { scheduler } = await playAndHoldPlus(120);

    fingerUp(button('Increase tempo'));
    await wait(100);

    expect(scheduler.playing).toEqual(patternScore('straight', REACHED));
  });

  test('stops at 240 when it starts from 230', async () => {
    const { scheduler } = await playAndHoldPlus(230);
    expect(screen.getByLabelText('240 BPM')).toBeOnTheScreen();

    fingerUp(button('Increase tempo'));
    await wait(100);

    expect(scheduler.playing).toEqual(patternScore('straight', 240));
  });
});

test('check 5: the tempo stays at 40 when − is tapped', async () => {
  await openJiuchiAt(40);

  await press('Decrease tempo');

  expect(screen.getByLabelText('40 BPM')).toBeOnTheScreen();
});

test('check 7: switching to Backing stops the jiuchi', async () => {
  const { scheduler } = await openApp('/jiuchi');
  await press('Play');
  expect(scheduler.playing).not.toBeNull();

  await openTab('Backing');

  expect(scheduler.playing).toBeNull();
});
