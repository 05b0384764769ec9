import type { GetTileStylesApiResponse } from '../../api/generatedApi';
import type { TileLayer, TileSource } from '../../services/mapView';
import type { ColorScheme } from '../../styles';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
export const BUNDLED_NATIVE_ZOOM = 5;
/** Every server has data of the whole world up to this zoom. */
const WORLD_NATIVE_ZOOM = 10;
/** The phone's map view draws nothing for a tile that is enlarged by more levels. */
const MAX_OVERZOOM = 8;
/** This many levels past the end of the map's data, too few features are left for orientation. */
const LEGIBLE_OVERZOOM = 3;

export type TileStyles = GetTileStylesApiResponse;

export function createTileLayer(
  id: string,
  source: TileSource,
  minZoom: number,
  maxNativeZoom: number,
): TileLayer {
  return {
    // Android reads maxNativeZoom only at mount, so it is part of the layer's identity.
    id: `${id}-${maxNativeZoom}`,
    source,
    minZoom,
    maxZoom: Math.min(maxNativeZoom + MAX_OVERZOOM, MAX_ZOOM),
    maxNativeZoom,
  };
}

/** The world layer lies under the detail layer, so a detail tile that is missing shows its ancestor. */
function createServerLayers(style: keyof TileStyles, urlTemplate: string, minZoom: number): TileLayer[] {
  const source: TileSource = { type: 'url', urlTemplate };
  return [
    createTileLayer(`world-${style}`, source, minZoom, WORLD_NATIVE_ZOOM),
    createTileLayer(`detail-${style}`, source, WORLD_NATIVE_ZOOM + 1, MAX_ZOOM),
  ];
}

export function getStandardLayers(apiUrl: string, scheme: ColorScheme): TileLayer[] {
  return createServerLayers(scheme, `${apiUrl}/tiles/${scheme}/{z}/{x}/{y}`, BUNDLED_NATIVE_ZOOM + 1);
}

export function getSatelliteLayers(apiUrl: string, token: string): TileLayer[] {
  // UrlTile cannot send headers, so the token is a query parameter.
  const urlTemplate = `${apiUrl}/tiles/satellite/{z}/{x}/{y}?token=${encodeURIComponent(token)}`;
  return createServerLayers('satellite', urlTemplate, 0);
}

export function getMaxLegibleZoom(style: keyof TileStyles, tileStyles?: TileStyles): number {
  const nativeZoom = Math.max(tileStyles?.[style].maxNativeZoom ?? 0, WORLD_NATIVE_ZOOM);
  return Math.min(nativeZoom + LEGIBLE_OVERZOOM, MAX_ZOOM);
}
