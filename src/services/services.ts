import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Billing } from './billing';
import type { CrashReporter, Haptics, Links, Network, Sharing, SystemPreferences } from './device';
import type { FileStore } from './fileStore';
import type { Location } from './location';
import type { MapComponents } from './mapView';
import type { PhotoPicker } from './photoPicker';
import type { Push } from './push';
import type { Realtime } from './realtime';
import type { KeyValueStorage, TokenStorage } from './storage';

export interface BlurhashViewProps {
  blurhash: string;
  style?: StyleProp<ViewStyle>;
}

/** Everything that depends on the device. An entry point builds it and passes it to `App`. */
export interface Services {
  apiUrl: string;
  billing: Billing;
  BlurhashView: ComponentType<BlurhashViewProps>;
  crashReporter: CrashReporter;
  createUuid(): string;
  files: FileStore;
  haptics: Haptics;
  links: Links;
  location: Location;
  map: MapComponents;
  network: Network;
  photoPicker: PhotoPicker;
  push: Push;
  realtime: Realtime;
  sharing: Sharing;
  storage: KeyValueStorage;
  /** The operator's contact address. */
  supportEmail: string;
  systemPreferences: SystemPreferences;
  tokenStorage: TokenStorage;
  /** The tokens of signed-out sessions that the server has yet to revoke, as a JSON array. */
  endedSessionStorage: TokenStorage;
}
