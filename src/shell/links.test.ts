import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { openApp, wait } from '@test/support/app';
import { button, press } from '@test/support/touches';

const drums = () => screen.getAllByTestId('drum', { includeHiddenElements: true });

test('a link to a mode, from another page, leaves one drum screen', async () => {
  await openApp();
  await press('Settings');

  act(() => router.navigate('/jiuchi'));
  await wait(100);

  expect(drums()).toHaveLength(1);
  expect(screen.getByRole('tab', { name: 'Jiuchi' })).toBeSelected();
});

test('a link to the step editor opens Loop', async () => {
  await openApp('/steps');

  expect(button('Record Taiko')).toBeOnTheScreen();
});

test('a page opened by a link goes back to the drum', async () => {
  await openApp('/settings');

  await press('Back');

  expect(screen.getByTestId('drum')).toBeOnTheScreen();
});
