import { readSongs } from '@/features/backing/library';
import { projects } from '@/features/projects/collection';
import { videos } from '@/features/video/collection';

import { fixture } from './fixtures';
import { launchHeadless, settled } from './headless';
import { createFakeDevice } from '../fakes/device';
import RELEASE_1 from '../fixtures/stored-by-1.0.0.json';

export { RELEASE_1 };

/** A device that holds everything that release 1.0.0 stores. */
export function usedDevice() {
  const entries = Object.entries(RELEASE_1).map(([key, record]) => [key, JSON.stringify(record)]);
  const device = createFakeDevice({ stored: Object.fromEntries(entries) });
  device.documents.contents.set('songs/song-1.mp3', fixture('mp3-vbr.mp3').bytes);
  return device;
}

/** Launches, and reads every list as its screen would. */
export async function launchAndRead(device) {
  const app = await launchHeadless(device);
  await settled(Promise.all([projects.read(), videos.read(), readSongs()].map(app.dispatch)));
  return app;
}
