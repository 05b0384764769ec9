import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUserId } from '../store/sessionSlice';
import { getOfflineAccount } from './getOfflineAccount';
import type { OfflineAccount } from './offlineAccount';

export function useOfflineAccount(): OfflineAccount {
  // Subscribes to the user id, because each account has its own instance.
  useAppSelector(selectUserId);
  return useAppDispatch()(getOfflineAccount());
}
