import { screen } from 'expo-router/testing-library';

import { PREPARATION_MS } from '@test/fakes/scheduler';
import { reopenApp, wait } from '@test/support/app';
import { openEditor, recordTake, tapAt, ticksOf } from '@test/support/loop';
import { press, touchesDown } from '@test/support/touches';

const OUTPUT_DELAY_MS = 200;

const tapPad = () => touchesDown('pad', [{ x: 0, y: 0 }]);

async function openCalibration(settings) {
  const app = await openEditor(undefined, settings);
  await press('Settings');
  await press('Timing calibration');
  return app;
}

async function tapAlong(latenessOfTap = () => OUTPUT_DELAY_MS, taps = 16) {
  tapPad();
  await wait(PREPARATION_MS);
  await tapAt(
    Array.from({ length: taps }, (_, tap) => tap * 750 + latenessOfTap(tap)),
    tapPad,
  );
  await wait(50);
}

test('sixteen taps give the delay', async () => {
  await openCalibration();

  await tapAlong();

  expect(screen.getByText('Delay: 200 ms')).toBeOnTheScreen();
});

test('the pad is silent', async () => {
  const { audio } = await openCalibration();

  await tapAlong();

  expect(audio.playCalls).toEqual([]);
});

test('tapping on after the last click does not start it again', async () => {
  const { scheduler } = await openCalibration();

  await tapAlong(undefined, 19);

  expect(scheduler.playing).toBeNull();
});

test('scattered taps ask for another try, and keep the old delay', async () => {
  await openCalibration({ calibrationMs: 42 });

  await tapAlong((tap) => (tap % 4) * 120);

  expect(screen.getByText('Try again')).toBeOnTheScreen();
  expect(screen.getByText('Delay: 42 ms')).toBeOnTheScreen();
});

test('the delay can be adjusted, up to 400 ms', async () => {
  await openCalibration({ calibrationMs: 398 });

  await press('Delay: increase');

  expect(screen.getByText('Delay: 400 ms')).toBeOnTheScreen();
});

test('Reset leaves the app uncalibrated', async () => {
  const app = await openCalibration({ calibrationMs: 42 });

  await press('Reset');

  expect(app.state().settings.calibrationMs).toBeNull();
});

test('leaving stops the click', async () => {
  const { scheduler } = await openCalibration();
  await tapAlong(undefined, 3);

  await press('Back');

  expect(scheduler.playing).toBeNull();
});

describe('after calibrating on a device that sounds 200 ms late', () => {
  async function calibratedEditor() {
    const app = await openCalibration();
    await tapAlong();
    return reopenApp(app, '/loop');
  }

  test('taps on the heard beats are stored on those beats', async () => {
    const app = await calibratedEditor();

    await recordTake([0, 500, 1000].map((ms) => ms + OUTPUT_DELAY_MS));

    expect(ticksOf(app)).toEqual([0, 480, 960]);
  });

  test("a take's last sixteenth survives", async () => {
    const app = await calibratedEditor();

    await recordTake([4000 - 125 + OUTPUT_DELAY_MS]);

    expect(ticksOf(app)).toEqual([3840 - 120]);
  });

  test('the count-in changes with the heard click', async () => {
    await calibratedEditor();
    await press('Record Taiko');

    await wait(500 + OUTPUT_DELAY_MS - 40);
    expect(screen.getByTestId('count-in')).toHaveTextContent('4');
    await wait(80);

    expect(screen.getByTestId('count-in')).toHaveTextContent('3');
  });
});
