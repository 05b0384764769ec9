import type {
  Realtime,
  RealtimeConnection,
  RealtimeEvent,
  RealtimeListeners,
} from '../../src/services/realtime';

interface OpenConnection {
  sessionToken: string | null;
  listeners: RealtimeListeners;
  placeIds: Set<string>;
}

export class FakeRealtime implements Realtime {
  readonly connections = new Set<OpenConnection>();

  openConnection(sessionToken: string | null, listeners: RealtimeListeners): RealtimeConnection {
    const connection = { sessionToken, listeners, placeIds: new Set<string>() };
    this.connections.add(connection);
    return {
      subscribeToPlace: placeId => {
        connection.placeIds.add(placeId);
        return () => connection.placeIds.delete(placeId);
      },
      close: () => this.connections.delete(connection),
    };
  }

  emitConnect(): void {
    this.connections.forEach(({ listeners }) => listeners.onConnect());
  }

  /** As on the server, `comment:new` reaches only the subscribers of its place. */
  emitEvent(event: RealtimeEvent): void {
    for (const { listeners, placeIds } of this.connections) {
      if (event.name !== 'comment:new' || placeIds.has(event.placeId ?? '')) {
        listeners.onEvent(event);
      }
    }
  }
}
