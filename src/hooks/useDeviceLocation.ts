import { useCallback } from 'react';
import type { Coordinates } from '../services/geo';
import type { PermissionStatus } from '../services/location';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { updateLocation } from '../store/locationListeners';
import { selectLocation } from '../store/locationSlice';

export type LocationStatus =
  'checking' | 'undetermined' | 'denied' | 'blocked' | 'locating' | 'noFix' | 'available';

export interface DeviceLocation {
  status: LocationStatus;
  /** `null` while `status` is `checking`. */
  permission: PermissionStatus | null;
  /** Exact, for use on the device. Round it before it goes into a request. */
  position: Coordinates | null;
  /** Shows the system prompt if it can. Resolves with a new position, or `null` without permission or fix. */
  requestLocation(): Promise<Coordinates | null>;
}

function getStatus({ permission, position, isLocating }: ReturnType<typeof selectLocation>): LocationStatus {
  if (permission !== 'granted') {
    return permission ?? 'checking';
  }
  if (position) {
    return 'available';
  }
  return isLocating ? 'locating' : 'noFix';
}

/** All screens share one location state, which is checked again on each return to the foreground. */
export function useDeviceLocation(): DeviceLocation {
  const { location } = useServices();
  const dispatch = useAppDispatch();
  const state = useAppSelector(selectLocation);
  const requestLocation = useCallback(
    async () => dispatch(updateLocation(await location.requestPermission())),
    [dispatch, location],
  );
  return {
    status: getStatus(state),
    permission: state.permission,
    position: state.position,
    requestLocation,
  };
}
