import { describe, expect, it, onTestFinished } from 'vitest';
import { createRenderPool } from '../../src/modules/tiles/renderPool.js';

const TILE = { style: 'light', z: 6, x: 8, y: 36 } as const;

function createPool(idleTimeoutMs: number) {
  const pool = createRenderPool({ archivePaths: {}, workerCount: 1, maxPendingCount: 1, idleTimeoutMs });
  onTestFinished(() => pool.close());
  return pool;
}

describe('render pool', () => {
  it('starts no worker before the first request', () => {
    expect(createPool(1).getWorkerCount()).toBe(0);
  });

  it('stops the worker after the idle timeout', async () => {
    const pool = createPool(1);

    await pool.renderTile(TILE);

    await expect.poll(() => pool.getWorkerCount()).toBe(0);
  });

  it('renders the same image in a new worker', async () => {
    const pool = createPool(1);
    const firstImage = await pool.renderTile(TILE);
    await expect.poll(() => pool.getWorkerCount()).toBe(0);

    expect(await pool.renderTile(TILE)).toEqual(firstImage);
  });

  it('refuses only the requests that exceed the queue limit', async () => {
    const pool = createPool(60_000);

    const concurrentResults = await Promise.allSettled([pool.renderTile(TILE), pool.renderTile(TILE)]);
    const laterResults = await Promise.allSettled([pool.renderTile(TILE)]);

    expect([...concurrentResults, ...laterResults]).toMatchObject([
      { status: 'fulfilled' },
      { status: 'rejected', reason: { code: 'unavailable', retryAfterSeconds: 5 } },
      { status: 'fulfilled' },
    ]);
  });
});
