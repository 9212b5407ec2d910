import { createFakeDevice } from '@test/fakes/device';
import { pass, settled } from '@test/support/headless';
import { decodeWav } from '@test/support/wav';

import { Cancelled } from '../cancellation';
import { range } from '../numbers';
import { withEngine } from './engine';
import { patternScore } from '../rhythm/patterns';

const TWO_SECOND_BAR = patternScore('straight', 120);
const ANOTHER_BAR = patternScore('horse', 120);

async function playing(device = createFakeDevice()) {
  const services = withEngine(device);
  await settled(services.scheduler.play(TWO_SECOND_BAR, 'top'));
  return services;
}

test('a short bar is repeated to about 30 s in one looping player', async () => {
  const { audio, cache } = await playing();

  const [player] = audio.alive();
  expect(player.isLooping).toBe(true);
  expect(decodeWav(cache.bytesAt(player.uri)).durationMs).toBe(30_000);
});

test('twenty quick changes end with one player, on the last choice', async () => {
  const { audio, cache, scheduler } = await playing();

  for (const change of range(20)) {
    scheduler.play(patternScore('click', 101 + change), 'top').catch(() => {});
    await pass(change * 20);
  }
  await pass(1000);

  expect(audio.alive().map(({ uri }) => uri)).toEqual(cache.paths().map(cache.uri));
  expect(audio.alive().map((player) => player.isSounding())).toEqual([true]);
  const { frames } = decodeWav(cache.bytesAt(audio.alive()[0].uri));
  expect(frames % patternScore('click', 120).frames).toBe(0);
});

test('the old score plays on until the new one sounds', async () => {
  const { audio, scheduler } = await playing();

  await settled(scheduler.play(ANOTHER_BAR, 'samePlace'));

  const [before, after] = audio.heard;
  expect(before.endedAt).toBe(after.startedAt);
});

test("a change at the same place makes up for the player's delay", async () => {
  const device = createFakeDevice();
  device.audio.latencyMs = () => 90;
  const { audio, scheduler } = await playing(device);
  await pass(700);

  await settled(scheduler.play(ANOTHER_BAR, 'samePlace'));

  const [before, after] = audio.heard;
  expect(after.fromMs).toBeCloseTo(after.startedAt - before.startedAt);
});

test("the position wraps with the bar, across the file's seam too", async () => {
  const { clock, scheduler } = await playing();

  await pass(61_250);

  expect(scheduler.positionAt(clock.now())).toBeCloseTo(1250);
});

test.each([0, 40, 160, 250])(
  'Stop %i ms after Play leaves no sound, player or file',
  async (ms) => {
    const device = createFakeDevice();
    device.audio.latencyMs = () => 100;
    const { audio, cache, scheduler } = withEngine(device);
    const outcome = scheduler.play(TWO_SECOND_BAR, 'top').catch((error) => error);
    await pass(ms);

    scheduler.stop();
    await pass(1000);

    expect(await outcome).toBeInstanceOf(Cancelled);
    expect([audio.heard, audio.alive(), cache.paths()]).toEqual([[], [], []]);
  },
);

test('a call is reported as an interruption', async () => {
  const { audio, scheduler } = await playing();
  const onInterrupted = jest.fn();
  scheduler.onInterrupted(onInterrupted);
  await pass(500);

  audio.beginCall();
  await pass(1);

  expect(onInterrupted).toHaveBeenCalledTimes(1);
});

test('nothing comes back when a call ends', async () => {
  const { audio } = await playing();
  await pass(500);

  audio.beginCall();
  await pass(3000);
  audio.endCall();
  await pass(1000);

  expect(audio.heard).toHaveLength(1);
});

test.each([
  ['the disk is full', ({ cache }) => (cache.isFull = true)],
  ['a call is under way', ({ audio }) => audio.beginCall()],
  ['the player fails', ({ audio }) => (audio.durationOf = () => 'fails')],
  ['the player never loads', ({ audio }) => (audio.durationOf = () => 'never loads')],
])('a start fails and leaves nothing behind when %s', async (_, breakIt) => {
  const services = withEngine(createFakeDevice());
  breakIt(services);

  const error = await settled(services.scheduler.play(TWO_SECOND_BAR, 'top').catch((e) => e));

  expect(error.constructor).toBe(Error);
  expect([services.audio.alive(), services.cache.paths()]).toEqual([[], []]);
});
