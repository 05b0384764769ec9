import type { PushMessage } from '../../src/services/push';
import type { LayoutProblem } from './layout/findLayoutProblems';
import type { DeviceSettings } from './settings';

/** Something that the app handed to the system: a share sheet, the clipboard or another app. */
export interface SystemAction {
  type:
    'shareLink' | 'shareFile' | 'copyText' | 'openUrl' | 'openInMaps' | 'openSettings' | 'showNotification';
  text: string;
}

/** How the frame and the end-to-end tests operate the simulated device. */
export interface DeviceControls {
  updateSettings(update: Partial<DeviceSettings>): void;
  openLink(path: string): void;
  isNavigationReady(): boolean;
  navigate(routeName: string, params?: object): void;
  deliverPushMessage(message: PushMessage): void;
  approvePendingPurchases(): Promise<void>;
  waitForIdleStorage(): Promise<void>;
  listStorageKeys(): Promise<string[]>;
  eraseData(): Promise<void>;
  findLayoutProblems(): LayoutProblem[];
  systemActions: SystemAction[];
}

declare global {
  interface Window {
    device: DeviceControls;
  }
}
