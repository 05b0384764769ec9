import type { Coordinates } from './geo';

/** `blocked` means that only the system settings can grant the permission. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Location {
  /** Never shows the system prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves with `null` when the device obtains no fix before the timeout. */
  getPosition(): Promise<Coordinates | null>;
}
