import { useState } from 'react';
import type { Notification } from '../../../api/generatedApi';
import { useListNotificationsPagesInfiniteQuery } from '../../../api/generatedPagedApi';
import { flattenPages, loadNextPage } from '../../../api/paging';
import type { NextPageQuery } from '../../../components/common/NextPageFooter';
import type { QueryState } from '../../../components/common/QueryBoundary';
import { useBlockedUserIds } from '../../../hooks/useBlockedUserIds';
import { useNotificationChanges } from '../../../hooks/useNotificationChanges';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';

export interface ListPaging extends NextPageQuery {
  isRefreshing: boolean;
  refreshList(): void;
  loadNextPage(): void;
}

interface NotificationList extends ListPaging {
  query: QueryState<Notification[]>;
  savedAt: number | null;
}

/** Applies the device's changes to the server's list. The rows of `exitingIds` stay, marked as dismissed. */
export function useNotificationList(exitingIds: ReadonlySet<string>): NotificationList {
  const query = useCachedQuery(
    'notifications/list',
    useListNotificationsPagesInfiniteQuery({}, { refetchOnMountOrArgChange: true }),
  );
  const { isRead, isDismissed } = useNotificationChanges();
  const blockedUserIds = useBlockedUserIds();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const notifications = flattenPages(query.data)
    .filter(item => !blockedUserIds.has(item.actor?.id ?? ''))
    .filter(item => exitingIds.has(item.id) || !isDismissed(item))
    .map(item => ({ ...item, isRead: item.isRead || isRead(item), dismissed: exitingIds.has(item.id) }));

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return {
    query: { ...query, data: query.data && notifications },
    savedAt: query.savedAt,
    isRefreshing,
    isFetchingNextPage: query.isFetchingNextPage,
    isFetchNextPageError: query.isFetchNextPageError,
    fetchNextPage: query.fetchNextPage,
    refreshList,
    loadNextPage: () => !query.isError && loadNextPage(query),
  };
}
