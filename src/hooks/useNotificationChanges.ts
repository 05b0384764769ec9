import { useMemo } from 'react';
import { useQueueEntries } from '../offline/queue/useQueue';
import { useAppSelector } from '../store/hooks';
import { selectSentChanges } from '../store/notificationsSlice';
import { createChangeMatcher, type NotificationMatcher } from '../utils/notificationChanges';

/** What the member did on this device. It overrides the server's data, which may not contain it yet. */
export function useNotificationChanges(): { isRead: NotificationMatcher; isDismissed: NotificationMatcher } {
  const sentChanges = useAppSelector(selectSentChanges);
  const entries = useQueueEntries('notificationChange');
  return useMemo(() => {
    const changes = [...sentChanges, ...entries.map(entry => entry.write.change)];
    return {
      isRead: createChangeMatcher(changes, 'read'),
      isDismissed: createChangeMatcher(changes, 'dismiss'),
    };
  }, [entries, sentChanges]);
}
