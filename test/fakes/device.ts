import { createFakeAudio } from './audio';
import { createFakeFiles } from './files';
import { sleep } from './latency';
import { createFakeStorage } from './storage';
import { createFakeSystem } from './system';
import { bundledSounds } from '../../scripts/bundled-sounds';
import { decodeWav } from '../support/wav';

const FRAME_MS = 16;

export function createFakeDevice({ stored = {}, languages = ['en'], seed = 1 } = {}) {
  const cache = createFakeFiles('file:///cache');
  const soundBytes = new Map();

  function durationOf(uri) {
    const bytes = soundBytes.get(uri) ?? cache.bytesAt(uri);
    return bytes ? decodeWav(bytes).durationMs : 'fails';
  }

  const sharing = {
    shared: [],
    async shareWav(uri, fileName) {
      sharing.shared.push({ uri, fileName, ...decodeWav(cache.bytesAt(uri)) });
    },
  };

  return {
    audio: createFakeAudio(durationOf, seed),
    cache,
    clock: { now: () => Date.now(), nextFrame: () => sleep(FRAME_MS) },
    sharing,
    sounds: {
      bytes: bundledSounds.bytes,
      async uri(name) {
        soundBytes.set(`asset:${name}`, await bundledSounds.bytes(name));
        return `asset:${name}`;
      },
    },
    storage: createFakeStorage(stored, seed),
    system: createFakeSystem(languages),
  };
}

/** Makes time pass as the mixer works, as it does on a phone, so that the mixer has to yield. */
export function slowDown({ clock }) {
  let workedMs = 0;
  clock.now = () => Date.now() + (workedMs += 1);
}
