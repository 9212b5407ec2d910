import { screen } from 'expo-router/testing-library';

import { createFakeDevice } from '@test/fakes/device';
import { openApp, wait } from '@test/support/app';
import { addLink } from '@test/support/play-along';
import { press } from '@test/support/touches';

test('an unknown link leads back to the drum', async () => {
  await openApp('/no/such/page');
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();

  await press('Back to the drum');

  expect(screen.getByTestId('drum')).toBeOnTheScreen();
});

test('a screen that keeps crashing leads back to the drum', async () => {
  const reportOfCrash = jest.spyOn(console, 'error').mockImplementation(() => {});
  const VideoPlayer = () => {
    throw new Error('Crashed');
  };
  await openApp('/video', { ...createFakeDevice(), VideoPlayer });
  await addLink();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  reportOfCrash.mockRestore();

  await press('Back to the drum');
  await wait(100);

  expect(screen.getByRole('tab', { name: 'Free' })).toBeSelected();
});
