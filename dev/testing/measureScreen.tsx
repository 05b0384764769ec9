import { cleanup, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { configure, measureRenders } from 'reassure';
import { baseApi } from '../../src/api/baseApi';
import { createFakeServices } from '../fakes/createFakeServices';
import { SAFE_AREA_METRICS } from './renderWithProviders';
import { SingleScreenApp } from './SingleScreenApp';
import { startStore, type StoreOptions, type TestApp } from './startStore';

configure({
  runs: 3,
  // Given a render result, Reassure serialises the tree of each commit, with the fibers in a list's element props.
  testingLibrary: { render: element => void render(element), cleanup },
});

interface ScreenMeasurement extends Omit<StoreOptions, 'services'> {
  /** An accessibility label or a text that shows when the screen's data has loaded. */
  loadedContent: { label: string | RegExp } | { text: string };
  interact?(app: TestApp): Promise<void> | void;
}

function waitForRequests({ store }: TestApp): Promise<void> {
  return waitFor(() => expect(store.dispatch(baseApi.util.getRunningQueriesThunk())).toHaveLength(0));
}

/** Measures the renders of `element` from its mount until `interact` ends. Each run has a new store and cache. */
export async function measureScreen(
  element: ReactElement,
  { loadedContent, interact, ...storeOptions }: ScreenMeasurement,
): Promise<void> {
  let app: TestApp;

  function Providers({ children }: { children: ReactNode }): React.JSX.Element {
    return (
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <SingleScreenApp {...app}>{children}</SingleScreenApp>
      </SafeAreaProvider>
    );
  }

  await measureRenders(element, {
    wrapper: Providers,
    async beforeEach() {
      const services = createFakeServices();
      services.location.permission = 'granted';
      app = await startStore({ ...storeOptions, services });
    },
    async scenario() {
      await ('label' in loadedContent
        ? screen.findByLabelText(loadedContent.label)
        : screen.findByText(loadedContent.text));
      await waitForRequests(app);
      await interact?.(app);
      await waitForRequests(app);
    },
  });
}
