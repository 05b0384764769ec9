import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { findVisibleLabels } from '../../src/modules/tiles/rendering/labelLayout.js';
import { createTileRenderer } from '../../src/modules/tiles/rendering/tileRenderer.js';
import { createVectorDataSelector } from '../../src/modules/tiles/rendering/vectorData.js';
import { createSatelliteArchive, createStreetArchive } from './archiveFactory.js';

const PACIFIC_TILE = { z: 6, x: 8, y: 36 };
const SAHARA_TILE = { z: 14, x: 8704, y: 7168 };
const BERLIN_TILE = { z: 8, x: 137, y: 83 };
const LIGHT_WATER_RGB = [194, 215, 219];

const renderWorldTile = createTileRenderer({});

async function readPixel(image: Buffer, left = 128, top = 128) {
  return [...(await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

/** Allows 5 levels per channel for WebP's lossy compression. */
function matchColor(rgb: number[]) {
  return rgb.map(value => expect.closeTo(value, -1));
}

describe('built-in data', () => {
  it.each([
    ['light', LIGHT_WATER_RGB],
    ['dark', [18, 27, 32]],
  ] as const)('fills the ocean with the %s water colour', async (style, expectedRgb) => {
    const image = await renderWorldTile({ style, ...PACIFIC_TILE });

    expect(await readPixel(image)).toEqual(matchColor([...expectedRgb]));
  });

  it('shows the Sahara as sand in the satellite style', async () => {
    const [red, , blue] = await readPixel(await renderWorldTile({ style: 'satellite', ...SAHARA_TILE }));

    expect(red - blue).toBeGreaterThan(40);
  });

  it('draws white labels over the imagery', async () => {
    const { channels } = await sharp(await renderWorldTile({ style: 'satellite', ...BERLIN_TILE })).stats();

    expect(Math.min(...channels.map(({ max }) => max))).toBeGreaterThan(245);
  });

  it('draws the ocean from its ancestor at the highest zoom', async () => {
    const image = await renderWorldTile({
      style: 'light',
      z: 18,
      x: PACIFIC_TILE.x * 2 ** 12,
      y: PACIFIC_TILE.y * 2 ** 12,
    });

    expect(await readPixel(image)).toEqual(matchColor(LIGHT_WATER_RGB));
  });

  it.each([
    { z: 0, x: 0, y: 0 },
    { z: 10, x: 0, y: 0 },
    { z: 10, x: 1023, y: 1023 },
    { z: 18, x: 2 ** 18 - 1, y: 2 ** 18 - 1 },
  ])('renders the corner tile $z/$x/$y', async tile => {
    const metadata = await sharp(await renderWorldTile({ style: 'light', ...tile })).metadata();

    expect(metadata).toMatchObject({ format: 'webp', width: 512, height: 512 });
  });

  it('gives two adjacent tiles the same labels across their edge', async () => {
    const edgeX = 18 * 256;
    const findEdgeAnchors = async (x: number) => {
      const tile = { style: 'light', z: 5, x, y: 10 } as const;
      const labels = await findVisibleLabels(tile, await createVectorDataSelector()(tile));
      return labels
        .filter(({ bboxes }) => bboxes.some(({ minX, maxX }) => minX < edgeX && maxX > edgeX))
        .map(({ anchor }) => `${anchor.x},${anchor.y}`)
        .sort();
    };

    const westAnchors = await findEdgeAnchors(17);

    expect(westAnchors).not.toHaveLength(0);
    expect(await findEdgeAnchors(18)).toEqual(westAnchors);
  });
});

describe('street archive', () => {
  async function renderOverLake(dataTile, tile) {
    const renderTile = createTileRenderer({ streetArchivePath: await createStreetArchive([dataTile]) });
    return renderTile({ style: 'light', ...tile });
  }

  it('draws the features of the archive', async () => {
    const image = await renderOverLake({ z: 13, x: 4352, y: 3584 }, SAHARA_TILE);

    expect(await readPixel(image)).toEqual(matchColor(LIGHT_WATER_RGB));
  });

  it('draws a missing tile from its nearest ancestor', async () => {
    const image = await renderOverLake({ z: 10, x: 544, y: 448 }, SAHARA_TILE);

    expect(await readPixel(image)).toEqual(matchColor(LIGHT_WATER_RGB));
  });

  it('draws the built-in data outside the archive', async () => {
    const image = await renderOverLake({ z: 13, x: 1, y: 1 }, SAHARA_TILE);

    expect(image).toEqual(await renderWorldTile({ style: 'light', ...SAHARA_TILE }));
  });

  it('keeps the built-in data up to zoom 10', async () => {
    const tile = { z: 10, x: 544, y: 448 };

    const image = await renderOverLake({ z: 9, x: 272, y: 224 }, tile);

    expect(image).toEqual(await renderWorldTile({ style: 'light', ...tile }));
  });
});

describe('satellite archive', () => {
  const PARENT_TILE = { z: 13, x: 4352, y: 3584, color: '#0000ff' };

  async function renderOverImagery(archiveTiles, tile) {
    const renderTile = createTileRenderer({
      satelliteArchivePath: await createSatelliteArchive(archiveTiles),
    });
    return renderTile({ style: 'satellite', ...tile });
  }

  it('prefers the tile to its parent', async () => {
    const image = await renderOverImagery([PARENT_TILE, { ...SAHARA_TILE, color: '#ff0000' }], SAHARA_TILE);

    expect(await readPixel(image)).toEqual(matchColor([255, 0, 0]));
  });

  it('magnifies the matching quarter of the parent for a missing tile', async () => {
    const image = await renderOverImagery(
      [PARENT_TILE, { z: 14, x: 1, y: 1, color: '#ff0000' }],
      SAHARA_TILE,
    );

    expect(await readPixel(image, 384)).toEqual(matchColor([0, 0, 255]));
  });

  it('shows the built-in imagery through transparent pixels', async () => {
    const worldImage = await renderWorldTile({ style: 'satellite', ...SAHARA_TILE });

    const image = await renderOverImagery([{ ...SAHARA_TILE, color: '#ff0000' }], SAHARA_TILE);

    expect(await readPixel(image, 384)).toEqual(matchColor(await readPixel(worldImage, 384)));
  });

  it('draws the built-in imagery outside the archive', async () => {
    const image = await renderOverImagery([PARENT_TILE], BERLIN_TILE);

    expect(image).toEqual(await renderWorldTile({ style: 'satellite', ...BERLIN_TILE }));
  });
});
