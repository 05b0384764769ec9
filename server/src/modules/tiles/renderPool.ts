import { extname } from 'node:path';
import { Piscina } from 'piscina';
import { ApiError } from '../../http/apiError.js';
import type { ArchivePaths } from './archives.js';
import type { TileRequest } from './tileCoordinates.js';

// The worker has this module's extension: .ts under tsx and Vitest, .js in the build.
const WORKER_URL = new URL(`./rendering/renderWorker${extname(import.meta.url)}`, import.meta.url);
const RETRY_AFTER_SECONDS = 5;

export interface RenderPoolOptions {
  archivePaths: ArchivePaths;
  workerCount: number;
  /** Tiles that are rendering or waiting. */
  maxPendingCount: number;
  idleTimeoutMs: number;
}

export interface RenderPool {
  renderTile(tile: TileRequest): Promise<Buffer>;
  getWorkerCount(): number;
  close(): Promise<void>;
}

/** Workers start on demand and exit when idle, which releases the decoded world images. */
export function createRenderPool(options: RenderPoolOptions): RenderPool {
  const pool = new Piscina<TileRequest, Uint8Array>({
    filename: WORKER_URL.href,
    workerData: options.archivePaths,
    minThreads: 0,
    maxThreads: options.workerCount,
    idleTimeout: options.idleTimeoutMs,
    // One tile is drawn while sharp resamples or encodes another on its own threads.
    concurrentTasksPerWorker: 2,
    // Canvases are finalised on the event loop, which the default mode blocks between tasks.
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });
  let pendingCount = 0;

  return {
    async renderTile(tile) {
      if (pendingCount >= options.maxPendingCount) {
        throw new ApiError(
          'unavailable',
          `the render queue is at its limit of ${options.maxPendingCount} tiles`,
          { retryAfterSeconds: RETRY_AFTER_SECONDS },
        );
      }
      pendingCount++;
      try {
        return Buffer.from(await pool.run(tile));
      } finally {
        pendingCount--;
      }
    },
    getWorkerCount: () => pool.threads.length,
    close: () => pool.destroy(),
  };
}
