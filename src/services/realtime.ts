export type RealtimeEventName = 'notification:new' | 'notification:changed' | 'feed:new' | 'comment:new';

/** Events carry ids only; the app fetches the content through the API. */
export interface RealtimeEvent {
  name: RealtimeEventName;
  id: string;
  placeId?: string;
}

export interface RealtimeListeners {
  /** Called on the first connection and on each reconnection. */
  onConnect(): void;
  onEvent(event: RealtimeEvent): void;
}

export interface RealtimeConnection {
  /** Receives `comment:new` for `placeId` until the returned function is called. */
  subscribeToPlace(placeId: string): () => void;
  close(): void;
}

export interface Realtime {
  openConnection(sessionToken: string | null, listeners: RealtimeListeners): RealtimeConnection;
}
