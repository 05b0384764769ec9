import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { baseApi } from '../../src/api/baseApi';
import { AppProviders } from '../../src/AppProviders';
import { OverlayProvider } from '../../src/components/common/OverlayProvider';
import { ScreenOverlays } from '../../src/components/layout/ScreenOverlays';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { AppStore } from '../../src/store/createStore';
import { createStore } from '../../src/store/createStore';
import type { InMemoryApi } from '../api/startInMemoryApi';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { presetApp, type AppPreset } from '../presetApp';

export interface RenderOptions extends AppPreset {
  /** Without it, each request fails as a network error. */
  api?: InMemoryApi;
  /** Passing the services of an earlier render simulates a restart. */
  services?: FakeServices;
}

export interface RenderedApp {
  services: FakeServices;
  store: AppStore;
}

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const Stack = createNativeStackNavigator();
const stores: AppStore[] = [];

// RTK Query's eviction timers would keep Jest running.
afterEach(() => {
  act(() => stores.splice(0).forEach(store => store.dispatch(baseApi.util.resetApiState())));
});

/** Renders the element that `createRoot` returns, and resolves when its navigator is ready. */
export async function renderRoot(
  createRoot: (services: FakeServices) => ReactElement,
  { api, services = createFakeServices(), session, settings }: RenderOptions,
): Promise<RenderedApp> {
  if (api) {
    services.apiUrl = api.url;
  }
  if (api && session) {
    api.sessions.set(session.token, session.user);
  }
  await presetApp(services, { session, settings: { isOnboarded: true, ...settings } });
  render(<SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>{createRoot(services)}</SafeAreaProvider>);
  const store: AppStore = screen.UNSAFE_getByType(AppProviders).props.store;
  stores.push(store);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { services, store };
}

/** Renders `element` as the only screen. A test that navigates uses `renderApp`. */
export function renderWithProviders(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<RenderedApp> {
  return renderRoot(
    services => (
      <AppProviders services={services} store={createStore(services)}>
        <OverlayProvider>
          <NavigationContainer ref={navigationRef}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Test">{() => <ScreenOverlays>{element}</ScreenOverlays>}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </OverlayProvider>
      </AppProviders>
    ),
    options,
  );
}
