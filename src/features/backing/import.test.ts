import { screen } from 'expo-router/testing-library';

import { afterKill } from '@test/fakes/device';
import { openApp, reopenApp, wait } from '@test/support/app';
import { fixture } from '@test/support/fixtures';
import { elapsed, importFile } from '@test/support/play-along';
import { recordsOn } from '@test/support/stored';
import { button, CENTRE, press, strike } from '@test/support/touches';

const MP3 = fixture('mp3-vbr.mp3');
const UNPLAYABLE = "This file can't be played";

function refusePlayer() {
  throw new Error('No audio track is left');
}

test('a copy is stored under its id and its real format', async () => {
  const app = await openApp('/backing');

  await importFile(app, fixture('really-m4a.mp3', '100% [take #2].mp3'));

  const [{ id, localUri }] = recordsOn(app, 'songs/');
  expect(localUri).toBe(`songs/${id}.m4a`);
  expect(app.documents.paths()).toEqual([localUri]);
});

test.each([
  ['bon%20odori.mp3', 'bon%20odori'],
  ['ondo.v1.2.wav.MP3', 'ondo.v1.2.wav'],
  ['盆おどり.mp3'.normalize('NFD'), '盆おどり'],
  ['No. 5', 'No. 5'],
])('%s is listed as %s', async (name, title) => {
  const app = await openApp('/backing');

  await importFile(app, { ...MP3, name });

  expect(button(title)).toBeOnTheScreen();
});

test('a file whose size the picker does not know is imported', async () => {
  const app = await openApp('/backing');

  await importFile(app, { ...MP3, size: null });

  expect(screen.getByText('MP3 · 2:00')).toBeOnTheScreen();
});

test.each([
  ['has no sound track', UNPLAYABLE, fixture('video-only-named.m4a'), () => {}],
  ['fails to load', UNPLAYABLE, MP3, ({ audio }) => (audio.durationOf = () => 'fails')],
  ['loads with no duration', UNPLAYABLE, MP3, ({ audio }) => (audio.durationOf = () => 0)],
  ['gets no player', UNPLAYABLE, MP3, ({ audio }) => (audio.createPlayer = refusePlayer)],
  ['is over 2 GB', /over 2 GB/, { ...MP3, size: 2 ** 31 + 1 }, () => {}],
  ['will not fit', /not enough free space/, MP3, ({ documents }) => (documents.isFull = true)],
  [
    'fills the disk',
    /not enough free space/,
    { ...MP3, size: null },
    ({ documents }) => (documents.isFull = true),
  ],
])('a file that %s is refused, and leaves no copy', async (_, message, choice, arrange) => {
  const app = await openApp('/backing');
  arrange(app);

  await importFile(app, choice);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect([...app.documents.paths(), ...app.picker.temporaryCopies.keys()]).toEqual([]);
});

test('a file that never loads is refused after ten seconds', async () => {
  const app = await openApp('/backing');
  app.audio.durationOf = () => 'never loads';

  await importFile(app);
  await wait(10_000);

  expect(screen.getByText(UNPLAYABLE)).toBeOnTheScreen();
});

test('cancelling the picker shows nothing', async () => {
  const app = await openApp('/backing');

  await importFile(app, null);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('the drum stays live while an import shows that it is working', async () => {
  const { audio, picker } = await openApp('/backing');
  picker.choice = MP3;
  await press('Import');

  strike(CENTRE);

  expect(screen.getByText('Importing…')).toBeOnTheScreen();
  expect(audio.playCalls).toEqual(['asset:taiko-don']);
});

test('a song still plays after the document directory has moved', async () => {
  const app = await openApp('/backing');
  await importFile(app);
  screen.unmount();
  const device = afterKill(app);
  device.documents.root = 'file:///elsewhere';
  await openApp('/backing', device);

  await press('Play');
  await wait(1500);

  expect(elapsed()).toHaveTextContent('0:01');
});

test('deleting a song removes its record and its copy', async () => {
  const app = await openApp('/backing');
  await importFile(app);

  await press('Delete Tanko Bushi');
  await press('Delete');

  expect([recordsOn(app, 'songs/'), app.documents.paths()]).toEqual([[], []]);
});

describe('a row whose file has gone', () => {
  beforeEach(async () => {
    const app = await openApp('/backing');
    await importFile(app);
    app.documents.contents.clear();
    await reopenApp(app, '/backing');
  });

  test('says so', () => {
    expect(screen.getByText('File missing')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await press('Delete Tanko Bushi');
    await press('Delete');

    expect(screen.getByText('Import an audio file to practise along')).toBeOnTheScreen();
  });
});
