import { mkdir, writeFile } from 'node:fs/promises';
import { zipSync, type Zippable } from 'fflate';
import { createTileRenderer } from '../src/modules/tiles/rendering/tileRenderer.js';

const BUNDLED_STYLES = ['light', 'dark'] as const;
const BUNDLED_MAX_ZOOM = 5;
const OUTPUT_DIRECTORY = new URL('../../assets/tiles/', import.meta.url);
// WebP does not compress further, and a constant timestamp keeps the output reproducible.
const ZIP_OPTIONS = { level: 0, mtime: new Date(2000, 0, 1) } as const;

const renderTile = createTileRenderer({});
await mkdir(OUTPUT_DIRECTORY, { recursive: true });

for (const style of BUNDLED_STYLES) {
  const entries: Zippable = {};
  for (let z = 0; z <= BUNDLED_MAX_ZOOM; z++) {
    for (let x = 0; x < 2 ** z; x++) {
      for (let y = 0; y < 2 ** z; y++) {
        entries[`${z}/${x}/${y}`] = await renderTile({ style, z, x, y });
      }
    }
  }
  const archive = zipSync(entries, ZIP_OPTIONS);
  await writeFile(new URL(`${style}.zip`, OUTPUT_DIRECTORY), archive);
  console.log(`${style}.zip: ${Object.keys(entries).length} tiles, ${archive.length} bytes`);
}
