import { describe, expect, it } from 'vitest';
import { validateSatelliteArchive, validateStreetArchive } from '../../src/modules/tiles/archives.js';
import { describeTileStyles } from '../../src/modules/tiles/tileStyles.js';
import { createSatelliteArchive, createStreetArchive } from './archiveFactory.js';

async function createImagerySummary(zoom: number, attribution?: string) {
  return validateSatelliteArchive(
    await createSatelliteArchive([{ z: zoom, x: 0, y: 0, color: 'red' }], attribution),
  );
}

describe('describeTileStyles', () => {
  it('raises the native zoom to 18 with a street archive', async () => {
    const street = await validateStreetArchive(await createStreetArchive([{ z: 15, x: 0, y: 0 }]));

    expect(describeTileStyles({ street }).dark.maxNativeZoom).toBe(18);
  });

  it('raises only the native zoom of the satellite style with a satellite archive', async () => {
    const styles = describeTileStyles({ satellite: await createImagerySummary(16) });

    expect(styles).toMatchObject({ light: { maxNativeZoom: 10 }, satellite: { maxNativeZoom: 16 } });
  });

  it('credits the source of the satellite archive', async () => {
    const styles = describeTileStyles({ satellite: await createImagerySummary(16, 'Survey Office') });

    expect(styles.satellite.attribution).toMatch(/OpenStreetMap.*, Survey Office$/);
  });
});
