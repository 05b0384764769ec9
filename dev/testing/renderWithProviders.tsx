import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from '../../src/AppProviders';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createStore, type AppStore } from '../../src/store/createStore';
import type { FakeServices } from '../fakes/createFakeServices';
import { SingleScreenApp } from './SingleScreenApp';
import { prepareServices, resetStoreAfterTest, type StoreOptions } from './startStore';

export interface RenderedApp {
  services: FakeServices;
  store: AppStore;
}

export const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Renders the element that `createRoot` returns, and resolves when its navigator is ready. */
export async function renderRoot(
  createRoot: (services: FakeServices) => ReactElement,
  options: StoreOptions,
): Promise<RenderedApp> {
  const services = await prepareServices({
    ...options,
    settings: { isOnboarded: true, ...options.settings },
  });
  render(<SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>{createRoot(services)}</SafeAreaProvider>);
  const store: AppStore = screen.UNSAFE_getByType(AppProviders).props.store;
  resetStoreAfterTest(store);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  // The navigator is ready before the effects that follow the first render have run.
  await act(async () => undefined);
  return { services, store };
}

/** Renders `element` as the only screen. A test that navigates uses `renderApp`. */
export function renderWithProviders(element: ReactElement, options: StoreOptions = {}): Promise<RenderedApp> {
  return renderRoot(
    services => (
      <SingleScreenApp services={services} store={createStore(services)}>
        {element}
      </SingleScreenApp>
    ),
    options,
  );
}
