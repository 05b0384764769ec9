import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../api/generatedApi';
import { signedIn, signedOut, userRefreshed } from './actions';

export type SessionUser = User;

/** How long Pro outlasts `proUntil` while the server cannot confirm a renewal. */
const OFFLINE_GRACE_MS = 14 * 24 * 60 * 60 * 1000;

/** `anonymousProToken` is valid for at least an hour after it is issued. */
const USER_MAX_AGE_MS = 30 * 60 * 1000;

interface SessionState {
  user: SessionUser | null;
  /** When the request that returned `user` started. */
  requestedAt: number;
}

const initialState: SessionState = { user: null, requestedAt: 0 };

/** Persisted, so that the app starts signed in without a connection. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    entitlementChecked({ user }, { payload: { now } }: PayloadAction<{ now: number }>) {
      if (user?.isPro && user.proUntil && now > Date.parse(user.proUntil) + OFFLINE_GRACE_MS) {
        user.isPro = false;
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(isAnyOf(signedIn, userRefreshed), (_state, { payload: { user, requestedAt } }) => ({
        user,
        requestedAt,
      }));
  },
  selectors: {
    selectUser: state => state.user,
    selectUserId: state => state.user?.id ?? null,
    selectIsSignedIn: state => state.user !== null,
    selectIsPro: state => state.user?.isPro ?? false,
    selectIsReviewer: state => state.user?.role === 'reviewer',
    /** Whether the server shows this member Pro-only places. */
    selectHasFullAccess: ({ user }) => user !== null && (user.isPro || user.role === 'reviewer'),
    selectAnonymousProToken: state => state.user?.anonymousProToken ?? null,
    selectUserRequestedAt: state => state.requestedAt,
    selectIsUserStale: (state, now: number) => now - state.requestedAt >= USER_MAX_AGE_MS,
  },
});

/** Apart from `sessionSlice`, because the token is persisted only in `TokenStorage`. */
export const sessionTokenSlice = createSlice({
  name: 'sessionToken',
  initialState: null as string | null,
  reducers: {
    tokenRestored: (_state, action: PayloadAction<string>) => action.payload,
  },
  extraReducers: builder => {
    builder.addCase(signedIn, (_state, action) => action.payload.token).addCase(signedOut, () => null);
  },
  selectors: { selectSessionToken: state => state },
});

export const { entitlementChecked } = sessionSlice.actions;
export const {
  selectUser,
  selectUserId,
  selectIsSignedIn,
  selectIsPro,
  selectIsReviewer,
  selectHasFullAccess,
  selectAnonymousProToken,
  selectUserRequestedAt,
  selectIsUserStale,
} = sessionSlice.selectors;
export const { tokenRestored } = sessionTokenSlice.actions;
export const { selectSessionToken } = sessionTokenSlice.selectors;
