import type { BoundingBox, Coordinates } from '../../services/geo';
import type { MapCamera } from '../../services/mapView';
import { clamp } from '../clamp';
import { getLongitudeSpan } from './bbox';
import { getWorldSize, projectCoordinates, unprojectPoint, type WorldPoint } from './mercator';

export interface Size {
  width: number;
  height: number;
}

export interface FitOptions {
  /** Points kept free on every side. */
  padding?: number;
  maxZoom: number;
}

/** The closest camera that shows all of `bbox` in a view of `size`. */
export function fitCamera(bbox: BoundingBox, size: Size, { padding = 0, maxZoom }: FitOptions): MapCamera {
  const northWest = projectCoordinates({ lat: bbox.north, lng: bbox.west }, 0);
  const southEast = projectCoordinates({ lat: bbox.south, lng: bbox.west + getLongitudeSpan(bbox) }, 0);
  const scale = Math.min(
    Math.max(1, size.width - 2 * padding) / (southEast.x - northWest.x),
    Math.max(1, size.height - 2 * padding) / (southEast.y - northWest.y),
  );
  const center = unprojectPoint(
    { x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 },
    0,
  );
  return { ...center, zoom: clamp(Math.log2(scale), 0, maxZoom) };
}

/** The coordinates that lie `offset` points right of and below the camera's centre. */
export function getOffsetCoordinates(camera: MapCamera, offset: WorldPoint): Coordinates {
  const center = projectCoordinates(camera, camera.zoom);
  return unprojectPoint({ x: center.x + offset.x, y: center.y + offset.y }, camera.zoom);
}

/** Points from `from` to `to` on screen, across the antimeridian if that is shorter. */
export function getScreenOffset(from: Coordinates, to: Coordinates, zoom: number): WorldPoint {
  const start = projectCoordinates(from, zoom);
  const end = projectCoordinates(to, zoom);
  const worldSize = getWorldSize(zoom);
  const offsetX = end.x - start.x;
  return { x: offsetX - worldSize * Math.round(offsetX / worldSize), y: end.y - start.y };
}

export function getCameraBbox(camera: MapCamera, { width, height }: Size): BoundingBox {
  const northWest = getOffsetCoordinates(camera, { x: -width / 2, y: -height / 2 });
  const southEast = getOffsetCoordinates(camera, { x: width / 2, y: height / 2 });
  const showsAllLongitudes = width >= getWorldSize(camera.zoom);
  return {
    west: showsAllLongitudes ? -180 : northWest.lng,
    south: southEast.lat,
    east: showsAllLongitudes ? 180 : southEast.lng,
    north: northWest.lat,
  };
}
