import type { PermissionStatus } from '../../src/services/location';
import type { DeviceRegistration, LocalNotification, Push, PushMessage } from '../../src/services/push';
import { Emitter } from '../Emitter';

/** A push service without a device token. `messages.emit` delivers a message to the app. */
export class FakePush implements Push {
  permission: PermissionStatus = 'undetermined';
  promptResult: PermissionStatus = 'granted';
  apnsToken: string | null = null;
  /** The tap that launched the app. The first listener receives it. */
  launchMessage: PushMessage | null = null;
  readonly shownNotifications: LocalNotification[] = [];
  readonly messages = new Emitter<PushMessage>();

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async registerDevice(): Promise<DeviceRegistration> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return { permission: this.permission, apnsToken: this.permission === 'granted' ? this.apnsToken : null };
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    if (this.launchMessage) {
      listener(this.launchMessage);
      this.launchMessage = null;
    }
    return this.messages.subscribe(listener);
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    this.shownNotifications.push(notification);
  }
}
