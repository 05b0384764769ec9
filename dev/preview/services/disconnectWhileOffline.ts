import type { Network } from '../../../src/services/device';
import type { Realtime, RealtimeConnection } from '../../../src/services/realtime';

interface PlaceSubscription {
  placeId: string;
  unsubscribe?: () => void;
}

/** Closes each connection when `network` goes offline, and reopens it with its subscriptions afterwards. */
export function disconnectWhileOffline(realtime: Realtime, network: Network): Realtime {
  return {
    openConnection(sessionToken, listeners) {
      const subscriptions = new Set<PlaceSubscription>();
      let connection: RealtimeConnection | null = null;
      const stopWatching = network.onConnectivityChange(isOnline => {
        connection?.close();
        connection = isOnline ? realtime.openConnection(sessionToken, listeners) : null;
        for (const subscription of subscriptions) {
          subscription.unsubscribe = connection?.subscribeToPlace(subscription.placeId);
        }
      });

      return {
        subscribeToPlace(placeId) {
          const subscription = { placeId, unsubscribe: connection?.subscribeToPlace(placeId) };
          subscriptions.add(subscription);
          return () => {
            subscriptions.delete(subscription);
            subscription.unsubscribe?.();
          };
        },
        close() {
          stopWatching();
          connection?.close();
        },
      };
    },
  };
}
