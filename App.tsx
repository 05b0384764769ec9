import { AppProviders } from './src/AppProviders';
import { AppNavigation } from './src/navigation/AppNavigation';
import { ErrorBoundary } from './src/screens/crash/ErrorBoundary';
import type { Services } from './src/services/services';
import type { AppStore } from './src/store/createStore';

interface AppProps {
  services: Services;
  store: AppStore;
}

/** The entry point supplies the props and the safe-area insets. */
export function App({ services, store }: AppProps): React.JSX.Element {
  return (
    <AppProviders services={services} store={store}>
      <ErrorBoundary crashReporter={services.crashReporter}>
        <AppNavigation />
      </ErrorBoundary>
    </AppProviders>
  );
}
