import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { openApp } from '@test/support/app';
import { button, press } from '@test/support/touches';

const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

test('the back button closes a sheet', async () => {
  await openApp();
  await press('Display menu');

  pressBack();

  expect(screen.queryByText('Hide controls')).toBeNull();
});

test('the back button brings hidden controls back', async () => {
  await openApp();
  await press('Display menu');
  await press('Hide controls');

  pressBack();

  expect(button('Display menu')).toBeOnTheScreen();
});
