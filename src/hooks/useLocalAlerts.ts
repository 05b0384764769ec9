import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { sendApiRequest } from '../api/baseQuery';
import { fetchNotification } from '../api/fetchNotification';
import type { ListUnreadNotificationsApiResponse } from '../api/generatedApi';
import { navigationRef } from '../navigation/navigationRef';
import { useRealtimeConnect, useRealtimeEvent } from '../realtime/realtimeHooks';
import { useServices } from '../services/ServicesContext';
import { useAppStore } from '../store/hooks';
import { notificationsAlerted, selectAlertedUntil, selectHasRemotePush } from '../store/notificationsSlice';
import { joinTextParts } from '../utils/fillTemplate';
import { useNotificationText } from './useNotificationText';

/** The bell and the list show the rest. */
const MAX_MISSED_ALERT_COUNT = 3;

/** Shows a system notification for each live event, and for those that arrived while disconnected. */
export function useLocalAlerts(): void {
  const { t } = useTranslation('notifications');
  const { push, crashReporter } = useServices();
  const { dispatch, getState } = useAppStore();
  const getText = useNotificationText();
  const [handledIds] = useState(() => new Set<string>());

  /** In the background, APNs shows the alert. In the foreground, the open list does. */
  function isShownElsewhere(): boolean {
    return AppState.currentState === 'background'
      ? selectHasRemotePush(getState())
      : navigationRef.getCurrentRoute()?.name === 'Notifications';
  }

  async function showAlert(notificationId: string): Promise<void> {
    const notification = await dispatch(fetchNotification(notificationId));
    if (!notification || handledIds.has(notificationId)) {
      return;
    }
    handledIds.add(notificationId);
    dispatch(notificationsAlerted(Date.parse(notification.createdAt)));
    if (!isShownElsewhere() && (await push.getPermission()) === 'granted') {
      const { sentence, reason } = getText(notification);
      await push.showNotification({
        notificationId,
        title: t(`types.${notification.type}.alertTitle`),
        body: `${joinTextParts(sentence)}\n${reason}`.trim(),
        channelName: t('channelName'),
      });
    }
  }

  async function showMissedAlerts(): Promise<void> {
    // It is null on the first connection after sign-in, when nothing counts as missed.
    const alertedUntil = selectAlertedUntil(getState()) ?? Infinity;
    const { data } = await dispatch(
      sendApiRequest<ListUnreadNotificationsApiResponse>({ url: '/me/unread-notifications' }),
    );
    if (!data) {
      return;
    }
    dispatch(notificationsAlerted(Math.max(0, ...data.items.map(item => Date.parse(item.createdAt)))));
    if (!selectHasRemotePush(getState())) {
      const missedItems = data.items.filter(item => Date.parse(item.createdAt) > alertedUntil);
      for (const { id } of missedItems.slice(0, MAX_MISSED_ALERT_COUNT).reverse()) {
        await showAlert(id);
      }
    }
  }

  useRealtimeEvent('notification:new', ({ id }) => showAlert(id).catch(crashReporter.reportError));
  useRealtimeConnect(() => showMissedAlerts().catch(crashReporter.reportError));
}
