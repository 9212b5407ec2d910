import type { Guard } from '../guards';

/** Raising it takes a migration here, so that every older record still opens. */
const FORMAT_VERSION = 1;

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Throws if the record is damaged or comes from a newer version of the app. */
export function decodeRecord<Data>(text: string, isValid: Guard<Data>): Data {
  const { version, data } = JSON.parse(text);
  if (version !== FORMAT_VERSION || !isValid(data)) throw new Error('Unreadable record');
  return data;
}
