import * as fc from 'fast-check';

import { createFakeStorage, everyWrite, nothing } from '@test/fakes/storage';
import { settled } from '@test/support/headless';

import { isText } from '../guards';
import { encodeRecord } from './record-format';
import { createRecords } from './records';

function recordsOn(entries) {
  const storage = createFakeStorage(entries);
  const records = createRecords(storage);
  const problems = [];
  records.onUnreadable(() => problems.push('unreadable'));
  records.onWritesTried(({ haveFailed }) => haveFailed && problems.push('writeFailed'));
  return { storage, records, problems };
}

test('a record carries its format version', async () => {
  const { storage, records } = recordsOn();

  await settled(records.write('a', 'don'));

  expect(JSON.parse(storage.entries.a)).toEqual({ version: 1, data: 'don' });
});

test('of several quick writes, the last is the one stored', async () => {
  const { storage, records } = recordsOn();

  await settled(Promise.all(['don', 'ka', 'su'].map((word) => records.write('a', word))));

  expect(storage.entries).toEqual({ a: encodeRecord('su') });
});

test('a failed write is reported', async () => {
  const { storage, records, problems } = recordsOn();
  storage.refuses = everyWrite;

  expect(await settled(records.write('a', 'don'))).toBe(false);
  expect(problems).toEqual(['writeFailed']);
});

test('a failed write is stored along with the next', async () => {
  const { storage, records } = recordsOn();
  storage.refuses = everyWrite;
  await settled(records.write('a', 'don'));
  storage.refuses = nothing;

  await settled(records.write('b', 'ka'));

  expect(storage.entries).toEqual({ a: encodeRecord('don'), b: encodeRecord('ka') });
});

test.each([
  ['cut short', '{"version":1,"da'],
  ['of the wrong shape', '{"version":1,"data":7}'],
  ['from a newer version', '{"version":2,"data":"don"}'],
])('a record that is %s is reported and set aside', async (_, text) => {
  const { storage, records, problems } = recordsOn({ a: text });

  expect(await settled(records.read('a', isText))).toBeNull();

  expect(problems).toEqual(['unreadable']);
  expect(Object.entries(storage.entries)).toEqual([
    [expect.stringMatching(/^set-aside\/a\//), text],
  ]);
});

test('no text in storage is destroyed by reading it and writing over it', () =>
  fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async (text) => {
      const { storage, records } = recordsOn({ a: text });
      await settled(records.read('a', isText));
      await settled(records.write('a', 'new'));
      expect(Object.values(storage.entries)).toContain(text);
    }),
    { numRuns: 30 },
  ));

test('an unreadable record is not overwritten until it has been set aside', async () => {
  const { storage, records } = recordsOn({ a: 'damaged' });
  storage.refuses = (_, key) => key.startsWith('set-aside/');
  await settled(records.read('a', isText));

  await settled(records.write('a', 'new'));

  expect(storage.entries).toEqual({ a: 'damaged' });
});

test('a record that the storage failed to read stays where it is', async () => {
  const { storage, records } = recordsOn({ a: encodeRecord('don') });
  storage.refuses = () => storage.calls.length === 1;
  await settled(records.read('a', isText));

  expect(await settled(records.read('a', isText))).toBe('don');
});
