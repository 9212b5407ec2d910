import { act, screen } from 'expo-router/testing-library';

import { slowDown } from '@test/fakes/device';
import { openApp, reopenApp, wait } from '@test/support/app';
import { openEditor } from '@test/support/loop';
import { deviceWith, don, loopOf, storedDraft } from '@test/support/stored';
import { press } from '@test/support/touches';

const LOOP = loopOf({ taiko: [don(0)], odaiko: [don(960)] });

const openYatai = () => openApp('/loop', deviceWith(storedDraft(LOOP, { name: '屋台 6/8' })));

async function startSlowExport() {
  const app = await openYatai();
  slowDown(app);
  await press('Export WAV');
  return app;
}

test('two bars at 120 BPM are shared as exactly one pass of 16-bit stereo', async () => {
  const { sharing } = await openYatai();

  await press('Export WAV');

  expect(sharing.shared).toMatchObject([
    {
      fileName: '屋台 6_8.wav',
      frames: 176_400,
      sampleRate: 44_100,
      bitsPerSample: 16,
      channels: 2,
    },
  ]);
});

test('the sheet shows how far it has got', async () => {
  await startSlowExport();

  const percent = screen.getByRole('progressbar').props['aria-valuenow'];

  expect(percent).toBeGreaterThan(0);
  expect(percent).toBeLessThan(100);
});

test('Cancel shares nothing and leaves no file', async () => {
  const { cache, sharing } = await startSlowExport();

  await press('Cancel');
  await wait(2000);

  expect([sharing.shared, cache.paths()]).toEqual([[], []]);
});

test('an export carries on after a visit to another app', async () => {
  const { sharing, system } = await startSlowExport();

  act(system.leaveApp);
  act(system.returnToApp);
  await wait(2000);

  expect(sharing.shared).toHaveLength(1);
});

test('a silent project gets a message in place of a file', async () => {
  const { sharing } = await openEditor(loopOf({ taiko: [don(0)] }));
  await press('Mute Taiko', 'switch');

  await press('Export WAV');

  expect(screen.getByText(/nothing to hear/)).toBeOnTheScreen();
  expect(sharing.shared).toEqual([]);
});

test('a failure shows an error and shares nothing', async () => {
  const { cache, sharing } = await openYatai();
  cache.isFull = true;

  await press('Export WAV');

  expect(screen.getByText(/couldn't be made/)).toBeOnTheScreen();
  expect(sharing.shared).toEqual([]);
});

test('a failed export can be tried again', async () => {
  const { cache, sharing } = await openYatai();
  cache.isFull = true;
  await press('Export WAV');
  cache.isFull = false;

  await press('Try again');

  expect(sharing.shared).toHaveLength(1);
});

test('a shared file stays until the next launch', async () => {
  const app = await openYatai();
  await press('Export WAV');
  await press('Done');
  expect(app.cache.paths()).toHaveLength(1);

  const { cache } = await reopenApp(app);

  expect(cache.paths()).toEqual([]);
});

describe('a practice track', () => {
  test('has a count-in, the chosen repeats and time to ring', async () => {
    const { sharing } = await openYatai();
    await press('Practice track');

    await press('Repeats: decrease');
    await press('Make track');

    expect(sharing.shared[0].durationMs).toBe(2000 + 3 * 4000 + 1500);
  });

  test('is named for the part that it leaves out', async () => {
    const { sharing } = await openYatai();
    await press('Mute Odaiko', 'switch');
    await press('Practice track');

    await press('Make track');

    expect(sharing.shared[0].fileName).toBe('屋台 6_8 (practice for Odaiko).wav');
  });
});
