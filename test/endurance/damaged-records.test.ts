import { saveDraft } from '@/features/projects/actions';
import { settingsChanged } from '@/features/settings/slice';

import { afterKill } from '../fakes/device';
import { pass, settled } from '../support/headless';
import { launchAndRead, RELEASE_1, usedDevice } from '../support/release';

const DAMAGED = '{"version":1,"data":{"id":"cut sho';
const KEYS = Object.keys(RELEASE_1);

function launchWithDamaged(key) {
  const device = usedDevice();
  device.storage.entries[key] = DAMAGED;
  return launchAndRead(device);
}

describe.each(KEYS)('with %s damaged', (key) => {
  test('the others open', async () => {
    const { settings, draft, projects, songs, videos } = (await launchWithDamaged(key)).state();

    const others = KEYS.filter((other) => other !== key && other !== 'examples-added');
    const expected = others.map((other) =>
      other === 'draft' ? RELEASE_1.draft.data.loop : RELEASE_1[other].data,
    );
    expect([settings, draft.loop, ...projects.items, ...songs.items, ...videos.items]).toEqual(
      expect.arrayContaining(expected),
    );
  });

  test('saving still works', async () => {
    const app = await launchWithDamaged(key);

    await settled(app.dispatch(saveDraft('Afterwards')));

    const reopened = await launchAndRead(afterKill(app));
    expect(reopened.state().projects.items[0].name).toBe('Afterwards');
  });

  test('nothing is destroyed, through more saving and another launch', async () => {
    const app = await launchWithDamaged(key);
    app.dispatch(settingsChanged({ tempo: 77 }));
    app.dispatch(saveDraft('Afterwards'));
    await pass(2000);

    const { documents, storage } = await launchAndRead(afterKill(app));

    expect(Object.values(storage.entries)).toContain(DAMAGED);
    expect(documents.paths()).toEqual(['songs/song-1.mp3']);
  });
});

test('a damaged project is reported', async () => {
  const app = await launchWithDamaged('projects/project-2');

  expect(app.state().notice).toEqual({ message: 'unreadable' });
});

test('a damaged marker does not bring deleted examples back', async () => {
  const app = await launchWithDamaged('examples-added');

  expect(app.state().projects.items).toHaveLength(2);
});
