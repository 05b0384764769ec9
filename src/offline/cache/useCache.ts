import { useOfflineAccount } from '../useOfflineAccount';
import type { Cache } from './createCache';

/** Returns the cache of the current account, or of the visitor. */
export function useCache(): Cache {
  return useOfflineAccount().cache;
}
