// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Blurhash } from 'react-native-blurhash';
import HapticFeedback from 'react-native-haptic-feedback';
import { v4 as createUuid } from 'uuid';
import { createSocketRealtime } from '../realtime/createSocketRealtime';
import type { Services } from '../services/services';
import { createCrashReporter } from './crash/createCrashReporter';
import { createBilling } from './createBilling';
import { createLocation } from './createLocation';
import { createNetwork } from './createNetwork';
import { createPush } from './createPush';
import { fileStore } from './files/fileStore';
import { links } from './links';
import { DeviceMapView } from './map/DeviceMapView';
import { DeviceMarker } from './map/DeviceMarker';
import { DeviceCircle, DevicePolyline, DeviceRectangle } from './map/DeviceShapes';
import { extractBundledTiles } from './map/extractBundledTiles';
import { photoPicker } from './photoPicker';
import { readSettings } from './readSettings';
import { sharing } from './sharing';
import NativeBilling from './specs/NativeBilling';
import NativeRemotePushIOS from './specs/NativeRemotePushIOS';
import { createTokenStorage } from './tokenStorage';

export function createDeviceServices(): Services {
  const { apiUrl, buildNumber, sentryDsn, supportEmail } = readSettings();
  // Created first, so that it reports a failure of the other adapters.
  const crashReporter = createCrashReporter(sentryDsn);
  const storage = createAsyncStorage('vestige');

  return {
    apiUrl,
    billing: createBilling(NativeBilling),
    BlurhashView: Blurhash,
    crashReporter,
    createUuid: () => createUuid(),
    files: fileStore,
    haptics: { triggerHaptic: type => HapticFeedback.trigger(type) },
    links,
    location: createLocation(storage),
    map: {
      MapView: DeviceMapView,
      MapMarker: DeviceMarker,
      MapCircle: DeviceCircle,
      MapPolyline: DevicePolyline,
      MapRectangle: DeviceRectangle,
      prepareBundledTiles: () => extractBundledTiles(buildNumber),
    },
    network: createNetwork(apiUrl),
    photoPicker,
    push: createPush(storage, NativeRemotePushIOS),
    realtime: createSocketRealtime(apiUrl),
    sharing,
    storage,
    supportEmail,
    systemPreferences: { getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale },
    tokenStorage: createTokenStorage('app.vestige.session'),
    endedSessionStorage: createTokenStorage('app.vestige.endedSessions'),
  };
}
