import { screen } from 'expo-router/testing-library';

import { audibleStrokes } from '@/lib/audio/score';
import { wait } from '@test/support/app';
import { BAR_MS, openEditor, ticksOf } from '@test/support/loop';
import { don, loopOf } from '@test/support/stored';
import { button, choose, press } from '@test/support/touches';

async function openSteps(settings) {
  const app = await openEditor(loopOf({ bars: 4, taiko: [don(7)] }), settings);
  await press(/^(Taiko timeline|太鼓のタイムライン)$/);
  return app;
}

const pressCell = (beat, step) => press(new RegExp(`^Beat ${beat}, step ${step}`));

test('a cell takes the chosen stroke', async () => {
  await openSteps();

  await choose('Ka');
  await pressCell(2, 3);

  expect(button('Beat 2, step 3: Ka')).toBeOnTheScreen();
});

test('a cell sounds as it is set', async () => {
  const { audio } = await openSteps({ drumVolume: 1 });

  await choose('Soft');
  await pressCell(2, 1);
  await wait(200);

  expect(audio.heard).toMatchObject([{ uri: 'asset:taiko-don', volume: 0.4 }]);
});

test('in triplets a beat has three cells', async () => {
  const app = await openSteps();
  await press('Steps: 1/16');
  await choose('Triplets');
  await press('Close');

  await pressCell(1, 3);

  expect(ticksOf(app)).toEqual([7, 320]);
});

test('a bar can be copied to all that follow', async () => {
  const app = await openSteps();

  await press('Copy bar');
  await press('To all that follow');

  expect(ticksOf(app)).toEqual([7, 1927, 3847, 5767]);
});

test("one visit is one step of the lane's Undo", async () => {
  const app = await openSteps();
  await pressCell(2, 1);
  await pressCell(3, 1);
  await press('Back');

  await press('Undo Taiko');

  expect(ticksOf(app)).toEqual([7]);
});

test('a visit that changes nothing is no step of Undo', async () => {
  await openSteps();
  await choose('Rest');
  await pressCell(2, 1);

  await press('Back');

  expect(button('Undo Taiko')).toBeDisabled();
});

test('a playing loop takes up an edit without losing the beat', async () => {
  const { scheduler } = await openSteps();
  await press('Play');
  const { startedAt } = scheduler;

  await pressCell(2, 1);

  expect(audibleStrokes(scheduler.playing)).toHaveLength(2);
  expect(scheduler.startedAt).toBe(startedAt);
});

test('the bar follows the playhead', async () => {
  await openSteps();
  await press('Play');

  await wait(2.5 * BAR_MS);

  expect(screen.getByText('Bar 3 of 4')).toBeOnTheScreen();
});

test('a bar that is being edited stays while the loop plays on', async () => {
  await openSteps();
  await press('Play');
  await pressCell(2, 1);

  await wait(2.5 * BAR_MS);

  expect(screen.getByText('Bar 1 of 4')).toBeOnTheScreen();
});

test.each([
  ['en', /^Beat 1, step 1/, 'don'],
  ['ja', /^1拍目の1つ目/, 'ドン'],
])('in %s, the syllable stands under its cell', async (language, cell, syllable) => {
  await openSteps({ language });

  expect(button(cell)).toHaveTextContent(syllable);
});
