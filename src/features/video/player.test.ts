import { act, screen } from 'expo-router/testing-library';

import { openApp, reopenApp, wait } from '@test/support/app';
import { addLink, playVideo } from '@test/support/play-along';
import { button, CENTRE, openTab, press, resize, strike } from '@test/support/touches';

async function openPlaying() {
  const app = await openApp('/video');
  await addLink();
  await playVideo();
  return app;
}

test("the screen stays awake when the player's own button starts it", async () => {
  const { system, video } = await openApp('/video');
  await addLink();

  video.play();
  await wait(500);

  expect([video.state, system.isAwake]).toEqual(['playing', true]);
});

test("it stays paused when the player's own button pauses it", async () => {
  const { video } = await openPlaying();

  video.pause();
  await wait(500);

  expect(video.state).toBe('paused');
});

test('it settles after a quick pause and play inside the player', async () => {
  const { video } = await openPlaying();
  video.pause();
  await wait(20);
  video.play();

  const statesSeen = new Set();
  for (let steps = 0; steps < 40; steps++) {
    await wait(5);
    statesSeen.add(video.state);
  }

  expect([...statesSeen]).toEqual(['playing']);
});

test('choosing another video plays that one', async () => {
  const { video } = await openPlaying();
  await addLink('youtu.be/bbbbbbbbbbb');
  await playVideo('Video 2');

  await playVideo('Video 1');

  expect(video).toMatchObject({ videoId: 'aaaaaaaaaaa', state: 'playing' });
});

test('drumming does not pause it', async () => {
  const { video } = await openPlaying();

  strike(CENTRE);
  await wait(500);

  expect(video.state).toBe('playing');
});

test('turning the screen does not reload it', async () => {
  const { video } = await openPlaying();
  await wait(5000);

  await resize(screen.getByTestId('stage'), 844, 390);

  expect(video.state).toBe('playing');
  expect(video.positionMs).toBeGreaterThanOrEqual(5000);
});

test('a paused video keeps its place through a gap in the network', async () => {
  const { network, video } = await openPlaying();
  await wait(5500);
  video.pause();
  await wait(100);

  act(network.goOffline);
  act(network.goOnline);

  expect(video.positionMs).toBe(5000);
});

test('leaving the mode stops it', async () => {
  const { video } = await openPlaying();

  await openTab('Free');

  expect(video.state).toBe('absent');
});

test('it stays stopped after leaving the app and returning', async () => {
  const { system, video } = await openPlaying();

  act(system.leaveApp);
  await wait(500);
  act(system.returnToApp);
  await wait(500);

  expect(video.state).toBe('paused');
});

test('a start that arrives after the app has left is undone', async () => {
  const { system, video } = await openApp('/video');
  await addLink();
  act(system.leaveApp);

  video.play();
  await wait(500);

  expect(video.state).toBe('paused');
});

test('it pauses for as long as a sheet covers it', async () => {
  const { video } = await openPlaying();

  await press('Display menu');
  expect(video.state).toBe('paused');
  await press('Close');

  expect(video.state).toBe('playing');
});

test('it plays on in view when the controls are hidden', async () => {
  const { video } = await openPlaying();

  await press('Display menu');
  await press('Hide controls');

  expect(screen.getByTestId('video-player')).toBeVisible();
  expect(video.state).toBe('playing');
});

test('on a small phone it takes turns with the list', async () => {
  const { video } = await openPlaying();
  await resize(screen.getByTestId('stage'), 320, 568);
  expect(screen.queryByLabelText('Paste a video link')).toBeNull();

  await press('Saved videos: Video 1');

  expect(screen.getByLabelText('Paste a video link')).toBeVisible();
  expect(video.state).toBe('paused');
});

test("its speed steps through the player's own rates, and is remembered", async () => {
  const app = await openPlaying();
  await press('Speed: 100%');
  await press('Speed: decrease');

  const { video } = await reopenApp(app, '/video');
  await playVideo();

  expect(video.rate).toBe(0.75);
});

test('A–B repeat keeps it between the marks', async () => {
  const { video } = await openPlaying();
  await wait(10_000);
  await press(/mark A/);
  await wait(3000);
  await press(/mark B/);

  await wait(20_000);

  expect(video.positionMs).toBeGreaterThan(10_000);
  expect(video.positionMs).toBeLessThan(14_000);
});

test.each(['gone', 'broken'])('a video that is %s offers local backing audio', async (failure) => {
  const { video } = await openApp('/video');
  video.failure = failure;
  await addLink();

  await playVideo();

  expect(button('Use local backing audio')).toBeOnTheScreen();
});

describe('a player that never gets ready', () => {
  async function timeOut() {
    const app = await openApp('/video');
    app.video.isReachable = false;
    await addLink();
    await wait(20_000);
    return app;
  }

  test('offers local backing audio', async () => {
    await timeOut();

    expect(button('Use local backing audio')).toBeOnTheScreen();
  });

  test('can be tried again', async () => {
    const { video } = await timeOut();

    await press('Try again');

    expect(video.state).toBe('cued');
  });
});
