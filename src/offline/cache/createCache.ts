import type { KeyValueStorage } from '../../services/storage';
import { createMutex } from '../createMutex';
import { type CacheRecord, getStorageKey, loadCacheIndex } from './cacheIndex';

export const MAX_CACHE_BYTES = 4_000_000;
/** Android's storage cannot read back much larger values. */
export const MAX_ITEM_BYTES = 900_000;
/** Covers the storage key, so that many tiny items also reach `MAX_CACHE_BYTES`. */
const ITEM_OVERHEAD_BYTES = 300;

export interface CachedItem<Value> {
  value: Value;
  /** Milliseconds since the epoch. */
  savedAt: number;
}

/** No method rejects: a storage error is reported and counts as a miss. */
export interface Cache {
  getItem<Value>(key: string): Promise<CachedItem<Value> | null>;
  /** Evicts the least recently saved items. A value over `MAX_ITEM_BYTES` is not stored. */
  setItem(key: string, value: unknown): Promise<void>;
  removeItem(key: string): Promise<void>;
  getKeys(prefix: string): Promise<string[]>;
  /** Removes every item that was saved while the account could see Pro-only places. */
  removeProItems(): Promise<void>;
  /** Waits for running operations and ignores later ones. */
  close(): Promise<void>;
}

interface CacheOptions {
  accountId: string;
  storage: KeyValueStorage;
  canSeeProPlaces(): boolean;
  reportError(error: unknown): void;
}

type CacheIndex = Map<string, CacheRecord>;

export function createCache({ accountId, storage, canSeeProPlaces, reportError }: CacheOptions): Cache {
  const runExclusive = createMutex();
  let loadedIndex: CacheIndex | undefined;
  let isClosed = false;

  function runWithIndex<Result>(task: (index: CacheIndex) => Promise<Result>): Promise<Result | undefined> {
    return runExclusive(async () => {
      try {
        if (isClosed) {
          return undefined;
        }
        loadedIndex ??= await loadCacheIndex(storage, accountId);
        return await task(loadedIndex);
      } catch (error) {
        reportError(error);
        return undefined;
      }
    });
  }

  async function removeRecord(index: CacheIndex, key: string): Promise<void> {
    const record = index.get(key);
    if (record) {
      await storage.removeItem(getStorageKey(accountId, record));
      index.delete(key);
    }
  }

  /** Writes before it removes, so that a termination in between leaves the item readable. */
  async function replaceRecord(index: CacheIndex, record: CacheRecord, json: string): Promise<void> {
    const previous = index.get(record.key);
    const storageKey = getStorageKey(accountId, record);
    await storage.setItem(storageKey, json);
    // The index is in the order of saving, and setting an existing key would keep its position.
    index.delete(record.key);
    index.set(record.key, record);
    if (previous && getStorageKey(accountId, previous) !== storageKey) {
      await storage.removeItem(getStorageKey(accountId, previous));
    }
  }

  async function evictRecords(index: CacheIndex): Promise<void> {
    const records = [...index.values()];
    let totalBytes = records.reduce((sum, record) => sum + record.byteCount, 0);
    for (const record of records) {
      if (totalBytes <= MAX_CACHE_BYTES) {
        return;
      }
      await removeRecord(index, record.key);
      totalBytes -= record.byteCount;
    }
  }

  return {
    async getItem(key) {
      const item = await runWithIndex(async index => {
        const record = index.get(key);
        if (!record || (record.hasProDetails && !canSeeProPlaces())) {
          return null;
        }
        const json = await storage.getItem(getStorageKey(accountId, record));
        return json ? { value: JSON.parse(json), savedAt: record.savedAt } : null;
      });
      return item ?? null;
    },

    setItem(key, value) {
      const json = JSON.stringify(value);
      const byteCount = new TextEncoder().encode(json).length + ITEM_OVERHEAD_BYTES;
      const record = { key, savedAt: Date.now(), byteCount, hasProDetails: canSeeProPlaces() };
      return runWithIndex(async index => {
        if (byteCount > MAX_ITEM_BYTES) {
          await removeRecord(index, key);
        } else {
          await replaceRecord(index, record, json);
          await evictRecords(index);
        }
      });
    },

    removeItem: key => runWithIndex(index => removeRecord(index, key)),

    async getKeys(prefix) {
      const keys = await runWithIndex(async index => [...index.keys()]);
      return keys?.filter(key => key.startsWith(prefix)) ?? [];
    },

    removeProItems: () =>
      runWithIndex(async index => {
        const proRecords = [...index.values()].filter(record => record.hasProDetails);
        await Promise.all(proRecords.map(record => removeRecord(index, record.key)));
      }),

    close: () =>
      runExclusive(async () => {
        isClosed = true;
      }),
  };
}
