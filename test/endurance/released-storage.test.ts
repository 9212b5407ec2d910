// Every later release has to pass these with the fixture unchanged.
import { pass } from '../support/headless';
import { launchAndRead, RELEASE_1, usedDevice } from '../support/release';

const stored = (key) => RELEASE_1[key].data;

test('everything that 1.0.0 stored opens whole', async () => {
  const app = await launchAndRead(usedDevice());

  expect(app.state()).toMatchObject({
    notice: null,
    settings: stored('settings'),
    draft: stored('draft'),
    projects: { items: [stored('projects/project-1'), stored('projects/project-2')] },
    songs: { items: [stored('songs/song-1')] },
    videos: { items: [stored('videos/video-1')] },
  });
});

test('the audio that 1.0.0 imported is still where its record says', async () => {
  const app = await launchAndRead(usedDevice());
  await pass(5000);

  expect(app.documents.exists(app.state().songs.items[0].localUri)).toBe(true);
});
