import { clearAllListeners } from '@reduxjs/toolkit';
import { waitFor } from '@testing-library/react-native';
import { baseApi } from '../../src/api/baseApi';
import { httpClient } from '../../src/api/httpClient';
import { translationApi } from '../../src/api/translationApi';
import { type AppStore, createStore } from '../../src/store/createStore';
import { selectIsStarted } from '../../src/store/deviceSlice';
import type { InMemoryApi } from '../api/startInMemoryApi';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { type AppPreset, presetApp } from '../presetApp';

export interface StoreOptions extends AppPreset {
  /** Without it, each request fails as a network error. */
  api?: InMemoryApi;
  /** Passing the services of an earlier start simulates a restart, which stops the earlier store. */
  services?: FakeServices;
}

export interface TestApp {
  services: FakeServices;
  store: AppStore;
}

// The API shares the event loop with Babel and the renderer, which can block it for longer than the timeout.
httpClient.defaults.timeout = 0;

const storesByServices = new Map<FakeServices, AppStore>();

/** Ends the store's listeners, queries, timers and access to storage, as the end of the process would. */
async function stopStore(store: AppStore): Promise<void> {
  store.dispatch(clearAllListeners());
  store.dispatch(baseApi.util.resetApiState());
  store.dispatch(translationApi.util.resetApiState());
  const account = store.dispatch((_dispatch, _getState, { offline }) => offline.account);
  await Promise.all([account?.queue.close(), account?.cache.close(), account?.drafts.close()]);
}

afterEach(async () => {
  await Promise.all([...storesByServices.values()].map(stopStore));
  storesByServices.clear();
});

// Redux Toolkit notifies its subscribers in an animation frame, which must not outlive the environment.
afterAll(() => new Promise(resolve => requestAnimationFrame(resolve)));

/** Creates a store that begins to restore the preset state, and that stops after the current test. */
export async function createTestApp({
  api,
  services = createFakeServices(),
  ...preset
}: StoreOptions): Promise<TestApp> {
  const earlierStore = storesByServices.get(services);
  if (earlierStore) {
    await stopStore(earlierStore);
  }
  if (api) {
    services.apiUrl = api.url;
  }
  if (api && preset.session) {
    api.sessions.set(preset.session.token, preset.session.user);
  }
  await presetApp(services, preset);
  const store = createStore(services);
  storesByServices.set(services, store);
  return { services, store };
}

/** Starts a store without rendering, for tests of slices, thunks and listeners. */
export async function startStore(options: StoreOptions = {}): Promise<TestApp> {
  const app = await createTestApp(options);
  await waitFor(() => expect(selectIsStarted(app.store.getState())).toBe(true));
  return app;
}
