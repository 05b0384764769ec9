import { io } from 'socket.io-client';
import type {
  Realtime,
  RealtimeConnection,
  RealtimeEvent,
  RealtimeEventName,
  RealtimeListeners,
} from '../services/realtime';

const EVENT_NAMES: RealtimeEventName[] = [
  'notification:new',
  'notification:changed',
  'feed:new',
  'comment:new',
];

function openConnection(
  apiUrl: string,
  token: string | null,
  listeners: RealtimeListeners,
): RealtimeConnection {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    auth: token ? { token } : {},
    forceNew: true,
    reconnectionDelay: 1000,
    reconnectionDelayMax: 30_000,
  });
  // One entry per subscriber, so a place stays subscribed until its last subscriber leaves.
  const subscribedPlaceIds: string[] = [];

  socket.on('connect', () => {
    // The server forgets the subscriptions of a closed connection.
    new Set(subscribedPlaceIds).forEach(placeId => socket.emit('place:subscribe', placeId));
    listeners.onConnect();
  });
  for (const name of EVENT_NAMES) {
    socket.on(name, (payload: Omit<RealtimeEvent, 'name'>) => listeners.onEvent({ ...payload, name }));
  }

  return {
    subscribeToPlace(placeId) {
      subscribedPlaceIds.push(placeId);
      if (socket.connected) {
        socket.emit('place:subscribe', placeId);
      }
      return () => {
        subscribedPlaceIds.splice(subscribedPlaceIds.indexOf(placeId), 1);
        if (socket.connected && !subscribedPlaceIds.includes(placeId)) {
          socket.emit('place:unsubscribe', placeId);
        }
      };
    },
    close() {
      socket.disconnect();
    },
  };
}

export function createSocketRealtime(apiUrl: string): Realtime {
  return { openConnection: (token, listeners) => openConnection(apiUrl, token, listeners) };
}
