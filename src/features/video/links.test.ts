import { act, screen } from 'expo-router/testing-library';

import { openApp, reopenApp } from '@test/support/app';
import { addLink } from '@test/support/play-along';
import { recordsOn } from '@test/support/stored';
import { button, press, type } from '@test/support/touches';

test('with no links there is a paste hint', async () => {
  await openApp('/video');

  expect(screen.getByText(/paste it here/)).toBeOnTheScreen();
});

test('an added link loads in the player, at its start time', async () => {
  const { video } = await openApp('/video');

  await addLink('東京音頭 https://youtu.be/aaaaaaaaaaa?t=42');

  expect(video).toMatchObject({ videoId: 'aaaaaaaaaaa', positionMs: 42_000, state: 'cued' });
});

test('other text is refused, and stays in the field', async () => {
  await openApp('/video');

  await addLink('youtube.com/@taiko');

  expect(screen.getByText('Not a video link')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('youtube.com/@taiko')).toBeOnTheScreen();
});

test('adding a saved video again selects it', async () => {
  const app = await openApp('/video');
  await addLink('youtu.be/aaaaaaaaaaa');
  await addLink('youtu.be/bbbbbbbbbbb');

  await addLink('youtube.com/watch?v=aaaaaaaaaaa');

  expect(recordsOn(app, 'videos/')).toHaveLength(2);
  expect(button('Video 1')).toBeSelected();
});

test("a label is the user's own, and the title stays null", async () => {
  const app = await openApp('/video');
  await addLink();

  await press('More actions for Video 1');
  await press('Rename');
  await type('Name', 'Tokyo Ondo');
  await press('Save');

  expect(recordsOn(app, 'videos/')).toMatchObject([{ label: 'Tokyo Ondo', title: null }]);
});

test('deleting a link closes its player', async () => {
  const app = await openApp('/video');
  await addLink();

  await press('More actions for Video 1');
  await press('Delete');
  await press('Delete');

  expect([recordsOn(app, 'videos/'), app.video.state]).toEqual([[], 'absent']);
});

test('after a restart the links are listed, and nothing loads until one is chosen', async () => {
  const app = await openApp('/video');
  await addLink();

  const { video } = await reopenApp(app, '/video');

  expect(button('Video 1')).toBeOnTheScreen();
  expect(video.state).toBe('absent');
});

test('adding a saved video with another start time replaces the old one', async () => {
  const { video } = await openApp('/video');
  await addLink('youtu.be/aaaaaaaaaaa?t=42');

  await addLink('youtu.be/aaaaaaaaaaa?t=0');

  expect(video.positionMs).toBe(0);
});

test('the player and Add recover when the network returns', async () => {
  const { network, video } = await openApp('/video');
  await addLink();
  act(network.goOffline);

  act(network.goOnline);

  expect(video.state).toBe('cued');
  expect(button('Add')).toBeEnabled();
});
