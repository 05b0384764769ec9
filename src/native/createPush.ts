import notifee, { AndroidImportance, EventType, type Event, type Notification } from '@notifee/react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';
import type { LocalNotification, Push, PushMessage } from '../services/push';
import type { KeyValueStorage } from '../services/storage';
import { createPermission } from './createPermission';
import type { Spec } from './specs/NativeRemotePushIOS';

export const DEVICE_TOKEN_TIMEOUT_MS = 15_000;

async function showNotification(notification: LocalNotification): Promise<void> {
  const { notificationId, title, body, channelName } = notification;
  // Creating an existing channel renames it, so the name follows the app's language.
  const channelId = await notifee.createChannel({
    id: 'activity',
    name: channelName,
    importance: AndroidImportance.DEFAULT,
  });
  await notifee.displayNotification({
    id: notificationId,
    title,
    body,
    // Without pressAction, a tap does not open the app.
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  });
}

function getDeviceToken(remotePush: Spec): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`APNs gave no device token within ${DEVICE_TOKEN_TIMEOUT_MS} ms`)),
      DEVICE_TOKEN_TIMEOUT_MS,
    );
    remotePush
      .getDeviceToken()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Call this while the entry point loads: notifee requires its background handler by then. */
export function createPush(storage: KeyValueStorage, remotePush: Spec | null): Push {
  const listeners = new Set<(message: PushMessage) => void>();
  const undeliveredMessages: PushMessage[] = [];
  const openedIds = new Set<string>();

  const permission = createPermission(storage, {
    name: 'notifications',
    check: async () => (await checkNotifications()).status,
    request: async () => (await requestNotifications(['alert', 'badge', 'sound'])).status,
  });

  function deliverMessage(message: PushMessage): void {
    if (listeners.size === 0) {
      undeliveredMessages.push(message);
    }
    listeners.forEach(listener => listener(message));
  }

  // The tap that launches the app can arrive both as an event and as the initial notification.
  function deliverTap({ id }: Notification = {}): void {
    if (id && !openedIds.has(id)) {
      openedIds.add(id);
      deliverMessage({ notificationId: id, isOpened: true });
    }
  }

  async function handleLocalEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      deliverTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleLocalEvent);
  notifee.onBackgroundEvent(handleLocalEvent);
  remotePush?.onMessage(deliverMessage);
  remotePush?.startMessageUpdates();

  return {
    getPermission: permission.getPermission,

    async registerDevice() {
      const currentStatus = await permission.getPermission();
      const status = currentStatus === 'undetermined' ? await permission.requestPermission() : currentStatus;
      const apnsToken = status === 'granted' && remotePush ? await getDeviceToken(remotePush) : null;
      return { permission: status, apnsToken };
    },

    onMessage(listener) {
      listeners.add(listener);
      undeliveredMessages.splice(0).forEach(deliverMessage);
      // Android reads it from the current activity, which may not exist while the entry point loads.
      notifee.getInitialNotification().then(initial => deliverTap(initial?.notification));
      return () => listeners.delete(listener);
    },

    showNotification,
  };
}
