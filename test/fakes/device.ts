import { createFakeAudio } from './audio';
import { createFakeFiles } from './files';
import { sleep } from './latency';
import { createFakeNetwork } from './network';
import { createFakePicker } from './picker';
import { createFakeStorage } from './storage';
import { createFakeSystem } from './system';
import { createFakeVideo } from './video';
import { bundledSounds } from '../../scripts/bundled-sounds';
import { decodeWav } from '../support/wav';

const FRAME_MS = 16;

/** How long the fake player takes any imported file to be. */
export const SONG_MS = 120_000;

export function createFakeDevice({ stored = {}, languages = ['en'], seed = 1 } = {}) {
  const cache = createFakeFiles('file:///cache');
  const picker = createFakePicker();
  const documents = createFakeFiles('file:///documents', picker.temporaryCopies);
  const video = createFakeVideo();
  const soundBytes = new Map();

  function durationOf(uri) {
    if (documents.bytesAt(uri)) return SONG_MS;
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
    documents,
    network: createFakeNetwork(),
    picker,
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
    video,
    VideoPlayer: video.Player,
  };
}

/** The same device after the app was killed: all that is left is what had reached the disk. */
export function afterKill({ cache, documents, storage }) {
  jest.clearAllTimers();
  const device = createFakeDevice({ stored: storage.entries });
  cache.contents.forEach((bytes, path) => device.cache.contents.set(path, bytes));
  documents.contents.forEach((bytes, path) => device.documents.contents.set(path, bytes));
  return device;
}

/** Makes time pass as the mixer works, as it does on a phone, so that the mixer has to yield. */
export function slowDown({ clock }, msPerStep = 1) {
  let workedMs = 0;
  clock.now = () => Date.now() + (workedMs += msPerStep);
}
