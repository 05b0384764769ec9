import { writeFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { validateSatelliteArchive, validateStreetArchive } from '../../src/modules/tiles/archives.js';
import { createSatelliteArchive, createStreetArchive, createTemporaryPath } from './archiveFactory.js';

const STREET_TILE = { z: 14, x: 1, y: 1 };

describe('validateStreetArchive', () => {
  it('accepts schema version 4', async () => {
    const summary = await validateStreetArchive(await createStreetArchive([STREET_TILE], '4.14.9'));

    expect(summary).toMatchObject({ version: '4.14.9', header: { maxZoom: 14 } });
  });

  it('rejects schema version 3', async () => {
    const path = await createStreetArchive([STREET_TILE], '3.7.1');

    await expect(validateStreetArchive(path)).rejects.toThrow('"3.7.1", expected Protomaps 4.x');
  });

  it('rejects an archive with less detail than the built-in data', async () => {
    const path = await createStreetArchive([{ z: 6, x: 1, y: 1 }]);

    await expect(validateStreetArchive(path)).rejects.toThrow('maxZoom 6, expected at least 10');
  });

  it('rejects a raster archive', async () => {
    const path = await createSatelliteArchive([{ ...STREET_TILE, color: 'red' }]);

    await expect(validateStreetArchive(path)).rejects.toThrow('tile type Png, expected Mvt');
  });

  it('names a file of another format', async () => {
    const path = createTemporaryPath();
    await writeFile(path, 'SQLite format 3');

    await expect(validateStreetArchive(path)).rejects.toThrow(`${path} is not a readable PMTiles archive`);
  });

  it('names a missing file', async () => {
    const path = createTemporaryPath();

    await expect(validateStreetArchive(path)).rejects.toThrow(`${path} is not a readable PMTiles archive`);
  });
});

describe('validateSatelliteArchive', () => {
  it('rejects a vector archive', async () => {
    const path = await createStreetArchive([STREET_TILE]);

    await expect(validateSatelliteArchive(path)).rejects.toThrow('tile type Mvt, expected Png');
  });

  it('converts the attribution from HTML to text', async () => {
    const path = await createSatelliteArchive(
      [{ ...STREET_TILE, color: 'red' }],
      '<a href="/">&copy; Air &amp; Space</a>',
    );

    expect((await validateSatelliteArchive(path)).attribution).toBe('© Air & Space');
  });
});
