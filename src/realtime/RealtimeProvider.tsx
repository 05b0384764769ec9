import { createContext, type ReactNode, useEffect, useState } from 'react';
import type { RealtimeConnection } from '../services/realtime';
import { useServices } from '../services/ServicesContext';
import { realtimeConnected, realtimeEventReceived } from '../store/actions';
import { selectIsOnline } from '../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectHasFullAccess, selectSessionToken } from '../store/sessionSlice';

export const RealtimeConnectionContext = createContext<RealtimeConnection | null>(null);

/** Keeps one connection per session, and turns its events into store actions. */
export function RealtimeProvider({ children }: { children: ReactNode }): React.JSX.Element {
  const { realtime } = useServices();
  const dispatch = useAppDispatch();
  const sessionToken = useAppSelector(selectSessionToken);
  const isOnline = useAppSelector(selectIsOnline);
  const hasFullAccess = useAppSelector(selectHasFullAccess);
  const [connection, setConnection] = useState<RealtimeConnection | null>(null);

  // Reopening when the network returns skips the remaining backoff delay.
  // The server assigns rooms at the handshake, so a change of `hasFullAccess` also needs a new connection.
  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    const openedConnection = realtime.openConnection(sessionToken, {
      onConnect: () => dispatch(realtimeConnected()),
      onEvent: event => dispatch(realtimeEventReceived(event)),
    });
    setConnection(openedConnection);
    return () => openedConnection.close();
  }, [dispatch, hasFullAccess, isOnline, realtime, sessionToken]);

  return <RealtimeConnectionContext value={connection}>{children}</RealtimeConnectionContext>;
}
