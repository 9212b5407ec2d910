import { settingsSlice } from '@/features/settings/slice';
import { encodeRecord } from '@/lib/storage/record-format';

import { createFakeDevice } from '../fakes/device';

export const storedSettings = (changes) => ({
  settings: encodeRecord({ ...settingsSlice.getInitialState(), ...changes }),
});

/** A device on which the app has already stored these records. */
export const deviceWith = (...records) =>
  createFakeDevice({ stored: Object.assign({}, ...records) });
