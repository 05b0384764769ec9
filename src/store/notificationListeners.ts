import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { entriesChanged, selectQueueEntries } from '../offline/queue/queueSlice';
import type { QueuedWrite } from '../offline/queue/writes/queuedWrite';
import { appForegrounded, realtimeConnected, realtimeEventReceived } from './actions';
import { enablePush } from './pushThunks';
import { selectIsSignedIn } from './sessionSlice';
import type { StartAppListening } from './types';

/** Turns a burst of events, such as the dismissals of one undo period, into one refetch. */
const REFETCH_DEBOUNCE_MS = 200;

/** The queued writes that a reviewer or another member answers. */
const ANSWERED_WRITE_TYPES: QueuedWrite['type'][] = ['submission', 'addedPhotos', 'placeUpdate', 'comment'];

function isNotificationEvent(action: UnknownAction): boolean {
  return realtimeEventReceived.match(action) && action.payload.name.startsWith('notification:');
}

export function registerNotificationListeners(startListening: StartAppListening): void {
  startListening({
    predicate: action => realtimeConnected.match(action) || isNotificationEvent(action),
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(REFETCH_DEBOUNCE_MS);
      dispatch(baseApi.util.invalidateTags(['Notifications']));
    },
  });

  // No screen offers to retry a failed read mark or dismissal.
  startListening({
    actionCreator: realtimeConnected,
    effect: async (_action, { extra, getState }) => {
      for (const { id, write, error } of selectQueueEntries(getState())) {
        if (error && write.type === 'notificationChange') {
          await extra.offline.account?.queue.retryEntry(id);
        }
      }
    },
  });

  // The permission is first requested when the member has something to be notified about.
  startListening({
    actionCreator: entriesChanged,
    effect: async ({ payload: entries }, { dispatch, extra, subscribe, unsubscribe }) => {
      if (!entries.some(entry => ANSWERED_WRITE_TYPES.includes(entry.write.type))) {
        return;
      }
      unsubscribe();
      try {
        if ((await extra.services.push.getPermission()) === 'undetermined') {
          await dispatch(enablePush());
        }
      } finally {
        subscribe();
      }
    },
  });

  // The token can change at any launch, and the permission while the app is in the background.
  startListening({
    matcher: isAnyOf(realtimeConnected, appForegrounded),
    effect: async (_action, { dispatch, extra, getState }) => {
      if (selectIsSignedIn(getState()) && (await extra.services.push.getPermission()) === 'granted') {
        await dispatch(enablePush());
      }
    },
  });
}
