import { emptyLoop, trackOf } from '@/features/loop/model';
import { settingsSlice } from '@/features/settings/slice';
import { encodeRecord } from '@/lib/storage/record-format';

import { createFakeDevice } from '../fakes/device';

export const don = (tick, velocity = 1) => ({ tick, zone: 'don', velocity });
export const ka = (tick) => ({ tick, zone: 'ka', velocity: 1 });

/** Two bars at 120 BPM unless told otherwise, so a beat is 500 ms. */
export function loopOf({ taiko = [], odaiko = [], shime = [], ...settings } = {}) {
  const tracks = { taiko: trackOf(taiko), odaiko: trackOf(odaiko), shime: trackOf(shime) };
  return { ...emptyLoop(120), ...settings, tracks };
}

export const storedSettings = (changes) => ({
  settings: encodeRecord({ ...settingsSlice.getInitialState(), ...changes }),
});

export const storedDraft = (loop, link = {}) => ({
  draft: encodeRecord({ name: null, sourceId: null, isEdited: true, ...link, loop }),
});

/** Its id is its name. */
export function storedProject(name, loop = loopOf(), updatedAt = '2027-01-01T12:00:00.000Z') {
  const project = { id: name, name, createdAt: updatedAt, updatedAt, loop };
  return { [`projects/${name}`]: encodeRecord(project) };
}

/** A device on which the app has run before, has no examples left, and has stored these records. */
export function deviceWith(...records) {
  return createFakeDevice({
    stored: Object.assign({ 'examples-added': encodeRecord(true) }, ...records),
  });
}

/** The data of the records on the disk whose keys start with this. */
export function recordsOn({ storage }, prefix) {
  return Object.entries(storage.entries)
    .filter(([key]) => key.startsWith(prefix))
    .map(([, text]) => JSON.parse(text).data);
}
