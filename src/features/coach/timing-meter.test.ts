import { screen } from 'expo-router/testing-library';

import { openApp } from '@test/support/app';
import { tapAt } from '@test/support/loop';
import { deviceWith, storedSettings } from '@test/support/stored';
import { choose, press } from '@test/support/touches';

async function playJiuchi(settings) {
  await openApp('/jiuchi', deviceWith(storedSettings({ tempo: 120, ...settings })));
  await press('Play');
}

const tapEighthsLateBy = (latenessMs) =>
  tapAt([1, 2, 3, 4, 5, 6, 7, 8].map((step) => step * 250 + latenessMs));

test('a hit leaves a tick on the side that it erred to', async () => {
  await playJiuchi();

  await tapAt([250 - 35, 500, 750 + 35]);

  const places = screen.getAllByTestId('timing-tick', { includeHiddenElements: true });
  expect(places.map((tick) => tick.props.style[0].left)).toEqual(['35%', '50%', '65%']);
});

test('a hit renders nothing outside the ticks', async () => {
  await playJiuchi();
  const views = screen.root.findAll(({ type }) => typeof type === 'string');
  const propsBefore = views.map(({ props }) => props);

  await tapAt([250]);

  expect(views.filter(({ props }, index) => props !== propsBefore[index]).length).toBe(0);
});

test('once calibrated, Stop says how early the hits were as they were heard', async () => {
  await playJiuchi({ calibrationMs: 100 });
  await tapEighthsLateBy(100 - 14);

  await press('Stop');

  expect(screen.getByText('100% on time, 14 ms early on average')).toBeOnTheScreen();
});

test('before calibration, Stop says only how steady they were', async () => {
  await playJiuchi();
  await tapEighthsLateBy(90);

  await press('Stop');

  expect(screen.getByRole('alert')).toHaveTextContent('100% steady');
});

test('before calibration, Stop offers it', async () => {
  await playJiuchi();
  await tapEighthsLateBy(90);
  await press('Stop');

  await press('Calibrate');

  expect(screen.getByLabelText('Tap pad')).toBeOnTheScreen();
});

test('switched off, it says nothing', async () => {
  await playJiuchi();
  await press('Timing meter: 1/8');
  await choose('Off');
  await press('Close');
  await tapEighthsLateBy(0);

  await press('Stop');

  expect(screen.queryByRole('alert')).toBeNull();
});
