import { describe, expect, it, vi } from 'vitest';
import { openTileDiskCache } from '../../src/modules/tiles/tileDiskCache.js';
import { createTileLoader } from '../../src/modules/tiles/tileLoader.js';
import { createTemporaryPath } from './archiveFactory.js';

const TILE = { style: 'light', z: 3, x: 1, y: 2 } as const;

async function createLoaderOptions() {
  return {
    cache: await openTileDiskCache(createTemporaryPath(), 100_000),
    dataVersion: 'v1',
    renderTile: vi.fn(async ({ style }) => Buffer.from(style)),
    logger: { warn: vi.fn() },
  };
}

describe('tile loader', () => {
  it('renders once for concurrent requests', async () => {
    const options = await createLoaderOptions();
    const loadTile = createTileLoader(options);

    await Promise.all([loadTile(TILE), loadTile(TILE), loadTile(TILE)]);

    expect(options.renderTile).toHaveBeenCalledOnce();
  });

  it('reads a repeated request from the cache', async () => {
    const options = await createLoaderOptions();
    await createTileLoader(options)(TILE);

    await createTileLoader(options)(TILE);

    expect(options.renderTile).toHaveBeenCalledOnce();
  });

  it('caches each style separately', async () => {
    const loadTile = createTileLoader(await createLoaderOptions());
    await loadTile({ ...TILE, style: 'satellite' });

    expect(String(await loadTile(TILE))).toBe('light');
  });

  it('renders again after the data changes', async () => {
    const options = await createLoaderOptions();
    await createTileLoader(options)(TILE);

    await createTileLoader({ ...options, dataVersion: 'v2' })(TILE);

    expect(options.renderTile).toHaveBeenCalledTimes(2);
  });

  it('renders again after a failure', async () => {
    const options = await createLoaderOptions();
    const loadTile = createTileLoader(options);
    options.renderTile.mockRejectedValueOnce(new Error('worker exited'));
    await expect(loadTile(TILE)).rejects.toThrow('worker exited');

    expect(String(await loadTile(TILE))).toBe('light');
  });

  it('returns the image when the cache cannot be written', async () => {
    const options = await createLoaderOptions();
    vi.spyOn(options.cache, 'write').mockRejectedValue(new Error('ENOSPC'));

    expect(String(await createTileLoader(options)(TILE))).toBe('light');
  });
});
