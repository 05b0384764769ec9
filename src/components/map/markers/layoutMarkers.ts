import { getBboxCorners, getEnclosingBbox } from '../../../utils/geo/bbox';
import { getDistanceMeters } from '../../../utils/geo/distance';
import { getWorldSize, projectCoordinates } from '../../../utils/geo/mercator';
import {
  convertToCluster,
  countPlaces,
  getClusterBbox,
  getClusterDiameter,
  isPin,
  PIN_SIZE,
  type Cluster,
  type Marker,
} from './marker';

/** The free space on each side of a cluster, which keeps a dense area from hiding the map. */
const CLUSTER_CLEARANCE = 12;

/** The rectangle that a marker occupies, by its centre in world points. */
interface MarkerFrame {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface MarkerGroup {
  leader: Marker;
  frame: MarkerFrame;
  neighbours: Marker[];
}

export function getMarkerFrame(marker: Marker, zoom: number, clearance = 0): MarkerFrame {
  const { x, y } = projectCoordinates(marker, zoom);
  if (isPin(marker)) {
    return { x, y: y - PIN_SIZE.height / 2, ...PIN_SIZE };
  }
  const size = getClusterDiameter(marker.placeCount) + 2 * clearance;
  return { x, y, width: size, height: size };
}

function overlapsFrame(first: MarkerFrame, second: MarkerFrame, worldSize: number): boolean {
  const distanceX = Math.abs(first.x - second.x);
  return (
    Math.min(distanceX, worldSize - distanceX) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function getPlaceCount(marker: Marker): number {
  return isPin(marker) ? 1 : marker.placeCount;
}

/** A total order, so that the layout does not depend on the order in which tiles arrived. */
function compareByPriority(first: Marker, second: Marker): number {
  return getPlaceCount(second) - getPlaceCount(first) || first.lat - second.lat || first.lng - second.lng;
}

/** The result stays at the position of `leader`, so that absorbing a neighbour never moves a marker. */
function mergeMarkers(leader: Marker, neighbours: Marker[]): Cluster {
  const clusters = [leader, ...neighbours].map(convertToCluster);
  const categoryCounts: Record<string, number> = {};
  for (const [categoryId, placeCount] of clusters.flatMap(cluster =>
    Object.entries(cluster.categoryCounts),
  )) {
    categoryCounts[categoryId] = (categoryCounts[categoryId] ?? 0) + placeCount;
  }
  const { west, south, east, north } = getEnclosingBbox(clusters.map(getClusterBbox).flatMap(getBboxCorners));
  return {
    lat: leader.lat,
    lng: leader.lng,
    ...countPlaces(clusters),
    categoryCounts,
    bbox: [west, south, east, north],
  };
}

/** Each marker either leads a group, or joins the nearest leader that it overlaps. */
function mergeOverlaps(markers: Marker[], zoom: number, clearance: number): Marker[] {
  const worldSize = getWorldSize(zoom);
  const groups: MarkerGroup[] = [];
  for (const marker of [...markers].sort(compareByPriority)) {
    const frame = getMarkerFrame(marker, zoom, clearance);
    const getDistance = ({ leader }: MarkerGroup): number => getDistanceMeters(leader, marker);
    const [nearestGroup] = groups
      .filter(group => overlapsFrame(group.frame, frame, worldSize))
      .sort((first, second) => getDistance(first) - getDistance(second));
    if (nearestGroup) {
      nearestGroup.neighbours.push(marker);
    } else {
      groups.push({ leader: marker, frame, neighbours: [] });
    }
  }
  return groups.map(({ leader, neighbours }) =>
    neighbours.length > 0 ? mergeMarkers(leader, neighbours) : leader,
  );
}

/**
 * Merges markers until none overlap at `zoom`. A merged marker is larger, so one pass may not be enough.
 * Only the first pass keeps a clearance: in later passes it would let one cluster absorb a whole region.
 */
export function layoutMarkers(markers: Marker[], zoom: number, clearance = CLUSTER_CLEARANCE): Marker[] {
  const mergedMarkers = mergeOverlaps(markers, zoom, clearance);
  return mergedMarkers.length === markers.length ? mergedMarkers : layoutMarkers(mergedMarkers, zoom, 0);
}
