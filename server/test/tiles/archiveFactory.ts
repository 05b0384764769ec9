import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import sharp from 'sharp';
import { afterAll } from 'vitest';
import vtpbf from 'vt-pbf';
import type { TileCoordinates } from '../../src/modules/tiles/tileCoordinates.js';

const HEADER_BYTES = 127;
const EXTENT = 4096;

type ArchiveTile = TileCoordinates & { data: Uint8Array };

const rootDirectory = mkdtempSync(join(tmpdir(), 'vestige-tiles-'));
afterAll(() => rm(rootDirectory, { recursive: true, force: true }));

export function createTemporaryPath() {
  return join(rootDirectory, randomUUID());
}

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [128 + (value % 128), ...encodeVarint(Math.floor(value / 128))];
}

/** Writes an uncompressed PMTiles v3 archive that has only a root directory. */
async function writeArchive(tileType: TileType, tiles: ArchiveTile[], metadata: object) {
  const entries = tiles
    .map(({ z, x, y, data }) => ({ id: zxyToTileId(z, x, y), data }))
    .sort((left, right) => left.id - right.id);
  const idDeltas = entries.map(({ id }, index) => id - (entries[index - 1]?.id ?? 0));
  const runLengths = entries.map(() => 1);
  const lengths = entries.map(({ data }) => data.length);
  // An offset is stored plus 1, and 0 means directly after the previous entry.
  const offsets = entries.map((_, index) => (index === 0 ? 1 : 0));
  const directory = Buffer.from(
    [entries.length, ...idDeltas, ...runLengths, ...lengths, ...offsets].flatMap(encodeVarint),
  );
  const leafDirectories = Buffer.alloc(0);
  const sections = [
    directory,
    Buffer.from(JSON.stringify(metadata)),
    leafDirectories,
    Buffer.concat(entries.map(({ data }) => data)),
  ];

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  let sectionOffset = HEADER_BYTES;
  sections.forEach((section, index) => {
    header.writeUInt32LE(sectionOffset, 8 + index * 16);
    header.writeUInt32LE(section.length, 16 + index * 16);
    sectionOffset += section.length;
  });
  [72, 80, 88].forEach(countOffset => header.writeUInt32LE(entries.length, countOffset));
  const zooms = tiles.map(({ z }) => z);
  header.set([Compression.None, Compression.None, tileType, Math.min(...zooms), Math.max(...zooms)], 97);

  const path = createTemporaryPath();
  await writeFile(path, Buffer.concat([header, ...sections]));
  return path;
}

/** A street archive in which one water polygon covers each of `dataTiles`. */
export function createStreetArchive(dataTiles: TileCoordinates[], version = '4.0.0') {
  // prettier-ignore
  const ring = [[0, 0], [EXTENT, 0], [EXTENT, EXTENT], [0, EXTENT], [0, 0]];
  const water = { features: [{ type: 3, geometry: [ring], tags: { kind: 'lake' } }] };
  const data = vtpbf.fromGeojsonVt({ water }, { version: 2, extent: EXTENT });
  return writeArchive(
    TileType.Mvt,
    dataTiles.map(tile => ({ ...tile, data })),
    { version },
  );
}

/** A raster archive in which each tile has `color` on its left half and is transparent on its right half. */
export async function createSatelliteArchive(
  tiles: (TileCoordinates & { color: string })[],
  attribution = '',
) {
  const archiveTiles = await Promise.all(
    tiles.map(async ({ color, ...tile }) => ({
      ...tile,
      data: await sharp({ create: { width: 128, height: 256, channels: 4, background: color } })
        .extend({ right: 128, background: 'transparent' })
        .png()
        .toBuffer(),
    })),
  );
  return writeArchive(TileType.Png, archiveTiles, { attribution });
}
