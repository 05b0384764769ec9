import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Coordinates } from '../services/geo';
import type { PermissionStatus } from '../services/location';

interface LocationState {
  /** `null` until the first check completes. */
  permission: PermissionStatus | null;
  position: Coordinates | null;
  isLocating: boolean;
}

const initialState: LocationState = { permission: null, position: null, isLocating: false };

/** Never persisted: the position stays in memory. */
export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationPermissionRead(state, { payload: permission }: PayloadAction<PermissionStatus>) {
      const isGranted = permission === 'granted';
      return { permission, position: isGranted ? state.position : null, isLocating: isGranted };
    },
    positionRead(state, action: PayloadAction<Coordinates | null>) {
      state.isLocating = false;
      if (state.permission === 'granted') {
        state.position = action.payload ?? state.position;
      }
    },
  },
  selectors: { selectLocation: state => state },
});

export const { locationPermissionRead, positionRead } = locationSlice.actions;
export const { selectLocation } = locationSlice.selectors;
