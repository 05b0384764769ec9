import type { KeyValueStorage } from '../../services/storage';
import { getAccountPrefix } from '../accountPaths';

/** Increment when the shape of a cached response changes; items of other versions are removed. */
const CACHE_VERSION = 1;

export interface CacheRecord {
  key: string;
  savedAt: number;
  byteCount: number;
  hasProDetails: boolean;
}

function getCachePrefix(accountId: string): string {
  return `${getAccountPrefix(accountId)}/cache/`;
}

function getVersionPrefix(accountId: string): string {
  return `${getCachePrefix(accountId)}v${CACHE_VERSION}/`;
}

/** The storage key holds the record, so there is no index value that a crash could leave outdated. */
export function getStorageKey(accountId: string, record: CacheRecord): string {
  return getVersionPrefix(accountId) + JSON.stringify(record);
}

/** Returns the records by key, oldest first, and removes the items that they do not cover. */
export async function loadCacheIndex(
  storage: KeyValueStorage,
  accountId: string,
): Promise<Map<string, CacheRecord>> {
  const versionPrefix = getVersionPrefix(accountId);
  const storageKeys = (await storage.getAllKeys()).filter(key => key.startsWith(getCachePrefix(accountId)));
  const records = storageKeys
    .filter(key => key.startsWith(versionPrefix))
    .map((key): CacheRecord => JSON.parse(key.slice(versionPrefix.length)))
    .sort((first, second) => first.savedAt - second.savedAt);
  const index = new Map(records.map(record => [record.key, record]));

  const indexedKeys = new Set([...index.values()].map(record => getStorageKey(accountId, record)));
  await Promise.all(storageKeys.filter(key => !indexedKeys.has(key)).map(key => storage.removeItem(key)));
  return index;
}
