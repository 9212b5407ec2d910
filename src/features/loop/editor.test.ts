import { act, screen, within } from 'expo-router/testing-library';

import { wait } from '@test/support/app';
import { BAR_MS, marksIn, openEditor, ticksOf } from '@test/support/loop';
import { don, loopOf, recordsOn } from '@test/support/stored';
import {
  button,
  CENTRE,
  choose,
  drag,
  perform,
  press,
  resize,
  slider,
  strike,
} from '@test/support/touches';

const TWO_HITS = loopOf({ taiko: [don(0), don(2400)] });

const barsDrawn = () =>
  within(button('Taiko timeline'))
    .getAllByText(/^\d+$/)
    .map((number) => number.props.children);

async function chooseFromSheet(chip, option) {
  await press(chip);
  await choose(option);
  await press('Close');
}

test('choosing a lane gives the drum its sound', async () => {
  const { audio } = await openEditor();

  await choose('Shime-daiko lane');
  await wait(200);
  strike(CENTRE);

  expect(audio.playCalls).toEqual(['asset:shime-don']);
});

test.each([
  ['a mute', () => press('Mute Taiko', 'switch')],
  ["a lane's volume", () => perform(slider('Taiko volume'), 'decrement')],
  ['a new backing', () => chooseFromSheet(/^Jiuchi backing/, 'Horse')],
])('%s is heard without losing the beat', async (_, change) => {
  const { scheduler } = await openEditor(TWO_HITS);
  await press('Play');
  const { playing, startedAt } = scheduler;

  await change();
  await wait(100);

  expect(scheduler.playing).not.toEqual(playing);
  expect(scheduler.startedAt).toBe(startedAt);
});

test('a new tempo starts from the top', async () => {
  const { scheduler } = await openEditor(TWO_HITS);
  await press('Play');
  await press('Tempo: 120 BPM');

  await press('Increase tempo');

  expect(scheduler.positionAt(Date.now())).toBe(0);
});

test('hits hidden by fewer bars return with more', async () => {
  await openEditor(TWO_HITS);
  await chooseFromSheet('Length: 2 bars', '1 bar');
  expect(marksIn('Taiko')).toHaveLength(1);

  await chooseFromSheet('Length: 1 bar', '2 bars');

  expect(marksIn('Taiko')).toHaveLength(2);
});

test('clearing a lane keeps the hits that a shorter loop hides', async () => {
  const app = await openEditor({ ...TWO_HITS, bars: 1 });

  await press('More actions for Taiko');
  await press('Clear lane');

  expect(ticksOf(app)).toEqual([2400]);
});

test('clearing a lane can be undone', async () => {
  await openEditor(TWO_HITS);
  await press('More actions for Taiko');
  await press('Clear lane');
  expect(marksIn('Taiko')).toHaveLength(0);

  await press('Undo Taiko');

  expect(marksIn('Taiko')).toHaveLength(2);
});

test.each(['Projects', 'Export WAV', 'Practice track', 'Settings'])(
  'leaving for %s stops the loop',
  async (name) => {
    const { scheduler } = await openEditor(TWO_HITS);
    await press('Play');

    await press(name);

    expect(scheduler.playing).toBeNull();
  },
);

test('a playing loop renders nothing from frame to frame', async () => {
  const { onRender } = await openEditor(TWO_HITS);
  await press('Play');
  await wait(100);
  onRender.mockClear();

  await wait(5 * BAR_MS);

  expect(onRender).not.toHaveBeenCalled();
});

describe('a 16-bar timeline', () => {
  beforeEach(async () => {
    await openEditor(loopOf({ bars: 16 }));
    await resize(screen.getByTestId('stage'), 390, 844);
  });

  test('draws only the bars in view', () => {
    expect(barsDrawn()).toEqual([1, 2]);
  });

  test('follows the playhead', async () => {
    await press('Play');

    await wait(4.5 * BAR_MS);

    expect(barsDrawn()).toEqual([5, 6]);
  });

  test('scrolls when another lane is dragged', async () => {
    await resize(button('Odaiko timeline'), 300, 44);

    drag(button('Odaiko timeline'), { translationX: -160, velocityX: 0 });

    expect(barsDrawn()).toEqual([2, 3]);
  });
});

describe('the Draft', () => {
  const isStoredMuted = (app) => recordsOn(app, 'draft')[0].loop.tracks.taiko.muted;

  test('is stored a second after a change', async () => {
    const app = await openEditor();
    await press('Mute Taiko', 'switch');

    await wait(900);
    expect(isStoredMuted(app)).toBe(false);
    await wait(100);

    expect(isStoredMuted(app)).toBe(true);
  });

  test('is stored at once on leaving the app', async () => {
    const app = await openEditor();
    await press('Mute Taiko', 'switch');

    act(app.system.leaveApp);
    await wait(20);

    expect(isStoredMuted(app)).toBe(true);
  });
});
