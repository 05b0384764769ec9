import type { BoundingBox, Coordinates } from '../../services/geo';
import { clamp } from '../clamp';
import { getLongitudeSpan } from './bbox';
import { projectCoordinates, TILE_SIZE, unprojectPoint } from './mercator';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Inclusive. `maxX` exceeds the world's last column when the range crosses the antimeridian. */
export interface TileRange {
  z: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

function getTileIndex(worldOffset: number): number {
  return Math.floor(worldOffset / TILE_SIZE);
}

export function getTileAt(position: Coordinates, z: number): Tile {
  const { x, y } = projectCoordinates(position, z);
  const lastIndex = 2 ** z - 1;
  return { z, x: clamp(getTileIndex(x), 0, lastIndex), y: clamp(getTileIndex(y), 0, lastIndex) };
}

export function getTileRange(bbox: BoundingBox, z: number): TileRange {
  const northWest = getTileAt({ lat: bbox.north, lng: bbox.west }, z);
  const southEast = getTileAt({ lat: bbox.south, lng: bbox.east }, z);
  const columnCount = 2 ** z;
  const crossesAntimeridian = bbox.west + getLongitudeSpan(bbox) > 180;
  const maxX = crossesAntimeridian ? southEast.x + columnCount : southEast.x;
  return {
    z,
    minX: northWest.x,
    maxX: Math.min(maxX, northWest.x + columnCount - 1),
    minY: northWest.y,
    maxY: southEast.y,
  };
}

export function countTiles({ minX, maxX, minY, maxY }: TileRange): number {
  return (maxX - minX + 1) * (maxY - minY + 1);
}

export function listTiles({ z, minX, maxX, minY, maxY }: TileRange): Tile[] {
  const tiles: Tile[] = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) {
      tiles.push({ z, x: x % 2 ** z, y });
    }
  }
  return tiles;
}

/** `inset` moves each edge inwards by that many points, so that the box touches no neighbouring tile. */
export function getTileRangeBbox({ z, minX, maxX, minY, maxY }: TileRange, inset = 0): BoundingBox {
  const northWest = unprojectPoint({ x: minX * TILE_SIZE + inset, y: minY * TILE_SIZE + inset }, z);
  const southEast = unprojectPoint(
    { x: (maxX + 1) * TILE_SIZE - inset, y: (maxY + 1) * TILE_SIZE - inset },
    z,
  );
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}

export function formatTileKey({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}
