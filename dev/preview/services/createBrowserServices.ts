import { createSocketRealtime } from '../../../src/realtime/createSocketRealtime';
import type { Location } from '../../../src/services/location';
import type { Services } from '../../../src/services/services';
import type { TokenStorage } from '../../../src/services/storage';
import { FakeBilling } from '../../fakes/FakeBilling';
import type { FakePush } from '../../fakes/FakePush';
import { FakeNetwork } from '../../fakes/FakeNetwork';
import { createLeafletMap } from '../map/createLeafletMap';
import { getSettings, updateSettings, watchSettings } from '../settings';
import { BlurhashCanvas } from './BlurhashCanvas';
import { BrowserFileStore } from './BrowserFileStore';
import { browserStorage } from './browserStorage';
import { disconnectWhileOffline } from './disconnectWhileOffline';
import { fileInputPicker } from './fileInputPicker';
import { BannerPush, browserLinks, createBrowserSharing } from './system';

interface BrowserServices extends Services {
  billing: FakeBilling;
  files: BrowserFileStore;
  push: FakePush;
}

function createTokenStorage(key: 'sessionToken' | 'endedSessionTokens'): TokenStorage {
  return {
    getToken: async () => getSettings()[key],
    setToken: async token => updateSettings({ [key]: token }),
    removeToken: async () => updateSettings({ [key]: null }),
  };
}

const simulatedLocation: Location = {
  getPermission: async () => getSettings().locationPermission,
  async requestPermission() {
    const { locationPermission, locationPromptResult } = getSettings();
    if (locationPermission === 'undetermined') {
      updateSettings({ locationPermission: locationPromptResult });
    }
    return getSettings().locationPermission;
  },
  async getPosition() {
    const { locationPermission, position } = getSettings();
    return locationPermission === 'granted' ? position : null;
  },
};

export async function createBrowserServices(): Promise<BrowserServices> {
  const billing = new FakeBilling(browserStorage);
  const network = new FakeNetwork();
  watchSettings(({ billingOutcome, isOnline }) => {
    billing.outcome = billingOutcome;
    network.setOnline(isOnline);
  });
  const files = new BrowserFileStore();
  await files.loadFiles();

  return {
    apiUrl: import.meta.env.VITE_API_URL,
    supportEmail: 'support@vestige.test',
    billing,
    BlurhashView: BlurhashCanvas,
    crashReporter: { reportError: console.error },
    createUuid: () => crypto.randomUUID(),
    files,
    haptics: { triggerHaptic: () => undefined },
    links: browserLinks,
    location: simulatedLocation,
    map: createLeafletMap(files),
    network,
    photoPicker: fileInputPicker,
    push: new BannerPush(),
    realtime: disconnectWhileOffline(createSocketRealtime(import.meta.env.VITE_API_URL), network),
    sharing: createBrowserSharing(files),
    storage: browserStorage,
    systemPreferences: { getLocale: () => navigator.language },
    tokenStorage: createTokenStorage('sessionToken'),
    endedSessionStorage: createTokenStorage('endedSessionTokens'),
  };
}
