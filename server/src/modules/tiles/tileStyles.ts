import type { ArchiveSummary } from './archives.js';
import { MAX_TILE_ZOOM, WORLD_NATIVE_ZOOM, type TileStyle } from './tileCoordinates.js';
import type { TileStyleDescription, TileStyleDescriptions } from './tiles.schemas.js';

const WORLD_ATTRIBUTION = '© OpenStreetMap contributors, GeoNames, Natural Earth, NASA';

// Mean sizes of tiles near randomly chosen towns, for zooms 0 to 12.
const WORLD_TILE_KILOBYTES: Record<TileStyle, number[]> = {
  light: [13.5, 13.8, 23.9, 27.5, 26.7, 21.5, 15.8, 20.2, 17.2, 12.8, 9.2, 5.6, 2.7],
  dark: [9.2, 9.4, 19.3, 21.6, 21.7, 17.9, 12.9, 17.7, 15.2, 11.2, 8.2, 5, 2.3],
  satellite: [32.2, 34.3, 45.7, 39.5, 36.1, 27.4, 20.3, 22.7, 19.7, 14.8, 11, 6.6, 3.1],
};
// Mean sizes of tiles of a city's street archive, for zooms 11 to 18.
const STREET_TILE_KILOBYTES: Record<TileStyle, number[]> = {
  light: [14.5, 17.5, 22.9, 17.9, 15, 11.2, 6.4, 3.6],
  dark: [11.7, 12.2, 19.5, 14.9, 12.2, 9.6, 5.7, 3.1],
  satellite: [15, 15.3, 24.2, 18, 13.4, 11.6, 6.9, 3.5],
};
const NEARLY_EMPTY_TILE_KILOBYTES = 1;

export interface OperatorArchives {
  street?: ArchiveSummary;
  satellite?: ArchiveSummary;
}

function getAverageTileBytes(style: TileStyle, zoom: number, hasStreets: boolean): number {
  const kilobytes =
    hasStreets && zoom > WORLD_NATIVE_ZOOM
      ? STREET_TILE_KILOBYTES[style][zoom - WORLD_NATIVE_ZOOM - 1]
      : WORLD_TILE_KILOBYTES[style][zoom];
  return Math.round(1000 * (kilobytes ?? NEARLY_EMPTY_TILE_KILOBYTES));
}

function describeBaseStyle(style: TileStyle, street?: ArchiveSummary): TileStyleDescription {
  return {
    // Vector data stays exact when it is magnified, so a street archive adds detail past its own maxZoom.
    maxNativeZoom: street ? MAX_TILE_ZOOM : WORLD_NATIVE_ZOOM,
    maxZoom: MAX_TILE_ZOOM,
    attribution: street ? `${WORLD_ATTRIBUTION}, Protomaps` : WORLD_ATTRIBUTION,
    averageTileBytes: Array.from({ length: MAX_TILE_ZOOM + 1 }, (_, zoom) =>
      getAverageTileBytes(style, zoom, street !== undefined),
    ),
  };
}

function addImagery(
  base: TileStyleDescription,
  { header, attribution }: ArchiveSummary,
): TileStyleDescription {
  const archiveTileBytes = Math.round((header.tileDataLength ?? 0) / Math.max(1, header.numTileContents));
  return {
    ...base,
    maxNativeZoom: Math.min(MAX_TILE_ZOOM, Math.max(base.maxNativeZoom, header.maxZoom)),
    attribution: attribution ? `${base.attribution}, ${attribution}` : base.attribution,
    averageTileBytes: base.averageTileBytes.map((bytes, zoom) =>
      zoom <= header.maxZoom ? Math.max(bytes, archiveTileBytes) : bytes,
    ),
  };
}

export function describeTileStyles({ street, satellite }: OperatorArchives): TileStyleDescriptions {
  const baseSatellite = describeBaseStyle('satellite', street);
  return {
    light: describeBaseStyle('light', street),
    dark: describeBaseStyle('dark', street),
    satellite: satellite ? addImagery(baseSatellite, satellite) : baseSatellite,
  };
}
