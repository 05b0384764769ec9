import { createHash } from 'node:crypto';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Logger } from 'pino';
import type { Config } from '../../config.js';
import { MAP_DATA_DIRECTORY, validateSatelliteArchive, validateStreetArchive } from './archives.js';
import { limitClientRenders } from './clientRenderLimit.js';
import { createRenderPool } from './renderPool.js';
import { openTileDiskCache } from './tileDiskCache.js';
import { createTileLoader, type TileLoader } from './tileLoader.js';
import type { TileStyleDescriptions } from './tiles.schemas.js';
import { describeTileStyles } from './tileStyles.js';

const RENDERER_DIRECTORY = fileURLToPath(new URL('./rendering', import.meta.url));
const MAX_PENDING_TILES_PER_WORKER = 128;
/** The tiles of two phone screens. */
const MAX_PENDING_TILES_PER_CLIENT = 48;
const WORKER_IDLE_TIMEOUT_MS = 60_000;

export interface TileProvider {
  styles: TileStyleDescriptions;
  loadTile: TileLoader;
  close(): Promise<void>;
}

/** Changes whenever the renderer, the built-in data or an operator's archive is replaced. */
async function computeDataVersion(archivePaths: string[]): Promise<string> {
  const paths = [...archivePaths];
  for (const directory of [MAP_DATA_DIRECTORY, RENDERER_DIRECTORY]) {
    paths.push(...(await readdir(directory)).map(name => join(directory, name)));
  }
  const hash = createHash('sha256');
  for (const path of paths) {
    const { size, mtimeMs } = await stat(path);
    hash.update(`${path}:${size}:${mtimeMs}\n`);
  }
  return hash.digest('hex').slice(0, 12);
}

/** Rejects if an operator's archive is unusable, so that the server fails at start instead of on a request. */
export async function createTileProvider(config: Config, logger: Logger): Promise<TileProvider> {
  const { STREET_ARCHIVE_PATH: streetArchivePath, SATELLITE_ARCHIVE_PATH: satelliteArchivePath } = config;
  const styles = describeTileStyles({
    street: streetArchivePath ? await validateStreetArchive(streetArchivePath) : undefined,
    satellite: satelliteArchivePath ? await validateSatelliteArchive(satelliteArchivePath) : undefined,
  });
  const dataVersion = await computeDataVersion(
    [streetArchivePath, satelliteArchivePath].filter(path => path !== undefined),
  );
  const cache = await openTileDiskCache(config.TILE_CACHE_DIRECTORY, config.TILE_CACHE_MEGABYTES * 1_000_000);
  const pool = createRenderPool({
    archivePaths: { streetArchivePath, satelliteArchivePath },
    workerCount: config.TILE_WORKER_COUNT,
    maxPendingCount: MAX_PENDING_TILES_PER_WORKER * config.TILE_WORKER_COUNT,
    idleTimeoutMs: WORKER_IDLE_TIMEOUT_MS,
  });
  const renderTile = limitClientRenders(pool.renderTile, MAX_PENDING_TILES_PER_CLIENT);
  return {
    styles,
    loadTile: createTileLoader({ cache, dataVersion, renderTile, logger }),
    close: pool.close,
  };
}
