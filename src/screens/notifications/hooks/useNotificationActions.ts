import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notification } from '../../../api/generatedApi';
import { useSnackbar } from '../../../components/common/useSnackbar';
import { useQueue } from '../../../offline/queue/useQueue';
import { useServices } from '../../../services/ServicesContext';
import type { NotificationChange } from '../../../utils/notificationChanges';
import { createUndoBatch } from '../createUndoBatch';
import { EXIT_DURATION_MS } from '../swipeRules';

/** The arguments named `shown` are the rows of the list, newest first. */
interface NotificationActions {
  /** The dismissed rows that are still animating out. */
  exitingIds: ReadonlySet<string>;
  /** Stable, so that memoised rows can take it. */
  dismissOne(notification: Notification): void;
  dismissAll(shown: Notification[]): void;
  markOneRead(notification: Notification): void;
  markAllRead(shown: Notification[]): void;
}

function waitForExit(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, EXIT_DURATION_MS));
}

export function useNotificationActions(): NotificationActions {
  const { t } = useTranslation(['notifications', 'placeDetail']);
  const { crashReporter } = useServices();
  const queue = useQueue();
  const showSnackbar = useSnackbar();
  const undoBatch = useMemo(() => createUndoBatch(queue), [queue]);
  const [exitingIds, setExitingIds] = useState<ReadonlySet<string>>(new Set());

  const showSaveFailure = useCallback(
    (error: unknown) => {
      crashReporter.reportError(error);
      showSnackbar({ message: t('placeDetail:writeFailed.storage'), icon: 'alert-circle-outline' });
    },
    [crashReporter, showSnackbar, t],
  );

  const dismissRows = useCallback(
    async (rows: Notification[], change: NotificationChange) => {
      const rowIds = new Set(rows.map(row => row.id));
      const showUndo = (count: number): void =>
        showSnackbar({
          message: 'id' in change ? t('dismissed', { count }) : t('dismissedAll'),
          action: { onPress: () => undoBatch.undoChanges().catch(showSaveFailure) },
        });
      setExitingIds(ids => new Set([...ids, ...rowIds]));
      await Promise.all([undoBatch.addChange(change).then(showUndo, showSaveFailure), waitForExit()]);
      setExitingIds(ids => new Set([...ids].filter(id => !rowIds.has(id))));
    },
    [showSaveFailure, showSnackbar, t, undoBatch],
  );

  function markRead(change: NotificationChange): void {
    queue.enqueueWrite({ type: 'notificationChange', change }).catch(showSaveFailure);
  }

  return {
    exitingIds,
    dismissOne: useCallback(row => dismissRows([row], { action: 'dismiss', id: row.id }), [dismissRows]),
    dismissAll: shown => dismissRows(shown, { action: 'dismiss', until: shown[0].createdAt }),
    markOneRead: ({ id }) => markRead({ action: 'read', id }),
    markAllRead: shown => markRead({ action: 'read', until: shown[0].createdAt }),
  };
}
