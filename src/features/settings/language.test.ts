import { screen } from 'expo-router/testing-library';

import { createFakeDevice } from '@test/fakes/device';
import { openApp, reopenApp } from '@test/support/app';
import { choose } from '@test/support/touches';

test.each([
  [['ja'], '設定'],
  [['fr', 'ja', 'en'], '設定'],
  [['fr'], 'Settings'],
])('a system that prefers %j shows "%s"', async (languages, title) => {
  await openApp('/settings', createFakeDevice({ languages }));

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a chosen language applies at once', async () => {
  await openApp('/settings');

  await choose('日本語');

  expect(screen.getByText('設定')).toBeOnTheScreen();
});

test('a chosen language is still there after a restart', async () => {
  const app = await openApp('/settings');
  await choose('日本語');

  await reopenApp(app, '/about');

  expect(screen.getByText('このアプリについて')).toBeOnTheScreen();
});
