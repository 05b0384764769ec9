import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type RemoteMessage = {
  notificationId: string;
  isOpened: boolean;
};

/** APNs. The IOS suffix makes codegen skip Android, where the module is `null`. */
export interface Spec extends TurboModule {
  /** Resolves with the device token in hexadecimal. Stays pending while APNs is unreachable. */
  getDeviceToken(): Promise<string>;
  /** Starts `onMessage`, beginning with the messages that arrived since the launch. */
  startMessageUpdates(): void;
  readonly onMessage: CodegenTypes.EventEmitter<RemoteMessage>;
}

export default TurboModuleRegistry.get<Spec>('NativeRemotePushIOS');
