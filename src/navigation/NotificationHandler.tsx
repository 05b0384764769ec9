import { useEffect, useEffectEvent } from 'react';
import { fetchNotification } from '../api/fetchNotification';
import { useLocalAlerts } from '../hooks/useLocalAlerts';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { navigationRef } from './navigationRef';

/**
 * Shows a member's local alerts and opens the target of a tapped one. It mounts after the navigator,
 * and `Push` holds the tap that launched the app until then.
 */
export function NotificationHandler(): null {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const openNotification = useOpenNotification();
  useLocalAlerts();

  const openTappedAlert = useEffectEvent(async (notificationId: string) => {
    const notification = await dispatch(fetchNotification(notificationId));
    if (notification) {
      openNotification(notification);
    } else {
      navigationRef.navigate('Notifications');
    }
  });

  useEffect(
    () => push.onMessage(({ notificationId, isOpened }) => isOpened && openTappedAlert(notificationId)),
    [push],
  );

  return null;
}
