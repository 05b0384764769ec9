import { isAnyOf } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { refreshUser } from '../api/baseQuery';
import { appForegrounded, realtimeConnected, realtimeEventReceived } from './actions';
import { selectIsSignedIn } from './sessionSlice';
import type { StartAppListening } from './types';

/** One approval sends a notification for itself and one for each badge. */
const NOTIFICATION_DEBOUNCE_MS = 300;

export function registerAchievementListeners(startListening: StartAppListening): void {
  startListening({
    predicate: action => realtimeEventReceived.match(action) && action.payload.name === 'notification:new',
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      await delay(NOTIFICATION_DEBOUNCE_MS);
      if (selectIsSignedIn(getState())) {
        dispatch(baseApi.util.invalidateTags(['Achievements', 'Submissions']));
        await dispatch(refreshUser());
      }
    },
  });

  // The session listeners refresh the user on these actions.
  startListening({
    matcher: isAnyOf(appForegrounded, realtimeConnected),
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.invalidateTags(['Achievements']));
    },
  });
}
