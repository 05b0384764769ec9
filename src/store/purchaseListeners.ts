import { isAnyOf } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { appForegrounded, appStarted, connectivityChanged, realtimeConnected, signedIn } from './actions';
import { selectIsOnline } from './deviceSlice';
import { recordPurchases, recordUnfinishedPurchases } from './purchaseThunks';
import { selectIsSignedIn } from './sessionSlice';
import type { StartAppListening } from './types';

export function registerPurchaseListeners(startListening: StartAppListening): void {
  startListening({
    actionCreator: appStarted,
    effect: (_action, { dispatch, extra }) => {
      extra.services.billing.onPurchase(purchase => dispatch(recordPurchases([purchase])));
    },
  });

  // realtimeConnected signals that the server is back after an outage that the device's network did not have.
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded, connectivityChanged, realtimeConnected, signedIn),
    effect: async (_action, { dispatch, getState }) => {
      if (selectIsSignedIn(getState()) && selectIsOnline(getState())) {
        // A device without a store is not an error, and the next of these actions tries again.
        await dispatch(recordUnfinishedPurchases()).catch(() => undefined);
      }
    },
  });

  // Members cancel or fix a payment in the store's app, and then return.
  startListening({
    actionCreator: appForegrounded,
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.invalidateTags(['Subscription']));
    },
  });
}
