import { ApiError } from '../../http/apiError.js';
import type { TileLoader } from './tileLoader.js';

const RETRY_AFTER_SECONDS = 5;

/**
 * Keeps one client from filling the render queue. It limits pending tiles instead of a rate, because a region
 * download requests thousands of tiles, a few at a time.
 */
export function limitClientRenders(renderTile: TileLoader, maxPendingCount: number): TileLoader {
  const pendingRenders = new Set<{ clientAddress: string }>();

  return async (tile, clientAddress) => {
    if (clientAddress === undefined) {
      return renderTile(tile);
    }
    const clientRenders = [...pendingRenders].filter(render => render.clientAddress === clientAddress);
    if (clientRenders.length >= maxPendingCount) {
      throw new ApiError('rate_limited', `a client may have ${maxPendingCount} tiles in the render queue`, {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    const render = { clientAddress };
    pendingRenders.add(render);
    return renderTile(tile).finally(() => pendingRenders.delete(render));
  };
}
