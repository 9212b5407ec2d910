import { act, screen } from 'expo-router/testing-library';

import { SONG_MS } from '../fakes/device';
import { openApp, wait } from '../support/app';
import { addLink, elapsed, importFile, playVideo, seekTo } from '../support/play-along';
import { button, CENTRE, openTab, press, strike } from '../support/touches';

describe('check 6: an imported WAV', () => {
  async function playFromMidpoint() {
    const app = await openApp('/backing');
    await importFile(app);
    await press('Play');
    await wait(1000);
    await seekTo(0.5);
    await wait(2500);
    return app;
  }

  test('resumes from the midpoint after a seek', async () => {
    const { audio } = await playFromMidpoint();

    expect(audio.heard.at(-1)).toMatchObject({ fromMs: SONG_MS / 2, endedAt: null });
  });

  test('freezes its time readout when paused', async () => {
    await playFromMidpoint();

    await press('Pause');
    await wait(5000);

    expect(elapsed()).toHaveTextContent('1:02');
  });
});

describe('check 11: in airplane mode', () => {
  async function openOffline(url) {
    const app = await openApp(url);
    act(app.network.goOffline);
    return app;
  }

  test('the drum sounds', async () => {
    const { audio } = await openOffline('/');

    strike(CENTRE);
    await wait(200);

    expect(audio.heard).toHaveLength(1);
  });

  test.each(['/jiuchi', '/loop'])('%s plays', async (url) => {
    const { scheduler } = await openOffline(url);

    await press('Play');

    expect(scheduler.playing).not.toBeNull();
  });

  test('an imported file plays', async () => {
    const app = await openOffline('/backing');
    await importFile(app);

    await press('Play');
    await wait(3500);

    expect(elapsed()).toHaveTextContent('0:03');
  });

  test('Video shows the offline notice, with Add disabled', async () => {
    await openOffline('/');

    await openTab('Video');

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(button('Add')).toBeDisabled();
  });
});

test('check 12: a video that may not be embedded offers local backing audio', async () => {
  const { video } = await openApp('/video');
  video.failure = 'blocked';
  await addLink();

  await playVideo();
  expect(screen.getByText(/doesn't let it play here/)).toBeOnTheScreen();
  await press('Use local backing audio');

  expect(screen.getByText('Import an audio file to practise along')).toBeOnTheScreen();
});
