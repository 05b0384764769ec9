import { useState } from 'react';
import { AppProviders } from './src/AppProviders';
import { AppNavigation } from './src/navigation/AppNavigation';
import { ErrorBoundary } from './src/screens/crash/ErrorBoundary';
import type { Services } from './src/services/services';
import { createStore } from './src/store/createStore';

/** The entry point supplies `services` and the safe-area insets. */
export function App({ services }: { services: Services }): React.JSX.Element {
  const [store] = useState(() => createStore(services));
  return (
    <AppProviders services={services} store={store}>
      <ErrorBoundary crashReporter={services.crashReporter}>
        <AppNavigation />
      </ErrorBoundary>
    </AppProviders>
  );
}
