import { createFakeDevice } from '@test/fakes/device';
import { pass } from '@test/support/headless';

import { seededRandom } from '../../../scripts/seeded-random';
import { range } from '../numbers';
import { createDrumKit } from './drum-kit';

async function loadedKit(drum = 'odaiko') {
  const device = createFakeDevice();
  const kit = createDrumKit(device);
  await kit.load(drum);
  await pass(200);
  return { kit, audio: device.audio };
}

/** Twenty hits a second. One touch in five has two fingers, and one in ten has three. */
async function roll(kit, seconds, kaShare) {
  const random = seededRandom(7);
  let hits = 0;
  while (hits < 20 * seconds) {
    const chance = random();
    const fingers = chance < 0.1 ? 3 : chance < 0.3 ? 2 : 1;
    kit.strike(range(fingers).map(() => (random() < kaShare ? 'ka' : 'don')));
    hits += fingers;
    await pass(50 * fingers);
  }
  return hits;
}

describe.each([
  ['on head and rim', 0.3],
  ['on the head alone', 0],
  ['on the rim alone', 1],
])('a three-minute roll %s', (_, kaShare) => {
  test('sounds every hit, on the players that it began with', async () => {
    const { kit, audio } = await loadedKit();
    const playersBefore = audio.created.length;

    const hits = await roll(kit, 180, kaShare);
    await pass(500);

    const audible = audio.heard.filter(
      (sound) => (sound.endedAt ?? Infinity) - sound.startedAt >= 30,
    );
    expect(audible.length).toBe(hits);
    expect(audio.created.length).toBe(playersBefore);
  });
});

test('listeners hear of a hit only after every finger has sounded', async () => {
  const { kit, audio } = await loadedKit();
  const playsSeen = [];
  kit.onStrike(() => playsSeen.push(audio.playCalls.length));

  kit.strike(['don', 'ka']);

  expect(playsSeen).toEqual([2, 2]);
});

test('an unhurried stroke rings to its end', async () => {
  const { kit, audio } = await loadedKit();

  for (let strokes = 0; strokes < 12; strokes++) {
    kit.strike(['don']);
    await pass(500);
  }
  await pass(2000);

  expect(audio.heard.map(({ startedAt, endedAt }) => endedAt - startedAt)).toEqual(
    Array(12).fill(1500),
  );
});

test('rewinding a finished player does not sound it again', async () => {
  const { kit, audio } = await loadedKit();

  kit.strike(['ka']);
  await pass(5000);

  expect(audio.heard).toHaveLength(1);
});

test('changing drum in mid-ring does not sound the new drum', async () => {
  const { kit, audio } = await loadedKit();
  kit.strike(['don']);
  await pass(300);

  await kit.load('shime');
  await pass(1000);

  expect(audio.heard.map(({ uri }) => uri)).toEqual(['asset:odaiko-don']);
});

test('a stroke that a call cut short does not come back after it', async () => {
  const { kit, audio } = await loadedKit();
  kit.strike(['don']);
  await pass(300);

  audio.beginCall();
  await pass(5000);
  audio.endCall();
  await pass(1000);

  expect(audio.heard).toHaveLength(1);
});

test('the next hit sounds after one has failed', async () => {
  const { kit, audio } = await loadedKit();
  audio.beginCall();
  kit.strike(['don', 'don']);
  audio.endCall();

  kit.strike(['ka']);
  await pass(500);

  expect(audio.heard.map(({ uri }) => uri)).toEqual(['asset:odaiko-ka']);
});

test('a soft audition leaves later hits at full volume', async () => {
  const { kit, audio } = await loadedKit();

  kit.audition('ka', 0.4);
  await pass(1000);
  kit.strike(['ka']);
  await pass(200);

  expect(audio.heard.map(({ volume }) => volume)).toEqual([0.4, 1]);
});
