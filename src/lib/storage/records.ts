import type { KeyValueStorage } from '@/services/storage';
import type { Subscribe } from '@/services/subscription';

import { createEmitter } from '../emitter';
import type { Guard } from '../guards';
import { createQueue } from '../queue';
import { decodeRecord, encodeRecord } from './record-format';

const SET_ASIDE_PREFIX = 'set-aside/';

/** How far the reading of a list has got. */
export type Reading = 'pending' | 'done' | 'failed';

/** Versioned records. Nothing here rejects: a problem goes to the listeners. */
export type Records = {
  /** Null if the record is missing or unreadable. An unreadable one is set aside, never lost. */
  read<Data>(key: string, isValid: Guard<Data>): Promise<Data | null>;
  /** The readable records whose keys have this prefix, or null if they cannot be listed. */
  readAll<Data>(prefix: string, isValid: Guard<Data>): Promise<Data[] | null>;
  /** Resolves to whether it was stored. A failed change is tried again with every later one. */
  write(key: string, data: unknown): Promise<boolean>;
  remove(key: string): Promise<boolean>;
  /** Tries the failed changes again. */
  flush(): Promise<void>;
  onUnreadable: Subscribe;
  onWritesTried: Subscribe<{ haveFailed: boolean }>;
};

export function createRecords(storage: KeyValueStorage): Records {
  const unreadables = createEmitter();
  const writes = createEmitter<{ haveFailed: boolean }>();
  const enqueue = createQueue();
  /** Changes that are not stored yet. Null stands for a removal. */
  const unsaved = new Map<string, string | null>();
  /** Keys that hold something unreadable, and so may not be overwritten yet. */
  const toSetAside = new Set<string>();

  async function setAside(key: string): Promise<void> {
    if (!toSetAside.has(key)) return;
    const text = await storage.get(key);
    if (text !== null) {
      await storage.set(`${SET_ASIDE_PREFIX}${key}/${new Date().toISOString()}`, text);
      await storage.remove(key);
    }
    toSetAside.delete(key);
  }

  async function read<Data>(key: string, isValid: Guard<Data>): Promise<Data | null> {
    let text: string | null = null;
    try {
      text = await storage.get(key);
      return text === null ? null : decodeRecord(text, isValid);
    } catch {
      toSetAside.add(key);
      unreadables.emit();
      // Where the storage itself failed, the record may be sound: it stays
      // until a write needs its key.
      if (text !== null) await enqueue(() => setAside(key)).catch(() => undefined);
      return null;
    }
  }

  async function storeUnsaved(): Promise<void> {
    let haveFailed = false;
    for (const [key, text] of [...unsaved]) {
      try {
        await setAside(key);
        await (text === null ? storage.remove(key) : storage.set(key, text));
        if (unsaved.get(key) === text) unsaved.delete(key);
      } catch {
        haveFailed = true;
      }
    }
    writes.emit({ haveFailed });
  }

  async function change(key: string, text: string | null): Promise<boolean> {
    unsaved.set(key, text);
    await enqueue(storeUnsaved);
    return unsaved.get(key) !== text;
  }

  return {
    read,
    async readAll(prefix, isValid) {
      const keys = await storage.keys().catch(() => null);
      if (keys === null) {
        unreadables.emit();
        return null;
      }
      const reads = keys.filter((key) => key.startsWith(prefix)).map((key) => read(key, isValid));
      return (await Promise.all(reads)).filter((data) => data !== null);
    },
    write: (key, data) => change(key, encodeRecord(data)),
    remove: (key) => change(key, null),
    flush: () => enqueue(storeUnsaved),
    onUnreadable: unreadables.subscribe,
    onWritesTried: writes.subscribe,
  };
}
