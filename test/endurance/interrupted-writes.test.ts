import { deleteSong, importSong } from '@/features/backing/library';
import { loopEdited } from '@/features/loop/draft-slice';
import { renameProject, saveDraft } from '@/features/projects/actions';
import { projects } from '@/features/projects/collection';

import { afterKill } from '../fakes/device';
import { fixture } from '../support/fixtures';
import { pass } from '../support/headless';
import { launchAndRead, usedDevice } from '../support/release';

/** Long enough for any operation and the autosave that follows it. */
const OPERATION_MS = 1200;

const OPERATIONS = {
  'a save in place': ({ draft }) => saveDraft(draft.name),
  'a save under a new name': () => saveDraft('New'),
  'a rename': (state) => renameProject(state.projects.items[0], 'Renamed'),
  'a delete': (state) => projects.remove(state.projects.items[0].id),
  'an import': () => importSong(),
  "a song's delete": ({ songs }) => deleteSong(songs.items[0]),
  'an autosave': () => loopEdited({ tempo: 77 }),
};

/** What a user would miss, in parts that each have to be whole. */
function workIn({ state, documents }) {
  const { draft, songs } = state();
  return {
    projects: state().projects.items,
    draft: draft.loop,
    songs: { listed: songs.items, files: new Set(documents.paths()) },
  };
}

async function begin(operation, arrange = () => {}) {
  const app = await launchAndRead(usedDevice());
  const before = workIn(app);
  app.picker.choice = fixture('m4a-dash.m4a');
  arrange(app);
  app.dispatch(operation(app.state()));
  return { app, before };
}

const writesOf = ({ storage }) => storage.calls.filter(({ operation }) => operation === 'write');

/** The disk as each write of the operation left it. No two writes share a millisecond. */
async function disksDuring(app) {
  const disks = new Map();
  for (let elapsedMs = 0; elapsedMs < OPERATION_MS; elapsedMs++) {
    const disk = {
      cache: app.cache,
      storage: { entries: { ...app.storage.entries } },
      documents: { contents: new Map(app.documents.contents) },
    };
    disks.set(`${writesOf(app).length} ${app.documents.paths()}`, disk);
    await pass(1);
  }
  return [...disks.values()];
}

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  test('killed at any write leaves everything whole, in its old state or its new', async () => {
    const { app, before } = await begin(operation);
    const disks = await disksDuring(app);
    const after = workIn(app);
    expect(after).not.toEqual(before);

    for (const disk of disks) {
      const found = workIn(await launchAndRead(afterKill(disk)));
      for (const part of Object.keys(found)) {
        expect([before[part], after[part]]).toContainEqual(found[part]);
      }
    }
  });

  async function withEachWriteFailing(check) {
    const rehearsal = await begin(operation);
    await pass(OPERATION_MS);
    expect(writesOf(rehearsal.app)).not.toHaveLength(0);

    for (const failing of writesOf(rehearsal.app).keys()) {
      const { app } = await begin(operation, (launched) => {
        launched.storage.refuses = (kind) =>
          kind === 'write' && writesOf(launched).length === failing + 1;
      });
      await pass(OPERATION_MS);
      await check(app);
    }
  }

  test('shows an error when any write fails', () =>
    withEachWriteFailing((app) => expect(app.state().notice).toEqual({ message: 'writeFailed' })));

  test('keeps everything with the next save after any write has failed', () =>
    withEachWriteFailing(async (app) => {
      app.dispatch(saveDraft('Next'));
      await pass(100);
      const work = workIn(app);
      expect(workIn(await launchAndRead(afterKill(app)))).toEqual(work);
    }));
});
