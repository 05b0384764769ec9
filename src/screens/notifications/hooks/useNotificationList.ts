import type { Notification } from '../../../api/generatedApi';
import { useListNotificationsPagesInfiniteQuery } from '../../../api/generatedPagedApi';
import { toPagedListQuery, type PagedListQuery } from '../../../components/common/pagedListQuery';
import { useBlockedUserIds } from '../../../hooks/useBlockedUserIds';
import { useNotificationChanges } from '../../../hooks/useNotificationChanges';
import { useCachedQuery } from '../../../offline/cache/useCachedQuery';

/** Applies the device's changes to the server's list. The rows of `exitingIds` stay, marked as dismissed. */
export function useNotificationList(exitingIds: ReadonlySet<string>): PagedListQuery<Notification> {
  const query = useCachedQuery(
    'notifications/list',
    useListNotificationsPagesInfiniteQuery({}, { refetchOnMountOrArgChange: true }),
  );
  const { isRead, isDismissed } = useNotificationChanges();
  const blockedUserIds = useBlockedUserIds();

  return toPagedListQuery(query, notifications =>
    notifications
      .filter(item => !blockedUserIds.has(item.actor?.id ?? ''))
      .filter(item => exitingIds.has(item.id) || !isDismissed(item))
      .map(item => ({ ...item, isRead: item.isRead || isRead(item), dismissed: exitingIds.has(item.id) })),
  );
}
