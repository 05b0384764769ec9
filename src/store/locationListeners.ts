import { isAnyOf } from '@reduxjs/toolkit';
import type { Coordinates } from '../services/geo';
import type { PermissionStatus } from '../services/location';
import { appForegrounded, appStarted } from './actions';
import { locationPermissionRead, positionRead } from './locationSlice';
import type { AppThunk, StartAppListening } from './types';

/** Stores `permission` and, if it is granted, reads the position. */
export function updateLocation(permission: PermissionStatus): AppThunk<Promise<Coordinates | null>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(locationPermissionRead(permission));
    if (permission !== 'granted') {
      return null;
    }
    const position = await services.location.getPosition();
    dispatch(positionRead(position));
    return position;
  };
}

export function registerLocationListeners(startListening: StartAppListening): void {
  // The permission can change in the system settings while the app is in the background.
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded),
    effect: async (_action, { dispatch, extra }) => {
      await dispatch(updateLocation(await extra.services.location.getPermission()));
    },
  });
}
