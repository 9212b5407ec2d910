import { act, screen } from 'expo-router/testing-library';

import { audibleStrokes } from '@/lib/audio/score';
import { reopenApp, wait } from '@test/support/app';
import { BAR_MS, marksIn, openEditor, recordTake, startTake, ticksOf } from '@test/support/loop';
import { don, loopOf } from '@test/support/stored';
import {
  button,
  CENTRE,
  choose,
  EDGE,
  openTab,
  press,
  resize,
  strike,
} from '@test/support/touches';

const WITH_OLD_TAKE = loopOf({ taiko: [don(100), don(200)] });

const soundsIn = (score) => audibleStrokes(score).map(({ sound }) => sound);

test('taps are stored at their exact ticks', async () => {
  const app = await openEditor();

  await recordTake([0, 510, 3333]);

  expect(ticksOf(app)).toEqual([0, 490, 3200]);
});

test('quantise is remembered, and moves taps to the grid', async () => {
  const first = await openEditor();
  await press('Quantise: Off');
  await choose('1/16');
  const app = await reopenApp(first, '/loop');

  await recordTake([510]);

  expect(ticksOf(app)).toEqual([480]);
});

test('fingers that land together in one zone make one hit', async () => {
  const app = await openEditor();
  await startTake([]);
  await wait(BAR_MS + 500);

  strike(CENTRE, CENTRE, EDGE);

  expect(app.state().draft.loop.tracks.taiko.hits.map(({ zone }) => zone)).toEqual(['don', 'ka']);
});

test('the old take leaves the lane as soon as Record is pressed', async () => {
  await openEditor(WITH_OLD_TAKE);

  await startTake([]);

  expect(marksIn('Taiko')).toHaveLength(0);
});

test('marks appear as they are played', async () => {
  await openEditor();

  await startTake([0, 250, 500]);

  expect(marksIn('Taiko')).toHaveLength(3);
});

test("the drum takes the recorded lane's sound", async () => {
  const { audio } = await openEditor();

  await startTake([0], 'Odaiko');

  expect(audio.playCalls).toEqual(['asset:odaiko-don']);
});

test('with no backing, a take plays the other tracks and a click but not the old take', async () => {
  const { scheduler } = await openEditor(loopOf({ taiko: [don(0)], odaiko: [don(0)] }));

  await startTake([]);

  expect(soundsIn(scheduler.playing).sort()).toEqual([...Array(4 + 8).fill('click'), 'odaiko-don']);
});

test('with a backing, only the count-in clicks', async () => {
  const { scheduler } = await openEditor(loopOf({ backing: 'straight' }));

  await startTake([]);

  expect(soundsIn(scheduler.playing)).toEqual([
    ...Array(4).fill('click'),
    ...Array(16).fill('shime-don'),
  ]);
});

test('the count-in does not move the drum', async () => {
  await openEditor();
  const before = screen.getByTestId('drum').props.style;

  await startTake([]);

  expect(screen.getByTestId('drum').props.style).toEqual(before);
});

test('everything but Stop and the modes is locked during a take', async () => {
  await openEditor(WITH_OLD_TAKE);

  await startTake([100]);

  const unlocked = screen.getAllByRole(/button|switch|radio|adjustable/, { disabled: false });
  expect(unlocked.map((control) => control.props['aria-label'])).toEqual([
    'Stop',
    'Stop recording',
  ]);
});

describe.each([
  ['Stop', () => press('Stop')],
  ['a mode change', () => openTab('Free')],
  ['leaving the app', ({ system }) => act(system.leaveApp)],
  ['a phone call', ({ scheduler }) => act(scheduler.interrupt)],
])('a take cut short by %s', (_, cutShort) => {
  test('keeps what was played, and nothing after', async () => {
    const app = await openEditor(WITH_OLD_TAKE);
    await startTake([0, 500]);

    await cutShort(app);
    await wait(250);
    strike(CENTRE);

    expect(ticksOf(app)).toEqual([0, 480]);
  });
});

test('Undo brings back the take that a cut-short one replaced', async () => {
  const app = await openEditor(WITH_OLD_TAKE);
  await startTake([0, 500]);
  await press('Stop recording');

  await press('Undo Taiko');

  expect(ticksOf(app)).toEqual([100, 200]);
});

test('a second Undo redoes', async () => {
  const app = await openEditor(WITH_OLD_TAKE);
  await recordTake([500]);

  await press('Undo Taiko');
  await press('Undo Taiko');

  expect(ticksOf(app)).toEqual([480]);
});

test('a take with no taps changes neither the hits nor the undo buffer', async () => {
  const app = await openEditor(WITH_OLD_TAKE);
  await recordTake([500]);
  const before = app.state().draft;

  await recordTake([-1000]);

  expect(app.state().draft).toBe(before);
});

test('hits hidden by a shorter loop survive a re-recording', async () => {
  const app = await openEditor(loopOf({ bars: 1, taiko: [don(100), don(2400)] }));

  await recordTake([500]);

  expect(ticksOf(app)).toEqual([480, 2400]);
});

test('turning the screen in mid-take interrupts nothing', async () => {
  const app = await openEditor();
  await startTake([0]);

  await resize(screen.getByTestId('stage'), 844, 390);
  await wait(500);
  strike(CENTRE);

  expect(ticksOf(app)).toEqual([0, 480]);
});

test('being killed in mid-take loses at most its last second', async () => {
  const app = await openEditor();
  await startTake([0, 400, 800, 1200, 1600]);

  const reopened = await reopenApp(app, '/loop');

  expect(ticksOf(reopened)).toEqual([0, 384, 768]);
});

test('Undo is disabled until there is something to undo', async () => {
  await openEditor(WITH_OLD_TAKE);

  expect(button('Undo Taiko')).toBeDisabled();
});
