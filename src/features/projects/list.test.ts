import { screen } from 'expo-router/testing-library';

import { createFakeDevice } from '@test/fakes/device';
import { nothing } from '@test/fakes/storage';
import { openApp, reopenApp } from '@test/support/app';
import {
  deviceWith,
  don,
  loopOf,
  recordsOn,
  storedDraft,
  storedProject,
  storedSettings,
} from '@test/support/stored';
import { press, type } from '@test/support/touches';

const LOOP = loopOf({ taiko: [don(0)] });

/** The list, while the Draft is an unchanged copy of "Yatai". */
async function openList(...otherRecords) {
  const draft = storedDraft(LOOP, { name: 'Yatai', sourceId: 'Yatai', isEdited: false });
  const app = await openApp(
    '/loop',
    deviceWith(storedProject('Yatai', LOOP), draft, ...otherRecords),
  );
  await press('Projects');
  return app;
}

const rows = () =>
  screen
    .getAllByRole('button', { name: /^More actions/ })
    .map((more) => more.props['aria-label'].replace('More actions for ', ''));

async function chooseAction(row, action) {
  await press(`More actions for ${row}`);
  await press(action);
}

async function rename(row, name) {
  await chooseAction(row, 'Rename');
  await type('Name', name);
  await press('Save');
}

async function deleteRow(row) {
  await chooseAction(row, 'Delete');
  await press('Delete');
}

test('the Draft comes first, then the latest edit', async () => {
  await openList(
    storedProject('Old', LOOP, '2020-01-01T00:00:00Z'),
    storedProject('New', LOOP, '2027-01-04T00:00:00Z'),
  );

  expect(rows()).toEqual(['Draft', 'New', 'Yatai', 'Old']);
});

test('New starts two empty bars at the practice tempo', async () => {
  const app = await openList(storedSettings({ tempo: 72 }));

  await press('New');

  expect(app.state().draft.loop).toEqual(loopOf({ tempo: 72 }));
});

test('Duplicate adds a numbered copy', async () => {
  await openList();

  await chooseAction('Yatai', 'Duplicate');

  expect(rows().sort()).toEqual(['Draft', 'Yatai', 'Yatai (2)']);
});

test('Delete does nothing until it is confirmed', async () => {
  await openList();

  await chooseAction('Yatai', 'Delete');
  await press('Cancel');

  expect(rows()).toEqual(['Draft', 'Yatai']);
});

test("deleting the Draft's source leaves the Draft as unsaved work", async () => {
  const app = await openList();

  await deleteRow('Yatai');

  expect(rows()).toEqual(['Draft']);
  expect(app.state().draft).toMatchObject({ sourceId: null, isEdited: true, loop: LOOP });
});

test("renaming the Draft's source renames the Draft", async () => {
  await openList();

  await rename('Yatai', 'Chichibu');

  expect(screen.getByText('From Chichibu')).toBeOnTheScreen();
});

test('a name that looks like a template stays text', async () => {
  await openList();

  await rename('Yatai', '{{name}} $t(common.save) <b>');

  expect(screen.getByText('From {{name}} $t(common.save) <b>')).toBeOnTheScreen();
});

test("Rename on the Draft's row saves it under that name", async () => {
  await openList();

  await rename('Draft', 'Chichibu');

  expect(rows().sort()).toEqual(['Chichibu', 'Draft', 'Yatai']);
});

test("Delete on the Draft's row empties it and leaves its source", async () => {
  const app = await openList();

  await deleteRow('Draft');

  expect(app.state().draft.loop.tracks.taiko.hits).toEqual([]);
  expect(recordsOn(app, 'projects/')[0].loop).toEqual(LOOP);
});

test('a list that could not be read can be tried again', async () => {
  const device = deviceWith(storedProject('Yatai'));
  device.storage.refuses = (operation) => operation === 'list';
  await openApp('/projects', device);
  device.storage.refuses = nothing;

  await press('Try again');

  expect(rows()).toEqual(['Draft', 'Yatai']);
});

test('no project is read at launch', async () => {
  const { storage } = await openApp('/loop', deviceWith(storedProject('Yatai')));

  expect(storage.calls.filter(({ key }) => key === 'projects/Yatai')).toEqual([]);
});

describe('the examples', () => {
  test("are named in the first launch's language", async () => {
    const app = await openApp('/', createFakeDevice({ languages: ['ja'] }));

    await reopenApp(app, '/projects');

    expect(rows()).toEqual(['Draft', '宵の提灯', '峠の早駆け']);
  });

  test('stay deleted once deleted', async () => {
    const app = await openApp('/projects');
    await deleteRow('Evening Lanterns');
    await deleteRow('Mountain Gallop');

    await reopenApp(app, '/projects');

    expect(rows()).toEqual(['Draft']);
  });
});
