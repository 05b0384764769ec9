import { act, waitFor } from '@testing-library/react-native';
import { baseApi } from '../../src/api/baseApi';
import { type AppStore, createStore } from '../../src/store/createStore';
import { selectIsStarted } from '../../src/store/deviceSlice';
import type { InMemoryApi } from '../api/startInMemoryApi';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { type AppPreset, presetApp } from '../presetApp';

export interface StoreOptions extends AppPreset {
  /** Without it, each request fails as a network error. */
  api?: InMemoryApi;
  /** Passing the services of an earlier start simulates a restart. */
  services?: FakeServices;
}

const stores: AppStore[] = [];

// RTK Query's eviction timers, and the retries of an unsent write, would keep Jest running.
afterEach(() =>
  act(async () => {
    for (const store of stores.splice(0)) {
      store.dispatch(baseApi.util.resetApiState());
      await store.dispatch((_dispatch, _getState, { offline }) => offline.account?.queue.close());
    }
  }),
);

export function resetStoreAfterTest(store: AppStore): void {
  stores.push(store);
}

/** Returns services that hold what an earlier launch would have persisted, and that point at `api`. */
export async function prepareServices({
  api,
  services = createFakeServices(),
  ...preset
}: StoreOptions): Promise<FakeServices> {
  if (api) {
    services.apiUrl = api.url;
  }
  if (api && preset.session) {
    api.sessions.set(preset.session.token, preset.session.user);
  }
  await presetApp(services, preset);
  return services;
}

/** Starts a store without rendering, for tests of slices, thunks and listeners. */
export async function startStore(
  options: StoreOptions = {},
): Promise<{ services: FakeServices; store: AppStore }> {
  const services = await prepareServices(options);
  const store = createStore(services);
  resetStoreAfterTest(store);
  await waitFor(() => expect(selectIsStarted(store.getState())).toBe(true));
  return { services, store };
}
