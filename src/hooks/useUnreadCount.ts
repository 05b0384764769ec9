import { useListUnreadNotificationsQuery } from '../api/generatedApi';
import { useCachedQuery } from '../offline/cache/useCachedQuery';
import { useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/sessionSlice';
import { useBlockedUserIds } from './useBlockedUserIds';
import { useNotificationChanges } from './useNotificationChanges';

/** At most 100, which is where the server stops counting. */
export function useUnreadCount(): number {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { isRead, isDismissed } = useNotificationChanges();
  const blockedUserIds = useBlockedUserIds();
  const { data } = useCachedQuery(
    'notifications/unread',
    useListUnreadNotificationsQuery(undefined, { skip: !isSignedIn }),
  );
  const unreadItems = data?.items.filter(
    item => !isRead(item) && !isDismissed(item) && !blockedUserIds.has(item.actorId ?? ''),
  );
  return unreadItems?.length ?? 0;
}
