import { screen } from 'expo-router/testing-library';

import { openApp, wait } from '../support/app';
import { fixture } from '../support/fixtures';
import { openEditor, startTake } from '../support/loop';
import { don, loopOf, recordsOn } from '../support/stored';
import { button, press, tap } from '../support/touches';

/** Both taps reach JS before it has rendered the first, as they do when it is busy. */
async function doubleTap(name) {
  tap(button(name), 2);
  await wait(50);
  await wait(600);
}

test('a double tap on Record starts one take', async () => {
  const { scheduler } = await openEditor();
  jest.spyOn(scheduler, 'play');

  await doubleTap('Record Taiko');

  expect(scheduler.play).toHaveBeenCalledTimes(1);
});

test('a slower double tap on Record does not stop the take', async () => {
  const app = await openEditor();

  await press('Record Taiko');
  await press('Record Taiko');

  expect(app.state().playback.state).toBe('countIn');
});

test('a double tap on Stop recording does not start another take', async () => {
  const app = await openEditor();
  await startTake([500]);

  await press('Stop recording');
  await press('Record Taiko');

  expect(app.state().playback.state).toBe('idle');
});

test.each(['Save', 'Save as copy'])(
  'a double tap to confirm %s makes one project',
  async (chip) => {
    const app = await openEditor();
    await press(chip);

    await doubleTap('Save');

    expect(recordsOn(app, 'projects/')).toHaveLength(1);
  },
);

test('a double tap on Import imports once, with no error', async () => {
  const app = await openApp('/backing');
  app.picker.choice = fixture('mp3-vbr.mp3');

  await doubleTap('Import');

  expect(recordsOn(app, 'songs/')).toHaveLength(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a double tap on Export shares once', async () => {
  const { sharing } = await openEditor(loopOf({ taiko: [don(0)] }));

  await doubleTap('Export WAV');

  expect(sharing.shared).toHaveLength(1);
});

test('a double tap on Back goes back one screen', async () => {
  await openEditor();
  await press('Projects');

  await doubleTap('Back');

  expect(button('Record Taiko')).toBeOnTheScreen();
});
