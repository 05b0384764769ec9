import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  check,
  PERMISSIONS,
  request,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Coordinates } from '../services/geo';
import type { Location } from '../services/location';
import type { KeyValueStorage } from '../services/storage';
import { createPermission } from './createPermission';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

// Both limits are unbounded by default on Android.
const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 15_000, maximumAge: 60_000 };

function checkLocation(): Promise<PermissionStatus> {
  return check(Platform.OS === 'ios' ? LOCATION_WHEN_IN_USE : ACCESS_COARSE_LOCATION);
}

async function requestLocation(): Promise<PermissionStatus> {
  if (Platform.OS === 'ios') {
    return request(LOCATION_WHEN_IN_USE);
  }
  // Android 12 requires both in one request. Its "Approximate" answer grants only the coarse one.
  const statuses = await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  return statuses[ACCESS_COARSE_LOCATION];
}

function getPosition(): Promise<Coordinates | null> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      // The app also locates on each return to the foreground, where a settings dialog would interrupt.
      { ...POSITION_OPTIONS, showLocationDialog: false, forceRequestLocation: true },
    );
  });
}

export function createLocation(storage: KeyValueStorage): Location {
  const permission = createPermission(storage, {
    name: 'location',
    check: checkLocation,
    request: requestLocation,
  });
  return { ...permission, getPosition };
}
