import type { Server, Socket } from 'socket.io';
import type { Context } from '../context.js';
import { ApiError } from '../http/apiError.js';
import { idSchema } from '../http/schemas.js';
import type { Member, Viewer } from '../modules/auth/viewer.js';
import type { Room } from './realtime.js';
import { authorizePlaceRoom, authorizeSocket } from './socketAuthorization.js';

const MAX_ROOM_COUNT = 20;

function getViewerRooms(viewer: Viewer | Member): Room[] {
  const memberRooms: Room[] =
    'sessionId' in viewer ? [`user:${viewer.userId}`, `session:${viewer.sessionId}`] : [];
  const tierRooms: Room[] = viewer.hasFullAccess ? ['fullAccess'] : [];
  return ['everyone', ...memberRooms, ...tierRooms];
}

async function subscribeToPlace(context: Context, socket: Socket, input: unknown): Promise<void> {
  const placeId = idSchema.parse(input);
  await authorizePlaceRoom(context, socket, placeId);
  if (socket.connected && socket.rooms.size < MAX_ROOM_COUNT) {
    await socket.join(`place:${placeId}`);
  }
}

export function acceptSockets(io: Server, context: Context): void {
  io.use((socket, next) => {
    authorizeSocket(context, socket).then(
      viewer => {
        socket.data.userId = viewer.userId;
        socket.data.rooms = getViewerRooms(viewer);
        next();
      },
      // The client treats a refusal as final, but reconnects after a closed transport.
      (error: Error) => (error instanceof ApiError ? next(new Error(error.code)) : socket.conn.close()),
    );
  });
  io.on('connection', socket => {
    socket.join(socket.data.rooms);
    socket.on('place:subscribe', (placeId: unknown, acknowledge?: unknown) => {
      subscribeToPlace(context, socket, placeId)
        .catch((error: Error) => context.logger.debug({ err: error }, 'Place subscription refused'))
        .finally(() => typeof acknowledge === 'function' && acknowledge());
    });
    socket.on('place:unsubscribe', (placeId: unknown) => {
      socket.leave(`place:${idSchema.safeParse(placeId).data}`);
    });
  });
}
