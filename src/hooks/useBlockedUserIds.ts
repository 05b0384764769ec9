import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/sessionSlice';

/** For filtering cached content. The ids are persisted with the session, so they are there offline. */
export function useBlockedUserIds(): ReadonlySet<string> {
  const blockedUserIds = useAppSelector(state => selectUser(state)?.blockedUserIds, shallowEqual);
  return useMemo(() => new Set(blockedUserIds), [blockedUserIds]);
}
