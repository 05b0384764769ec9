import { useIsFocused } from '@react-navigation/native';
import { baseApi } from '../../../api/baseApi';
import { LATEST_FEED_ITEM_TAG } from '../../../api/cacheTags/community';
import { useListFeedQuery, type FeedItem, type FeedItemType } from '../../../api/generatedApi';
import { useListFeedPagesInfiniteQuery } from '../../../api/generatedPagedApi';
import { flattenPages } from '../../../api/paging';
import { toPagedListQuery, type PagedListQuery } from '../../../components/common/pagedListQuery';
import { useBlockedUserIds } from '../../../hooks/useBlockedUserIds';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';
import { useRealtimeConnect, useRealtimeEvent } from '../../../realtime/realtimeHooks';
import { useAppDispatch } from '../../../store/hooks';

interface Feed {
  query: PagedListQuery<FeedItem>;
  hasNewItems: boolean;
  /** Replaces the loaded pages with a new first page. */
  reloadFeed(): Promise<unknown>;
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
  const isLatestItemMissing =
    latestItem !== undefined &&
    !flattenPages(query.data).some(
      ({ id, createdAt }) => id === latestItem.id || createdAt > latestItem.createdAt,
    );

  return {
    query: toPagedListQuery(query, items => items.filter(({ author }) => !blockedUserIds.has(author.id))),
    hasNewItems: isLatestItemMissing && query.data !== undefined && !query.isFetching,
    reloadFeed: () => query.refetch({ refetchCachedPages: false }),
  };
}
