import { latencies, sleep } from './latency';

/** Answers a little late. Replace `refuses` to make chosen calls fail. */
export function createFakeStorage(entries = {}, seed = 1) {
  const latencyMs = latencies(seed, 1, 8);

  async function reach(operation, key) {
    await sleep(latencyMs());
    storage.calls.push({ operation, key });
    if (storage.refuses(operation, key)) throw new Error('The database or disk is full');
  }

  const storage = {
    entries: { ...entries },
    calls: [],
    refuses: () => false,
    async get(key) {
      await reach('read', key);
      return storage.entries[key] ?? null;
    },
    async set(key, value) {
      await reach('write', key);
      storage.entries[key] = value;
    },
    async remove(key) {
      await reach('write', key);
      delete storage.entries[key];
    },
    async keys() {
      await reach('list');
      return Object.keys(storage.entries);
    },
  };
  return storage;
}

export const everyWrite = (operation) => operation === 'write';
export const nothing = () => false;
