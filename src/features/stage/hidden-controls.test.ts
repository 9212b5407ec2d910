import { screen } from 'expo-router/testing-library';

import { openApp, wait } from '@test/support/app';
import { openEditor, startTake } from '@test/support/loop';
import { button, CENTRE, press, strike } from '@test/support/touches';

async function hideControls() {
  await press('Display menu');
  await press('Hide controls');
}

test('the controls can be hidden and shown again', async () => {
  await openApp();

  await hideControls();
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
  await press('Show controls');

  expect(screen.queryAllByRole('tab')).toHaveLength(5);
});

test('a jiuchi plays on while they are hidden, with Stop in reach', async () => {
  const { scheduler } = await openApp('/jiuchi');
  await press('Play');

  await hideControls();
  expect(scheduler.playing).not.toBeNull();
  await press('Stop');

  expect(scheduler.playing).toBeNull();
});

test('the strike that triggers auto-hide sounds', async () => {
  const { audio } = await openApp();
  await press('Display menu');
  await press('Auto-hide', 'switch');
  await press('Close');

  strike(CENTRE);

  expect(button('Show controls')).toBeOnTheScreen();
  expect(audio.playCalls).toEqual(['asset:taiko-don']);
});

test("a take's count-in stays visible", async () => {
  await openEditor(undefined, { autoHideControls: true });

  await startTake([-900]);
  await wait(50);

  expect(screen.getByTestId('count-in')).toHaveTextContent('2');
});

test("a take's progress stays visible", async () => {
  await openEditor(undefined, { autoHideControls: true });

  await startTake([0, 2500]);

  expect(screen.getByText('2/2')).toBeVisible();
});
