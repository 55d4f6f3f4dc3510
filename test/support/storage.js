import {createRepository} from '../../src/db/repository';

/** Storage in memory, which fails on demand. */
export function memoryStorage(entries = {}) {
  const values = new Map(Object.entries(entries));
  const storage = {
    values,
    writes: [],
    failWrites: false,
    /** Reading a key that starts with this fails. */
    failReadsOf: null,
    getAllKeys: async () => [...values.keys()],
    async getMany(keys) {
      if (
        storage.failReadsOf &&
        keys.some(key => key.startsWith(storage.failReadsOf))
      ) {
        throw new Error('Read failed');
      }
      return Object.fromEntries(
        keys.map(key => [key, values.get(key) ?? null]),
      );
    },
    async setMany(batch) {
      // As on the most limited Android phones.
      const tooBig = Object.values(batch).some(
        text => Buffer.byteLength(text) > 1024 * 1024,
      );
      if (storage.failWrites || tooBig) {
        throw new Error('Write failed');
      }
      storage.writes.push(batch);
      Object.entries(batch).forEach(([key, text]) => values.set(key, text));
    },
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
  return storage;
}

export async function storageWith(records) {
  const storage = memoryStorage();
  await createRepository(storage).replace(records);
  storage.writes.length = 0;
  return storage;
}

/** What a relaunch would find. */
export const storedIn = async storage =>
  (await createRepository(storage).load()).records;
