import type { AppThunk } from '../store/types';
import type { OfflineAccount } from './offlineAccount';

/** Gives thunks and listeners the current account's cache, queue and drafts. */
export function getOfflineAccount(): AppThunk<OfflineAccount> {
  return (_dispatch, _getState, { offline }) => {
    if (!offline.account) {
      throw new Error('getOfflineAccount was called before appStarted');
    }
    return offline.account;
  };
}
