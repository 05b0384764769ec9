import type { Socket } from 'socket.io';
import type { Context } from '../context.js';
import { authorizeViewer } from '../modules/auth/authorization.service.js';
import type { Member, Viewer } from '../modules/auth/viewer.js';
import { requireVisiblePlace } from '../modules/visibility/visibility.service.js';

export function authorizeSocket(context: Context, socket: Socket): Promise<Viewer | Member> {
  const token: unknown = socket.handshake.auth.token;
  return authorizeViewer(context, 'public', typeof token === 'string' ? token : undefined);
}

/** Throws an `ApiError` unless the socket's session may see the place now. */
export async function authorizePlaceRoom(context: Context, socket: Socket, placeId: string): Promise<void> {
  await requireVisiblePlace(context.database, await authorizeSocket(context, socket), placeId);
}
