import type { KeyValueStore } from '../../src/services/KeyValueStore';

export interface MemoryStorage extends KeyValueStore {
  records: Record<string, string>;
  /** The keys of each read, and the entries of each write that went through. */
  reads: string[][];
  writes: Record<string, string>[];
  failsWrites: boolean;
  failsReads: boolean;
  /** Called after each change to the records. */
  onChange?(): void;
}

export function createMemoryStorage(records: Record<string, string> = {}): MemoryStorage {
  const storage: MemoryStorage = {
    records,
    reads: [],
    writes: [],
    failsWrites: false,
    failsReads: false,
    getAllKeys: async () => Object.keys(records),
    async getMany(keys) {
      if (storage.failsReads) throw new Error('disk I/O error');
      storage.reads.push(keys);
      return Object.fromEntries(keys.map(key => [key, records[key] ?? null]));
    },
    async setMany(entries) {
      if (storage.failsWrites) throw new Error('database or disk is full');
      storage.writes.push(entries);
      Object.assign(records, entries);
      storage.onChange?.();
    },
    async removeMany(keys) {
      if (storage.failsWrites) throw new Error('database or disk is full');
      for (const key of keys) delete records[key];
      storage.onChange?.();
    },
  };
  return storage;
}
