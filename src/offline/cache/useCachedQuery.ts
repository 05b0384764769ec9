import { useEffect, useState } from 'react';
import { isApiError, isTransientError } from '../../api/apiError';
import { useAppSelector } from '../../store/hooks';
import { selectIsPro } from '../../store/sessionSlice';
import type { Cache, CachedItem } from './createCache';
import { useCache } from './useCache';

/** The part of an RTK Query result that the cache reads. */
interface QueryResult {
  currentData?: unknown;
  error?: unknown;
  fulfilledTimeStamp?: number;
  isLoading: boolean;
}

interface PagedData {
  pages: unknown[];
  pageParams: unknown[];
}

type DataOf<Query extends QueryResult> = NonNullable<Query['currentData']>;

export type CachedQuery<Query extends QueryResult> = Omit<Query, 'data' | 'isLoading'> & {
  data: DataOf<Query> | undefined;
  isLoading: boolean;
  /** When `data` was saved, in milliseconds since the epoch. `null` unless the server is unreachable. */
  savedAt: number | null;
};

function isPagedData(data: unknown): data is PagedData {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function getFirstPages(data: unknown, pageCount: number): unknown {
  return isPagedData(data)
    ? { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) }
    : data;
}

/** Returns `undefined` while the item is being read. */
function useCachedItem<Value>(key: string, isNeeded: boolean): CachedItem<Value> | null | undefined {
  const cache = useCache();
  const isPro = useAppSelector(selectIsPro);
  const [read, setRead] = useState<{ cache: Cache; key: string; item: CachedItem<Value> | null }>();

  useEffect(() => {
    let isCurrent = isNeeded;
    if (isNeeded) {
      cache.getItem<Value>(key).then(item => isCurrent && setRead({ cache, key, item }));
    }
    return () => {
      isCurrent = false;
    };
  }, [cache, key, isNeeded, isPro]);

  return read?.cache === cache && read.key === key ? read.item : undefined;
}

/**
 * Saves each result of `query` under `key` (of a paged list, the first `pageCount` pages), and returns the
 * saved one while the request is running or the server is unreachable.
 * `key` must cover the query's arguments.
 */
export function useCachedQuery<Query extends QueryResult>(
  key: string,
  query: Query,
  pageCount = 1,
): CachedQuery<Query> {
  const cache = useCache();
  const { currentData, error } = query;
  const isUnreachable = isApiError(error) && isTransientError(error);
  const isRefused = isApiError(error) && !isUnreachable;
  const cachedItem = useCachedItem<DataOf<Query>>(key, currentData === undefined && !isRefused);

  useEffect(() => {
    if (isRefused) {
      cache.removeItem(key);
    } else if (currentData !== undefined && !isUnreachable) {
      cache.setItem(key, getFirstPages(currentData, pageCount));
    }
  }, [cache, key, currentData, isRefused, isUnreachable, pageCount]);

  if (isRefused) {
    return { ...query, data: undefined, savedAt: null };
  }
  const data = currentData ?? cachedItem?.value;
  const savedAt = currentData === undefined ? cachedItem?.savedAt : query.fulfilledTimeStamp;
  const isReadingCache = data === undefined && cachedItem === undefined;
  return {
    ...query,
    data,
    error: isReadingCache ? undefined : error,
    isLoading: isReadingCache || (data === undefined && query.isLoading),
    savedAt: isUnreachable ? (savedAt ?? null) : null,
  };
}
