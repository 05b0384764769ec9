import { refreshUser } from '../api/baseQuery';
import { signedOut } from './actions';
import { revokeSession } from './sessionRevocation';
import {
  entitlementChecked,
  selectIsSignedIn,
  selectSessionToken,
  selectUserId,
  tokenRestored,
} from './sessionSlice';
import type { AppThunk } from './types';

/** Pairs the persisted user with the stored token, and discards one that lacks the other. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { tokenStorage, crashReporter } }) => {
    const userId = selectUserId(getState());
    if (!userId) {
      // The iOS keychain outlasts an uninstall.
      await tokenStorage.removeToken();
      return;
    }
    const token = await tokenStorage.getToken().catch(crashReporter.reportError);
    dispatch(token ? tokenRestored(token) : signedOut({ userId, reason: 'expired' }));
  };
}

/** Asks the server for the entitlement. Without an answer, applies the offline grace period. */
export function confirmEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) {
      return;
    }
    const { error } = await dispatch(refreshUser());
    if (error) {
      dispatch(entitlementChecked({ now: Date.now() }));
    }
  };
}

/** Ends the session on the device at once, so that it also works offline, and then on the server. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const sessionToken = selectSessionToken(getState());
    if (userId && sessionToken) {
      dispatch(signedOut({ userId, reason: 'requested' }));
      await dispatch(revokeSession(sessionToken));
    }
  };
}
