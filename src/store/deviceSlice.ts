import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { appStarted, connectivityChanged } from './actions';

interface DeviceState {
  isStarted: boolean;
  isOnline: boolean;
  /** A BCP 47 tag such as `de-AT`. */
  locale: string;
}

const initialState: DeviceState = { isStarted: false, isOnline: true, locale: 'en' };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceLocaleRead(state, action: PayloadAction<string>) {
      state.locale = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(appStarted, state => {
        state.isStarted = true;
      })
      .addCase(connectivityChanged, (state, action) => {
        state.isOnline = action.payload;
      });
  },
  selectors: {
    selectIsStarted: state => state.isStarted,
    selectIsOnline: state => state.isOnline,
    selectDeviceLocale: state => state.locale,
  },
});

export const { deviceLocaleRead } = deviceSlice.actions;
export const { selectIsStarted, selectIsOnline, selectDeviceLocale } = deviceSlice.selectors;
