import { createContext } from 'react';
import type { TileLayer } from '../../services/mapView';

/**
 * MapKit draws overlays in the order of their insertion, and a tile layer moves to the top when its
 * source changes. An overlay therefore takes this key of all layers up to it, and remounts with them.
 */
export function getOverlayKey(layers: TileLayer[]): string {
  return JSON.stringify(layers);
}

/** The key of all mounted tile layers, for the shapes that are drawn above them. */
export const OverlayKeyContext = createContext('');
