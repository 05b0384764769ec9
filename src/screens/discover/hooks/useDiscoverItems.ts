import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import type { DiscoverItem, ListDiscoverItemsApiArg } from '../../../api/generatedApi';
import { useListDiscoverItemsPagesInfiniteQuery } from '../../../api/generatedPagedApi';
import { flattenPages, loadNextPage } from '../../../api/paging';
import type { QueryState } from '../../../components/common/QueryBoundary';
import { useBlockedUserIds } from '../../../hooks/useBlockedUserIds';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';
import type { Coordinates } from '../../../services/geo';
import { roundCoordinates } from '../../../utils/geo/coordinates';
import { getListKey, type DiscoverFilter } from '../discoverFilter';

const SAVED_PAGE_COUNT = 4;

export interface DiscoverItems {
  query: QueryState<DiscoverItem[]>;
  /** Set while the server is unreachable and saved items are shown. */
  savedAt: number | null;
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  isRefreshing: boolean;
  loadNextPage(): void;
  refreshItems(): void;
  /** Requests the next page, or the first one if only saved pages are shown. */
  retryLoading(): void;
}

function getArguments(
  { scope, sort, radiusKilometers, categoryId }: DiscoverFilter,
  position: Coordinates | null,
): ListDiscoverItemsApiArg | typeof skipToken {
  if (scope === 'everywhere') {
    return { sort, categoryId };
  }
  return position ? { ...roundCoordinates(position), radius: radiusKilometers, categoryId } : skipToken;
}

/** A place whose rating falls between two requests can be on both pages. */
function removeRepeats(items: DiscoverItem[]): DiscoverItem[] {
  const seenIds = new Set<string>();
  return items.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}

export function useDiscoverItems(filter: DiscoverFilter): DiscoverItems {
  const { position } = useDeviceLocation();
  const blockedUserIds = useBlockedUserIds();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const query = useCachedQuery(
    getListKey(filter),
    useListDiscoverItemsPagesInfiniteQuery(getArguments(filter, position)),
    SAVED_PAGE_COUNT,
  );
  const { data } = query;
  // The request is anonymous, so the server cannot leave out blocked members.
  const items = useMemo(
    () =>
      data &&
      removeRepeats(flattenPages(data)).filter(item => item.locked || !blockedUserIds.has(item.author.id)),
    [data, blockedUserIds],
  );

  async function refreshItems(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch({ refetchCachedPages: false });
    setIsRefreshing(false);
  }

  return {
    query: { ...query, data: items },
    savedAt: query.savedAt,
    hasNextPage: Boolean(data?.pages.at(-1)?.nextCursor),
    isLoadingNextPage: query.isFetchingNextPage,
    isRefreshing,
    loadNextPage: () => loadNextPage(query),
    refreshItems,
    retryLoading: () => (query.hasNextPage ? query.fetchNextPage() : query.refetch()),
  };
}
