import { open } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { PMTiles, TileType, type Header, type RangeResponse } from 'pmtiles';
import { z } from 'zod';
import { convertHtmlToText } from '../../utils/convertHtmlToText.js';
import { WORLD_NATIVE_ZOOM } from './tileCoordinates.js';

export const MAP_DATA_DIRECTORY = fileURLToPath(new URL('../../../assets/map', import.meta.url));
export const WORLD_MAX_DATA_ZOOM = 7;

const RASTER_TILE_TYPES = [TileType.Png, TileType.Jpeg, TileType.Webp];
const metadataSchema = z.object({ version: z.coerce.string().catch(''), attribution: z.string().catch('') });

export interface ArchivePaths {
  streetArchivePath?: string;
  satelliteArchivePath?: string;
}

export interface ArchiveSummary {
  header: Header;
  version: string;
  /** Plain text. */
  attribution: string;
}

async function readFileRange(path: string, offset: number, length: number): Promise<RangeResponse> {
  const file = await open(path);
  try {
    const bytes = new Uint8Array(length);
    await file.read(bytes, 0, length, offset);
    return { data: bytes.buffer };
  } finally {
    await file.close();
  }
}

export function openArchive(path: string): PMTiles {
  return new PMTiles({
    getKey: () => path,
    getBytes: (offset, length) => readFileRange(path, offset, length),
  });
}

async function readArchiveSummary(path: string): Promise<ArchiveSummary> {
  try {
    const archive = openArchive(path);
    const header = await archive.getHeader();
    const { version, attribution } = metadataSchema.parse(await archive.getMetadata());
    return { header, version, attribution: convertHtmlToText(attribution) };
  } catch (error) {
    throw new Error(`${path} is not a readable PMTiles archive`, { cause: error });
  }
}

/** Rejects an archive of another schema, which would render without roads and labels and raise no error. */
export async function validateStreetArchive(path: string): Promise<ArchiveSummary> {
  const summary = await readArchiveSummary(path);
  const { tileType, maxZoom } = summary.header;
  if (tileType !== TileType.Mvt) {
    throw new Error(`street archive ${path} has tile type ${TileType[tileType]}, expected Mvt`);
  }
  if (!summary.version.startsWith('4.')) {
    throw new Error(`street archive ${path} has schema version "${summary.version}", expected Protomaps 4.x`);
  }
  if (maxZoom < WORLD_NATIVE_ZOOM) {
    throw new Error(`street archive ${path} has maxZoom ${maxZoom}, expected at least ${WORLD_NATIVE_ZOOM}`);
  }
  return summary;
}

export async function validateSatelliteArchive(path: string): Promise<ArchiveSummary> {
  const summary = await readArchiveSummary(path);
  const { tileType } = summary.header;
  if (!RASTER_TILE_TYPES.includes(tileType)) {
    throw new Error(
      `satellite archive ${path} has tile type ${TileType[tileType]}, expected Png, Jpeg or Webp`,
    );
  }
  return summary;
}
