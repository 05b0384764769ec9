import { useEffect } from 'react';
import { AppState } from 'react-native';
import { baseApi } from '../api/baseApi';
import { useServices } from '../services/ServicesContext';
import { appForegrounded, connectivityChanged } from '../store/actions';
import { selectIsOnline } from '../store/deviceSlice';
import { useAppStore } from '../store/hooks';
import { selectIsUserStale } from '../store/sessionSlice';
import { confirmEntitlement } from '../store/sessionThunks';

const USER_CHECK_INTERVAL_MS = 5 * 60 * 1000;

/** Feeds connectivity, foreground changes and the clock into the store. */
export function useAppLifecycle(): void {
  const { network } = useServices();
  const { dispatch, getState } = useAppStore();

  useEffect(
    () =>
      network.onConnectivityChange(isOnline => {
        if (isOnline !== selectIsOnline(getState())) {
          dispatch(connectivityChanged(isOnline));
          dispatch(isOnline ? baseApi.internalActions.onOnline() : baseApi.internalActions.onOffline());
        }
      }),
    [dispatch, getState, network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        dispatch(appForegrounded());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  // Satellite tile URLs carry anonymousProToken, so it is renewed without waiting for a request.
  useEffect(() => {
    const timer = setInterval(() => {
      if (selectIsUserStale(getState(), Date.now())) {
        dispatch(confirmEntitlement());
      }
    }, USER_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, getState]);
}
