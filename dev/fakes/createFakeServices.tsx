import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import type { Services } from '../../src/services/services';
import { FakeBilling } from './FakeBilling';
import { FakePush } from './FakePush';
import { FakeFileStore } from './FakeFileStore';
import { FakeLinks } from './FakeLinks';
import { FakeLocation } from './FakeLocation';
import { fakeMap } from './fakeMap';
import { FakeNetwork } from './FakeNetwork';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeRealtime } from './FakeRealtime';
import { FakeStorage, FakeTokenStorage } from './FakeStorage';

export interface FakeServices extends Services {
  billing: FakeBilling;
  files: FakeFileStore;
  links: FakeLinks;
  location: FakeLocation;
  network: FakeNetwork;
  photoPicker: FakePhotoPicker;
  push: FakePush;
  realtime: FakeRealtime;
  storage: FakeStorage;
  tokenStorage: FakeTokenStorage;
}

// fetch rejects this scheme without opening a socket, so every request fails as a network error.
const UNREACHABLE_API_URL = 'unreachable://api';

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return {
    apiUrl: UNREACHABLE_API_URL,
    supportEmail: 'support@vestige.test',
    billing: new FakeBilling(new FakeStorage()),
    BlurhashView: ({ style }) => <View style={style} />,
    crashReporter: { reportError: jest.fn() },
    createUuid: randomUUID,
    files: new FakeFileStore(),
    haptics: { triggerHaptic: jest.fn() },
    links: new FakeLinks(),
    location: new FakeLocation(),
    map: fakeMap,
    network: new FakeNetwork(),
    photoPicker: new FakePhotoPicker(),
    push: new FakePush(),
    realtime: new FakeRealtime(),
    sharing: {
      shareLink: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
      copyText: jest.fn(),
    },
    storage: new FakeStorage(),
    systemPreferences: { getLocale: () => 'en-US' },
    tokenStorage: new FakeTokenStorage(),
    endedSessionStorage: new FakeTokenStorage(),
    ...overrides,
  };
}
