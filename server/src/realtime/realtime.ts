import type { Database } from '../database/database.js';

/** Events carry ids only, so that the routes remain the single place where visibility is applied. */
export interface RealtimeEvent {
  name: 'notification:new' | 'notification:changed' | 'feed:new' | 'comment:new';
  id: string;
  placeId?: string;
}

export type Room = 'everyone' | 'fullAccess' | `user:${string}` | `session:${string}` | `place:${string}`;

/** Both methods take effect when `database` commits, in every server process. */
export interface Realtime {
  emitEvent(database: Database, room: Room, event: RealtimeEvent): void;
  disconnectRoom(database: Database, room: Room): void;
}
