import * as Keychain from 'react-native-keychain';
import type { TokenStorage } from '../services/storage';

/** `service` names the keychain entry. */
export function createTokenStorage(service: string): TokenStorage {
  return {
    async getToken() {
      const credentials = await Keychain.getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },

    async setToken(token) {
      const result = await Keychain.setGenericPassword('session', token, {
        service,
        // Readable while the screen is locked, and never restored from a backup to another device.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`the keychain did not store the token of service ${service}`);
      }
    },

    async removeToken() {
      await Keychain.resetGenericPassword({ service });
    },
  };
}
