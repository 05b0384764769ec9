import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { i18n } from './i18n/i18n';
import { RealtimeProvider } from './realtime/RealtimeProvider';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import type { AppStore } from './store/createStore';
import { selectIsStarted } from './store/deviceSlice';
import { useAppSelector } from './store/hooks';
import { selectAppearance } from './store/settingsSlice';
import { ThemeProvider } from './styles';

interface AppProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

/** Everything that a screen needs, except the navigator and the safe-area insets. */
export function AppProviders({ services, store, children }: AppProvidersProps): React.JSX.Element {
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <StartGate>{children}</StartGate>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

/** Rehydration replaces the whole state, so nothing may dispatch before the app has started. */
function StartGate({ children }: { children: ReactNode }): React.JSX.Element | null {
  return useAppSelector(selectIsStarted) ? <StartedProviders>{children}</StartedProviders> : null;
}

function StartedProviders({ children }: { children: ReactNode }): React.JSX.Element {
  useAppLifecycle();
  const appearance = useAppSelector(selectAppearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeProvider scheme={appearance === 'system' ? systemScheme : appearance}>
      <RealtimeProvider>{children}</RealtimeProvider>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
