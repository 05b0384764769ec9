import type { GetTileStylesApiResponse } from '../../api/generatedApi';
import type { TileLayer, TileSource } from '../../services/mapView';
import type { ColorScheme } from '../../styles';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
export const BUNDLED_NATIVE_ZOOM = 5;
/** Every server has tiles of the whole world up to this zoom. */
const WORLD_NATIVE_ZOOM = 10;
/** The phone's map view draws nothing for a tile that is enlarged by more levels. */
const MAX_OVERZOOM = 8;
/** Enlarged by more levels, a tile is too blurred to find one's way on. */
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

function getServerSource(apiUrl: string, style: keyof TileStyles, query = ''): TileSource {
  return { type: 'url', urlTemplate: `${apiUrl}/tiles/${style}/{z}/{x}/{y}${query}` };
}

/** The world layer lies under the street layer, so a street tile that fails shows its ancestor. */
export function getServerLayers(apiUrl: string, scheme: ColorScheme, tileStyles?: TileStyles): TileLayer[] {
  const source = getServerSource(apiUrl, scheme);
  const worldLayer = createTileLayer(`world-${scheme}`, source, BUNDLED_NATIVE_ZOOM + 1, WORLD_NATIVE_ZOOM);
  const nativeZoom = tileStyles?.[scheme].maxNativeZoom ?? WORLD_NATIVE_ZOOM;
  return nativeZoom > WORLD_NATIVE_ZOOM
    ? [worldLayer, createTileLayer(`street-${scheme}`, source, WORLD_NATIVE_ZOOM + 1, nativeZoom)]
    : [worldLayer];
}

export function getSatelliteLayer(apiUrl: string, token: string, tileStyles?: TileStyles): TileLayer {
  // UrlTile cannot send headers, so the token is a query parameter.
  const source = getServerSource(apiUrl, 'satellite', `?token=${encodeURIComponent(token)}`);
  return createTileLayer('satellite', source, 0, tileStyles?.satellite.maxNativeZoom ?? WORLD_NATIVE_ZOOM);
}

export function getMaxLegibleZoom(style: keyof TileStyles, tileStyles?: TileStyles): number {
  const nativeZoom = Math.max(tileStyles?.[style].maxNativeZoom ?? 0, WORLD_NATIVE_ZOOM);
  return Math.min(nativeZoom + LEGIBLE_OVERZOOM, MAX_ZOOM);
}
