/** Events that several slices and listeners react to. */
import { createAction } from '@reduxjs/toolkit';
import type { RealtimeEvent } from '../services/realtime';
import type { SessionUser } from './sessionSlice';

/** The persisted state and the session are restored. Nothing renders before this. */
export const appStarted = createAction('app/started');
export const appForegrounded = createAction('app/foregrounded');
export const connectivityChanged = createAction<boolean>('app/connectivityChanged');

export const signedIn = createAction('session/signedIn', (token: string, user: SessionUser) => ({
  payload: { token, user, requestedAt: Date.now() },
}));

export const userRefreshed = createAction(
  'session/userRefreshed',
  (user: SessionUser, requestedAt: number = Date.now()) => ({
    payload: { user, requestedAt },
  }),
);

/** Every slice with account data resets on this. After `expired`, unsent work waits for the next sign-in. */
export const signedOut = createAction<{ userId: string; reason: 'requested' | 'expired' }>(
  'session/signedOut',
);

/** The signed-in member lost Pro, so Pro content must leave the device. */
export const proLapsed = createAction('session/proLapsed');

/** The server answered `pro_required` and the caller does not handle it. */
export const proRequired = createAction('session/proRequired');

/** Events may have been missed before each connection. */
export const realtimeConnected = createAction('realtime/connected');
export const realtimeEventReceived = createAction<RealtimeEvent>('realtime/eventReceived');
