import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { CommonActions } from '@react-navigation/native';
import { clear } from 'idb-keyval';
import { TextInput } from 'react-native';
import { App } from '../../App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createStore } from '../../src/store/createStore';
import { presetApp } from '../presetApp';
import { DeviceScreen } from './DeviceScreen';
import { findLayoutProblems } from './layout/findLayoutProblems';
import { simulateFontScale } from './layout/simulateFontScale';
import { waitForIdleStorage } from './services/browserStorage';
import { createBrowserServices } from './services/createBrowserServices';
import { failRequestsWhileOffline } from './services/failRequestsWhileOffline';
import { incomingUrls, systemActions } from './services/system';
import { getSettings, updateSettings } from './settings';

/** Builds the browser stand-ins, publishes `window.device` and returns the app's root element. */
export async function bootDevice(): Promise<React.JSX.Element> {
  failRequestsWhileOffline();
  // The bottom sheet calls this React Native function, which react-native-web has under its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
  document.fonts.add(new FontFace('Ionicons', `url(${ioniconsUrl})`));
  const services = await createBrowserServices();
  const { preset, fontScale } = getSettings();
  if (fontScale !== 1) {
    simulateFontScale(fontScale);
  }
  if (preset) {
    await presetApp(services, preset);
    updateSettings({ preset: null });
  }

  window.device = {
    updateSettings,
    openLink: path => incomingUrls.emit(services.apiUrl + path),
    isNavigationReady: () => navigationRef.isReady(),
    navigate: (routeName, params) =>
      navigationRef.dispatch(CommonActions.navigate(routeName, params, { pop: routeName === 'Main' })),
    deliverPushMessage: message => services.push.messages.emit(message),
    approvePendingPurchases: () => services.billing.approvePendingPurchases(),
    waitForIdleStorage,
    listStorageKeys: () => services.storage.getAllKeys(),
    async eraseData() {
      localStorage.clear();
      await Promise.all([clear(), services.files.removeAllFiles()]);
    },
    findLayoutProblems,
    systemActions,
  };

  return (
    <DeviceScreen>
      <App services={services} store={createStore(services)} />
    </DeviceScreen>
  );
}
