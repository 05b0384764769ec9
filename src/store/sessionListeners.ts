import { isAnyOf } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';
import { baseApi } from '../api/baseApi';
import { api } from '../api/generatedApi';
import {
  appForegrounded,
  appStarted,
  proLapsed,
  realtimeConnected,
  signedIn,
  signedOut,
  userRefreshed,
} from './actions';
import { revokeEndedSessions } from './sessionRevocation';
import { selectIsPro, selectIsReviewer, selectUserId } from './sessionSlice';
import { confirmEntitlement, restoreSession } from './sessionThunks';
import type { RootState, StartAppListening } from './types';

function isSameMember(state: RootState, previousState: RootState): boolean {
  return selectUserId(state) !== null && selectUserId(state) === selectUserId(previousState);
}

function hasAccessChanged(state: RootState, previousState: RootState): boolean {
  return (
    isSameMember(state, previousState) &&
    (selectIsPro(state) !== selectIsPro(previousState) ||
      selectIsReviewer(state) !== selectIsReviewer(previousState))
  );
}

export function registerSessionListeners(startListening: StartAppListening): void {
  startListening({
    type: REMEMBER_REHYDRATED,
    effect: async (_action, { dispatch }) => {
      await dispatch(restoreSession()).finally(() => dispatch(appStarted()));
    },
  });

  startListening({
    matcher: isAnyOf(appStarted, appForegrounded, realtimeConnected),
    effect: (_action, { dispatch }) => dispatch(confirmEntitlement()),
  });

  startListening({
    actionCreator: realtimeConnected,
    effect: (_action, { dispatch }) => dispatch(revokeEndedSessions()),
  });

  for (const endpoint of [api.endpoints.updateMe, api.endpoints.blockMember, api.endpoints.unblockMember]) {
    startListening({
      matcher: endpoint.matchFulfilled,
      effect: (action, { dispatch }) => {
        dispatch(userRefreshed(action.payload));
      },
    });
  }

  startListening({
    actionCreator: signedIn,
    effect: (action, { extra }) => extra.services.tokenStorage.setToken(action.payload.token),
  });

  startListening({
    actionCreator: signedOut,
    effect: async (_action, { dispatch, extra }) => {
      dispatch(baseApi.util.resetApiState());
      await extra.services.tokenStorage.removeToken();
    },
  });

  // A reconnection refetches every visible query and drops the others. Unlike a reset, it keeps the
  // screen mounted, with its typed text and the action that is about to resume.
  startListening({
    predicate: (action, state, previousState) =>
      signedIn.match(action) || hasAccessChanged(state, previousState),
    effect: async (_action, { dispatch }) => {
      const runningQueries = dispatch(baseApi.util.getRunningQueriesThunk());
      dispatch(baseApi.internalActions.onOnline());
      // A query that is in flight is skipped, and its response is for the previous access.
      if (runningQueries.length > 0) {
        await Promise.all(runningQueries);
        dispatch(baseApi.internalActions.onOnline());
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      isSameMember(state, previousState) && selectIsPro(previousState) && !selectIsPro(state),
    effect: (_action, { dispatch }) => {
      dispatch(proLapsed());
    },
  });
}
