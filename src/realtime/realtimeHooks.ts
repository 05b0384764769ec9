import { useContext, useEffect } from 'react';
import { useActionListener } from '../hooks/useActionListener';
import type { RealtimeEvent, RealtimeEventName } from '../services/realtime';
import { realtimeConnected, realtimeEventReceived } from '../store/actions';
import { RealtimeConnectionContext } from './RealtimeProvider';

export function useRealtimeEvent(name: RealtimeEventName, listener: (event: RealtimeEvent) => void): void {
  useActionListener(realtimeEventReceived, ({ payload: event }) => {
    if (event.name === name) {
      listener(event);
    }
  });
}

/** Calls `listener` on each connection, which is the moment to refetch what was missed. */
export function useRealtimeConnect(listener: () => void): void {
  useActionListener(realtimeConnected, () => listener());
}

/** Makes the server send `comment:new` for `placeId` while the component is mounted. */
export function useRealtimePlace(placeId: string): void {
  const connection = useContext(RealtimeConnectionContext);
  useEffect(() => connection?.subscribeToPlace(placeId), [connection, placeId]);
}
