import { act } from 'expo-router/testing-library';

import { openApp, reopenApp, wait } from '@test/support/app';
import { fixture } from '@test/support/fixtures';
import { elapsed, importFile, seekTo } from '@test/support/play-along';
import { button, openTab, perform, press, slider } from '@test/support/touches';

async function play(name = 'Play') {
  await press(name);
  await wait(500);
}

async function openPlaying() {
  const app = await openApp('/backing');
  await importFile(app);
  await play();
  return app;
}

/** The song lasts two minutes. */
async function markRepeat(fromShare, toShare) {
  await seekTo(fromShare);
  await press(/mark A/);
  await seekTo(toShare);
  await press(/mark B/);
}

async function slowDownOneStep() {
  await press('Speed: 100%');
  await press('Speed: decrease');
  await press('Close');
}

const sounding = ({ audio }) => audio.accompanying().filter((player) => player.isSounding());

test('Play after Pause carries on from the same place', async () => {
  const app = await openPlaying();
  await wait(5000);
  await press('Pause');
  const pausedAtMs = app.audio.accompanying()[0].positionMs();

  await play();

  expect(app.audio.heard.at(-1).fromMs).toBe(pausedAtMs);
});

test('Play starts again after a paused song was moved to its end', async () => {
  const { audio } = await openPlaying();
  await press('Pause');
  await seekTo(1);

  await play();

  expect(audio.heard.at(-1)).toMatchObject({ fromMs: 0, endedAt: null });
});

test('a seek while it is still loading is where it starts', async () => {
  const app = await openApp('/backing');
  await importFile(app);
  await press('Play');

  await seekTo(0.25);
  await wait(1000);

  expect(app.audio.heard).toMatchObject([{ fromMs: 30_000 }]);
});

test('the accompaniment volume reaches the player', async () => {
  const app = await openPlaying();

  perform(slider('Accompaniment volume'), 'decrement');

  expect(sounding(app)[0].volume).toBe(0.7);
});

test('at its end it stops, ready to play from the start', async () => {
  await openPlaying();

  await seekTo(0.99);
  await wait(2000);

  expect(button('Play')).toBeOnTheScreen();
  expect(elapsed()).toHaveTextContent('0:00');
});

test.each([
  ['a call', ({ audio }) => audio.beginCall(), ({ audio }) => audio.endCall()],
  [
    'a visit to another app',
    ({ system }) => system.leaveApp(),
    ({ system }) => system.returnToApp(),
  ],
])('after %s it waits, silent, at the same place', async (_, begin, end) => {
  const app = await openPlaying();
  await seekTo(0.5);
  await wait(500);

  act(() => begin(app));
  await wait(3000);
  act(() => end(app));
  await wait(3000);

  expect(sounding(app)).toEqual([]);
  expect(elapsed()).toHaveTextContent('1:00');
});

test('changing mode resets it to the start', async () => {
  await openPlaying();
  await wait(5000);

  await openTab('Free');
  await openTab('Backing');

  expect(elapsed()).toHaveTextContent('0:00');
});

test('deleting the song that is playing stops it', async () => {
  const app = await openPlaying();

  await press('Delete Tanko Bushi');
  await press('Delete');

  expect(app.audio.accompanying()).toEqual([]);
});

test('it slows down while it plays', async () => {
  const app = await openPlaying();

  await slowDownOneStep();

  expect(sounding(app)[0].rate).toBe(0.95);
});

test('each song has its own speed', async () => {
  const app = await openPlaying();
  await slowDownOneStep();
  await importFile(app, fixture('mp3-vbr.mp3', 'Soran.mp3'));

  await play('Soran');
  await play('Tanko Bushi');

  expect(app.audio.heard.slice(-2).map(({ rate }) => rate)).toEqual([1, 0.95]);
});

describe('A–B repeat', () => {
  test.each([
    ['in the middle', 0.3],
    ['at the very end', 1],
  ])('goes back to A from a B %s', async (_, toShare) => {
    const { audio } = await openPlaying();
    await press('Pause');
    await markRepeat(0.25, toShare);
    await seekTo(toShare - 0.01);

    await play();
    await wait(2000);

    expect(audio.heard.at(-1)).toMatchObject({ fromMs: 30_000, endedAt: null });
  });

  test('plays on past B once it is cleared', async () => {
    await openPlaying();
    await markRepeat(0.25, 0.3);
    await wait(500);

    await press('A–B repeat: clear 0:30–0:36');
    await wait(10_000);

    expect(elapsed()).toHaveTextContent('0:40');
  });

  test('is still there after a restart, and plays from A', async () => {
    const app = await openPlaying();
    await markRepeat(0.25, 0.3);

    const { audio } = await reopenApp(app, '/backing');
    await play();

    expect(audio.heard).toMatchObject([{ fromMs: 30_000 }]);
  });
});
