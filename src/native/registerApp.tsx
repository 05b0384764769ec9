import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import type { Services } from '../services/services';

export function registerApp(services: Services): void {
  function Root(): React.JSX.Element {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} />
      </SafeAreaProvider>
    );
  }
  AppRegistry.registerComponent(appName, () => Root);
}
