import * as fc from 'fast-check';

import { RING_FRAMES, SOUND_NAMES } from '@/constants/drums';
import { createFakeDevice, slowDown } from '@test/fakes/device';
import { pass, settled } from '@test/support/headless';
import { mixerWith, NEVER_ABORTED, soundsOf, spikesIn } from '@test/support/mixing';
import { decodeWav, largestDifference, peakOf } from '@test/support/wav';

import { createMixer } from '.';
import { Cancelled } from '../../cancellation';
import { patternScore } from '../../rhythm/patterns';

const FRAMES = 44_100;
const MINUS_ONE_DB = 29_203;

const lane = (...frames) => ({
  strokes: frames.map((frame) => ({ sound: 'taiko-don', frame, gain: 1 })),
  muted: false,
});
const loopOf = (...lanes) => ({ frames: FRAMES, lanes, loops: true });
const once = (score) => ({ score, times: 1 });

const anyLane = fc.record({
  muted: fc.boolean(),
  strokes: fc.array(
    fc.record({
      sound: fc.constantFrom(...SOUND_NAMES),
      frame: fc.nat(FRAMES - 1),
      gain: fc.nat(100).map((percent) => percent / 100),
    }),
  ),
});
const anyLoop = fc.array(anyLane, { maxLength: 4 }).map((lanes) => loopOf(...lanes));

test("a loop's tail carries over to its start", async () => {
  const wav = await mixerWith(soundsOf([300, 200, 100])).played(loopOf(lane(FRAMES - 1)));

  expect(spikesIn(wav.channel())).toEqual([
    [0, 200],
    [1, 100],
    [FRAMES - 1, 300],
  ]);
});

test('a score that plays once starts from silence', async () => {
  const score = { ...loopOf(lane(FRAMES - 1)), loops: false };

  const wav = await mixerWith(soundsOf([300, 200, 100])).played(score);

  expect(spikesIn(wav.channel())).toEqual([[FRAMES - 1, 300]]);
});

test('a lane that is muted after it was played is left out', async () => {
  const { played } = mixerWith(soundsOf([500]));
  await played(loopOf(lane(10), lane(20)));

  const wav = await played(loopOf({ ...lane(10), muted: true }, lane(20)));

  expect(spikesIn(wav.channel())).toEqual([[20, 500]]);
});

test('a lane that is edited after it was played is rendered again', async () => {
  const { played } = mixerWith(soundsOf([500]));
  await played(loopOf(lane(10), lane(20)));

  const wav = await played(loopOf(lane(15), lane(20)));

  expect(spikesIn(wav.channel())).toEqual([
    [15, 500],
    [20, 500],
  ]);
});

test('a loud mix is scaled down to a peak of −1 dBFS', async () => {
  const wav = await mixerWith(soundsOf([-30_000])).played(loopOf(lane(0), lane(0), lane(0)));

  expect(peakOf(wav.channel())).toBe(MINUS_ONE_DB);
});

test('no export ever clips', () =>
  fc.assert(
    fc.asyncProperty(anyLoop, async (score) => {
      const wav = await mixerWith().exported(once(score));
      expect(peakOf(wav.channel())).toBeLessThanOrEqual(MINUS_ONE_DB);
    }),
    { numRuns: 25 },
  ));

test('both channels of an export are exactly what playback sounds', () =>
  fc.assert(
    fc.asyncProperty(anyLoop, async (score) => {
      const { played, exported } = mixerWith();
      const heard = (await played(score)).channel();
      const file = await exported(once(score));
      expect(largestDifference(file.channel(0), heard)).toBe(0);
      expect(largestDifference(file.channel(1), heard)).toBe(0);
    }),
    { numRuns: 25 },
  ));

describe('on a slow device', () => {
  function startExport(signal, onProgress = () => {}) {
    const device = createFakeDevice();
    slowDown(device);
    const passages = [{ score: patternScore('horse', 60), times: 4 }];
    const done = createMixer(device).writeForExport(passages, 'out.wav', signal, onProgress);
    return { done, cache: device.cache };
  }

  test('progress rises steadily to the end', async () => {
    const shares = [];

    await settled(startExport(NEVER_ABORTED, (share) => shares.push(share)).done);

    const rises = [...shares, 1].map((share, index) => share - (shares[index - 1] ?? 0));
    expect(Math.min(...rises)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...rises)).toBeLessThan(0.1);
  });

  test('cancelling in mid-write leaves no file', async () => {
    const request = new AbortController();
    const { done, cache } = startExport(request.signal);
    while (cache.paths().length === 0) await pass(16);

    request.abort();

    await expect(settled(done)).rejects.toBeInstanceOf(Cancelled);
    expect(cache.paths()).toEqual([]);
  });
});

test.each(SOUND_NAMES)('%s is a file that the mixer can use', async (name) => {
  const wav = decodeWav(await createFakeDevice().sounds.bytes(name));

  expect(wav).toMatchObject({ channels: 1, sampleRate: 44_100, bitsPerSample: 16 });
  expect(wav.frames).toBeLessThanOrEqual(RING_FRAMES);
});
