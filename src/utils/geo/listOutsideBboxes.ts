import type { BoundingBox } from '../../services/geo';
import { containsCoordinates } from './bbox';
import { MAX_MERCATOR_LATITUDE } from './mercator';

/** Native maps draw an edge of 180° or more the other way around the globe. */
const FIXED_LONGITUDES = [-180, -90, 0, 90, 180];

function listColumnGaps(bboxes: BoundingBox[], west: number, east: number): BoundingBox[] {
  const columnBboxes = bboxes
    .filter(bbox => containsCoordinates(bbox, { lat: bbox.south, lng: (west + east) / 2 }))
    .sort((first, second) => first.south - second.south);
  const gaps: BoundingBox[] = [];
  let south = -MAX_MERCATOR_LATITUDE;
  for (const bbox of columnBboxes) {
    gaps.push({ west, south, east, north: bbox.south });
    south = Math.max(south, bbox.north);
  }
  gaps.push({ west, south, east, north: MAX_MERCATOR_LATITUDE });
  return gaps.filter(gap => gap.south < gap.north);
}

/** Covers the world outside `bboxes` with boxes that neither overlap nor cross the antimeridian. */
export function listOutsideBboxes(bboxes: BoundingBox[]): BoundingBox[] {
  const edges = new Set([...FIXED_LONGITUDES, ...bboxes.flatMap(({ west, east }) => [west, east])]);
  const longitudes = [...edges].sort((first, second) => first - second);
  return longitudes.slice(1).flatMap((east, index) => listColumnGaps(bboxes, longitudes[index], east));
}
