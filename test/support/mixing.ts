import { createMixer } from '@/lib/audio/mixer';
import { wavHeader } from '@/lib/audio/wav';

import { decodeWav } from './wav';
import { createFakeDevice } from '../fakes/device';

export const NEVER_ABORTED = new AbortController().signal;

/** Every sound is these samples, so that a test can see just where each stroke landed. */
export function soundsOf(samples) {
  const pcm = new Uint8Array(Int16Array.from(samples).buffer);
  return { bytes: async () => Buffer.concat([wavHeader(samples.length, 1), pcm]) };
}

export const IMPULSE = 10_000;

/** The samples that are not silent, as [frame, value]. */
export const spikesIn = (samples) =>
  samples.reduce((spikes, value, frame) => (value ? [...spikes, [frame, value]] : spikes), []);

export function mixerWith(sounds) {
  const device = createFakeDevice();
  const mixer = createMixer({ ...device, sounds: sounds ?? device.sounds });
  const read = () => decodeWav(device.cache.contents.get('out.wav'));
  return {
    async played(score) {
      await mixer.writeForPlayback({ score, times: 1 }, 'out.wav', NEVER_ABORTED);
      return read();
    },
    async exported(...passages) {
      await mixer.writeForExport(passages, 'out.wav', NEVER_ABORTED, () => {});
      return read();
    },
  };
}
