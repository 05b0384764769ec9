import { act, render, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { navigationRef } from '../../src/navigation/navigationRef';
import { SingleScreenApp } from './SingleScreenApp';
import { createTestApp, type StoreOptions, type TestApp } from './startStore';

export const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Renders the element that `createRoot` returns, and resolves when its navigator is ready. */
export async function renderRoot(
  createRoot: (app: TestApp) => ReactElement,
  options: StoreOptions,
): Promise<TestApp> {
  const app = await createTestApp({ ...options, settings: { isOnboarded: true, ...options.settings } });
  render(<SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>{createRoot(app)}</SafeAreaProvider>);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  // The navigator is ready before the effects that follow the first render have run.
  await act(async () => undefined);
  return app;
}

/** Renders `element` as the only screen. A test that navigates uses `renderApp`. */
export function renderWithProviders(element: ReactElement, options: StoreOptions = {}): Promise<TestApp> {
  return renderRoot(app => <SingleScreenApp {...app}>{element}</SingleScreenApp>, options);
}
