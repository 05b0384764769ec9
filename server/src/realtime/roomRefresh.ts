import type { Server, Socket } from 'socket.io';
import type { Context } from '../context.js';
import { ApiError } from '../http/apiError.js';
import { VISITOR } from '../modules/auth/viewer.js';
import { findFullAccessUserIds } from '../modules/subscriptions/subscriptions.repository.js';
import { getListedPlacesById } from '../modules/visibility/visibility.service.js';
import { authorizePlaceRoom } from './socketAuthorization.js';

async function refreshFullAccessRoom({ database }: Context, sockets: Socket[]): Promise<void> {
  const userIds = await findFullAccessUserIds(
    database,
    sockets.flatMap(socket => socket.data.userId ?? []),
  );
  for (const socket of sockets.filter(({ connected }) => connected)) {
    await (userIds.has(socket.data.userId) ? socket.join('fullAccess') : socket.leave('fullAccess'));
  }
}

function listSubscribedPlaceIds(socket: Socket): string[] {
  return [...socket.rooms].flatMap(room => room.match(/^place:(.+)/)?.[1] ?? []);
}

async function leaveRefusedPlaceRoom(context: Context, socket: Socket, placeId: string): Promise<void> {
  try {
    await authorizePlaceRoom(context, socket, placeId);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    await socket.leave(`place:${placeId}`);
  }
}

/** Only a subscription to a place that a visitor cannot see costs queries of its own. */
async function refreshPlaceRooms(context: Context, sockets: Socket[]): Promise<void> {
  const subscriptions = sockets
    .filter(socket => !socket.rooms.has('fullAccess'))
    .flatMap(socket => listSubscribedPlaceIds(socket).map(placeId => ({ socket, placeId })));
  const placeIds = subscriptions.map(({ placeId }) => placeId);
  const placesById = await getListedPlacesById(context, VISITOR, placeIds);
  for (const { socket, placeId } of subscriptions) {
    if (placesById.get(placeId)?.locked !== false) {
      await leaveRefusedPlaceRoom(context, socket, placeId);
    }
  }
}

/**
 * Keeps the rooms of this process's sockets equal to their current access. It polls, because Pro ends with
 * time and operator commands run in another process. Returns a function that stops it.
 */
export function startRoomRefresh(io: Server, context: Context): () => void {
  async function refreshRooms(): Promise<void> {
    const sockets = [...io.sockets.sockets.values()];
    if (sockets.length > 0) {
      await refreshFullAccessRoom(context, sockets);
      await refreshPlaceRooms(context, sockets);
    }
  }

  const timer = setInterval(
    () => refreshRooms().catch((error: Error) => context.logger.warn({ err: error }, 'Room refresh failed')),
    context.config.SOCKET_REFRESH_INTERVAL_MS,
  );
  return () => clearInterval(timer);
}
