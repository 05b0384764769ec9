import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { rememberEnhancer, rememberReducer } from 'redux-remember';
import { baseApi } from '../api/baseApi';
import '../api/registerCacheTags';
import { translationApi } from '../api/translationApi';
import type { Services } from '../services/services';
import { createPersistenceDriver } from './createPersistenceDriver';
import { registerListeners } from './registerListeners';
import { PERSISTED_KEYS, rootReducer } from './rootReducer';
import type { AppDispatch, RootState, ThunkExtra } from './types';

/** Part of every storage key. An incompatible change of a persisted slice needs a new version. */
const FORMAT_VERSION = 1;

export const STORAGE_KEY_PREFIX = `state/v${FORMAT_VERSION}/`;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Starts to restore the persisted state at once, and dispatches `appStarted` when it is complete. */
export function createStore(services: Services): AppStore {
  const extra: ThunkExtra = { services, offline: { account: null }, openTranslationBatches: new Map() };
  const { reportError } = services.crashReporter;
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({
    extra,
    onError: error => reportError(error),
  });
  registerListeners(listeners.startListening);

  return configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: getDefaultMiddleware =>
      // Both development checks walk the whole API cache on each action.
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware, translationApi.middleware),
    // The enhancer is outermost so that its rehydration action passes through the listeners.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers().prepend(
        rememberEnhancer(createPersistenceDriver(services.storage), PERSISTED_KEYS, {
          prefix: STORAGE_KEY_PREFIX,
          // The default of 100 ms would lose a finished download if the app closed right after it.
          persistThrottle: 0,
          errorHandler: reportError,
        }),
      ),
  });
}
