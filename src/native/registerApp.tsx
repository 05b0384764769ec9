import { useEffect } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import type { Services } from '../services/services';
import { appForegrounded } from '../store/actions';
import { createStore, type AppStore } from '../store/createStore';
import { selectIsStarted } from '../store/deviceSlice';

export function registerApp(services: Services): void {
  // Android mounts Root again when it recreates the activity, while the store's queue and downloads still run.
  // The store is created at the first mount, because a background notification event needs none.
  let store: AppStore | undefined;

  function Root(): React.JSX.Element {
    store ??= createStore(services);

    // A recreated activity can become active before the app listens to AppState again.
    useEffect(() => {
      if (store && selectIsStarted(store.getState())) {
        store.dispatch(appForegrounded());
      }
    }, []);

    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} store={store} />
      </SafeAreaProvider>
    );
  }
  AppRegistry.registerComponent(appName, () => Root);
}
