import type { PermissionStatus } from './location';

export interface DeviceRegistration {
  permission: PermissionStatus;
  /** `null` without permission, and on Android, which has no remote push. */
  apnsToken: string | null;
}

export interface PushMessage {
  notificationId: string;
  /** `true` when the member tapped the notification, also if that launched the app. */
  isOpened: boolean;
}

export interface LocalNotification {
  notificationId: string;
  title: string;
  body: string;
  channelName: string;
}

export interface Push {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if the permission is undetermined. */
  registerDevice(): Promise<DeviceRegistration>;
  /** Returns the unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  showNotification(notification: LocalNotification): Promise<void>;
}
