import { Platform } from 'react-native';
import type { PermissionStatus as SystemStatus } from 'react-native-permissions';
import type { PermissionStatus } from '../services/location';
import type { KeyValueStorage } from '../services/storage';

interface SystemPermission {
  name: string;
  check(): Promise<SystemStatus>;
  request(): Promise<SystemStatus>;
}

export interface Permission {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

// The library's `denied` means that the prompt can still be shown.
const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export function createPermission(storage: KeyValueStorage, system: SystemPermission): Permission {
  const storageKey = `permissions/${system.name}`;

  return {
    async getPermission() {
      const status = STATUSES[await system.check()];
      if (status === 'granted') {
        await storage.removeItem(storageKey);
      }
      if (status !== 'denied') {
        return status;
      }
      // A check on Android cannot tell "never asked" from a refusal, so the last answer decides.
      const lastStatus = Platform.OS === 'android' ? await storage.getItem(storageKey) : null;
      return lastStatus === 'denied' || lastStatus === 'blocked' ? lastStatus : 'undetermined';
    },

    async requestPermission() {
      const status = STATUSES[await system.request()];
      await storage.setItem(storageKey, status);
      return status;
    },
  };
}
