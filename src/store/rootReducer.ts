import { combineSlices } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { translationApi } from '../api/translationApi';
import { queueSlice } from '../offline/queue/queueSlice';
import { regionsSlice } from '../offline/regions/regionsSlice';
import { deviceSlice } from './deviceSlice';
import { hiddenDuplicatesSlice } from './hiddenDuplicatesSlice';
import { locationSlice } from './locationSlice';
import { mapSlice } from './mapSlice';
import { notificationsSlice } from './notificationsSlice';
import { proNoticeSlice } from './proNoticeSlice';
import { sessionSlice, sessionTokenSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

export const rootReducer = combineSlices(
  baseApi,
  deviceSlice,
  hiddenDuplicatesSlice,
  locationSlice,
  mapSlice,
  notificationsSlice,
  proNoticeSlice,
  queueSlice,
  regionsSlice,
  sessionSlice,
  sessionTokenSlice,
  settingsSlice,
  translationApi,
);

/** The slices that survive a restart. */
export const PERSISTED_KEYS: (keyof ReturnType<typeof rootReducer>)[] = [
  hiddenDuplicatesSlice.reducerPath,
  mapSlice.reducerPath,
  notificationsSlice.reducerPath,
  proNoticeSlice.reducerPath,
  regionsSlice.reducerPath,
  sessionSlice.reducerPath,
  settingsSlice.reducerPath,
];
