import type { Logger } from 'pino';
import type { TileRequest } from './tileCoordinates.js';
import type { TileDiskCache } from './tileDiskCache.js';

/** `clientAddress` is absent for a tile that the server itself needs. */
export type TileLoader = (tile: TileRequest, clientAddress?: string) => Promise<Buffer>;

export interface TileLoaderOptions {
  cache: TileDiskCache;
  /** Part of every cache key, so that tiles drawn from other data are not served. */
  dataVersion: string;
  renderTile: TileLoader;
  logger: Pick<Logger, 'warn'>;
}

/** Creates a function that reads a tile from the cache or renders it, once for all concurrent callers. */
export function createTileLoader({ cache, dataVersion, renderTile, logger }: TileLoaderOptions): TileLoader {
  const pendingImages = new Map<string, Promise<Buffer>>();

  async function readOrRenderTile(key: string, tile: TileRequest, clientAddress?: string): Promise<Buffer> {
    const cachedImage = await cache.read(key);
    if (cachedImage) {
      return cachedImage;
    }
    const image = await renderTile(tile, clientAddress);
    await cache.write(key, image).catch((error: NodeJS.ErrnoException) => {
      // The error's message is not logged, because its file name tells where somebody is looking.
      logger.warn({ code: error.code }, 'writing to the tile cache failed');
    });
    return image;
  }

  return (tile, clientAddress) => {
    const key = [dataVersion, tile.style, tile.z, tile.x, tile.y].join('-');
    const image =
      pendingImages.get(key) ??
      readOrRenderTile(key, tile, clientAddress).finally(() => pendingImages.delete(key));
    pendingImages.set(key, image);
    return image;
  };
}
