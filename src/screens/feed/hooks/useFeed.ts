import { useIsFocused } from '@react-navigation/native';
import { baseApi } from '../../../api/baseApi';
import { LATEST_FEED_ITEM_TAG } from '../../../api/cacheTags/community';
import { useListFeedQuery, type FeedItem, type FeedItemType } from '../../../api/generatedApi';
import { useListFeedPagesInfiniteQuery } from '../../../api/generatedPagedApi';
import { flattenPages, loadNextPage } from '../../../api/paging';
import type { NextPageQuery } from '../../../components/common/NextPageFooter';
import type { QueryState } from '../../../components/common/QueryBoundary';
import { useBlockedUserIds } from '../../../hooks/useBlockedUserIds';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';
import { useRealtimeConnect, useRealtimeEvent } from '../../../realtime/realtimeHooks';
import { useAppDispatch } from '../../../store/hooks';

interface Feed {
  query: QueryState<FeedItem[]> & NextPageQuery & { savedAt: number | null };
  hasNewItems: boolean;
  /** Replaces the loaded pages with a new first page. */
  reloadFeed(): Promise<unknown>;
  loadNextPage(): void;
}

/** `feed:new` names neither type nor author, so the server is asked for the newest item that the list would show. */
function useLatestItem(type: FeedItemType | undefined): FeedItem | undefined {
  const dispatch = useAppDispatch();
  const { currentData } = useListFeedQuery({ type, limit: 1 }, { skip: !useIsFocused() });

  function refetchLatestItem(): void {
    dispatch(baseApi.util.invalidateTags([LATEST_FEED_ITEM_TAG]));
  }
  useRealtimeEvent('feed:new', refetchLatestItem);
  useRealtimeConnect(refetchLatestItem);
  return currentData?.items[0];
}

export function useFeed(type: FeedItemType | undefined): Feed {
  const blockedUserIds = useBlockedUserIds();
  const query = useCachedQuery(`feed/${type ?? 'all'}`, useListFeedPagesInfiniteQuery({ type }));
  const latestItem = useLatestItem(type);
  const items = flattenPages(query.data);
  const isLatestItemMissing =
    latestItem !== undefined &&
    !items.some(({ id, createdAt }) => id === latestItem.id || createdAt > latestItem.createdAt);

  return {
    query: { ...query, data: query.data && items.filter(({ author }) => !blockedUserIds.has(author.id)) },
    hasNewItems: isLatestItemMissing && query.data !== undefined && !query.isFetching,
    reloadFeed: () => query.refetch({ refetchCachedPages: false }),
    loadNextPage: () => !query.isError && loadNextPage(query),
  };
}
