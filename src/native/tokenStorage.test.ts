import * as Keychain from 'react-native-keychain';
import { createTokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const tokenStorage = createTokenStorage('app.vestige.session');

it('returns null if the keychain has no entry', async () => {
  jest.mocked(Keychain.getGenericPassword).mockResolvedValue(false);

  expect(await tokenStorage.getToken()).toBeNull();
});

it('stores the token for this device only', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValue({ service: 'app.vestige.session' });

  await tokenStorage.setToken('secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'session',
    'secret',
    expect.objectContaining({ accessible: 'thisDeviceOnly' }),
  );
});

it('rejects if the keychain does not store the token', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValue(false);

  await expect(tokenStorage.setToken('secret')).rejects.toThrow('did not store');
});
