import { describe, expect, it, vi } from 'vitest';
import { limitClientRenders } from '../../src/modules/tiles/clientRenderLimit.js';

const TILE = { style: 'light', z: 6, x: 8, y: 36 } as const;
const IMAGE = Buffer.from('image');

describe('client render limit', () => {
  it('refuses the tiles of a client that exceed its limit', async () => {
    const renderTile = limitClientRenders(async () => IMAGE, 1);

    const results = await Promise.allSettled([renderTile(TILE, 'first'), renderTile(TILE, 'first')]);

    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { status: 'rejected', reason: { code: 'rate_limited', retryAfterSeconds: 5 } },
    ]);
  });

  it('counts each client separately', async () => {
    const renderTile = limitClientRenders(async () => IMAGE, 1);

    const images = await Promise.all([renderTile(TILE, 'first'), renderTile(TILE, 'second')]);

    expect(images).toEqual([IMAGE, IMAGE]);
  });

  it('stops counting a render that failed', async () => {
    const renderOnce = vi.fn(async () => IMAGE).mockRejectedValueOnce(new Error('worker exited'));
    const renderTile = limitClientRenders(renderOnce, 1);
    await expect(renderTile(TILE, 'first')).rejects.toThrow('worker exited');

    expect(await renderTile(TILE, 'first')).toBe(IMAGE);
  });
});
