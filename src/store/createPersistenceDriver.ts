import type { Driver } from 'redux-remember';
import type { KeyValueStorage } from '../services/storage';

/** Skips repeated writes: redux-remember saves a changed slice again on every action until a write finishes. */
export function createPersistenceDriver(storage: KeyValueStorage): Driver {
  const writtenValues = new Map<string, string>();
  return {
    getItem: key => storage.getItem(key),
    async setItem(key, value: string) {
      if (writtenValues.get(key) !== value) {
        writtenValues.set(key, value);
        await storage.setItem(key, value);
      }
    },
  };
}
