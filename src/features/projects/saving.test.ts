import { screen } from 'expo-router/testing-library';

import { everyWrite, nothing } from '@test/fakes/storage';
import { openApp, wait } from '@test/support/app';
import {
  deviceWith,
  don,
  loopOf,
  recordsOn,
  storedDraft,
  storedProject,
} from '@test/support/stored';
import { button, press, type } from '@test/support/touches';

const OLD = loopOf({ taiko: [don(0)] });
const EDITED = loopOf({ taiko: [don(480)] });
const OTHER = loopOf({ tempo: 60 });

/** The editor, with unsaved changes to the project "Yatai". */
function openEdited() {
  const draft = storedDraft(EDITED, { name: 'Yatai', sourceId: 'Yatai' });
  return openApp(
    '/loop',
    deviceWith(storedProject('Yatai', OLD), storedProject('Miyake', OTHER), draft),
  );
}

const loopsByName = (app) =>
  Object.fromEntries(recordsOn(app, 'projects/').map(({ name, loop }) => [name, loop]));

async function saveThrough(chip, name) {
  await press(chip);
  if (name !== undefined) await type('Name', name);
  await press('Save');
  await wait(300);
}

test('keeping the name saves in place', async () => {
  const app = await openEdited();

  await saveThrough('Save');

  expect(loopsByName(app)).toEqual({ Yatai: EDITED, Miyake: OTHER });
});

test('a new name makes a new project and leaves the old one alone', async () => {
  const app = await openEdited();

  await saveThrough('Save', '　屋台囃子 ');

  expect(loopsByName(app)).toEqual({ Yatai: OLD, Miyake: OTHER, 屋台囃子: EDITED });
});

test("another project's name gets a number, and does not overwrite it", async () => {
  const app = await openEdited();

  await saveThrough('Save', 'Miyake');

  expect(loopsByName(app)).toEqual({ Yatai: OLD, Miyake: OTHER, 'Miyake (2)': EDITED });
});

test('Save as copy makes a new project even with the same name', async () => {
  const app = await openEdited();

  await saveThrough('Save as copy');

  expect(loopsByName(app)).toEqual({ Yatai: OLD, Miyake: OTHER, 'Yatai (2)': EDITED });
});

test.each([
  [' 　', 'Enter a name'],
  ['あ'.repeat(61), 'Use 60 characters or fewer'],
])('the name "%s" is refused', async (name, message) => {
  await openEdited();

  await saveThrough('Save', name);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(button('Save')).toBeDisabled();
});

describe('when the write fails', () => {
  async function failToSave() {
    const app = await openEdited();
    app.storage.refuses = everyWrite;
    await saveThrough('Save', 'Hachijo');
    return app;
  }

  test('the editor goes on saying so after the toast has gone', async () => {
    await failToSave();
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();

    await wait(10_000);

    expect(screen.getByText("Couldn't be kept")).toBeOnTheScreen();
  });

  test('the Draft still counts as unsaved', async () => {
    const app = await failToSave();

    expect(app.state().draft.isEdited).toBe(true);
  });

  test('saving again stores it once, under the same name', async () => {
    const app = await failToSave();
    app.storage.refuses = nothing;

    await saveThrough('Save');

    expect(loopsByName(app)).toEqual({ Yatai: OLD, Miyake: OTHER, Hachijo: EDITED });
  });
});

describe('opening a project over unsaved changes', () => {
  async function tryToOpen(name) {
    const app = await openEdited();
    await press('Projects');
    await press(name);
    return app;
  }

  test('Cancel leaves the Draft as it is', async () => {
    const app = await tryToOpen('Miyake');

    await press('Cancel');

    expect(app.state().draft.loop).toEqual(EDITED);
  });

  test('Discard opens it and stores nothing', async () => {
    const app = await tryToOpen('Miyake');

    await press('Discard');

    expect(app.state().draft.loop).toEqual(OTHER);
    expect(loopsByName(app).Yatai).toEqual(OLD);
  });

  test('Save stores the changes and then opens it', async () => {
    const app = await tryToOpen('Miyake');

    await saveThrough('Save');

    expect(app.state().draft.loop).toEqual(OTHER);
    expect(loopsByName(app).Yatai).toEqual(EDITED);
  });

  test("Save, on opening the Draft's own source, opens what was just saved", async () => {
    const app = await tryToOpen('Yatai');

    await saveThrough('Save');

    expect(app.state().draft.loop).toEqual(EDITED);
  });

  test('a Save that fails leaves the Draft as it is', async () => {
    const app = await tryToOpen('Miyake');
    app.storage.refuses = everyWrite;

    await saveThrough('Save');

    expect(app.state().draft.loop).toEqual(EDITED);
  });

  test('New asks too', async () => {
    await tryToOpen('New');

    expect(button('Discard')).toBeOnTheScreen();
  });
});
