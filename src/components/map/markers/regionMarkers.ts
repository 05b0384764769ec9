import type { PlaceSummary } from '../../../api/generatedApi';
import { formatTileKey, getTileAt } from '../../../utils/geo/tiles';
import type { Cluster, Marker } from './marker';
import { CELL_ZOOM_OFFSET } from './markerGrid';

/** A cell never crosses the antimeridian, so plain means and extremes of its longitudes are correct. */
function createCluster(places: PlaceSummary[]): Cluster {
  const categoryCounts: Cluster['categoryCounts'] = {};
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  let [latSum, lngSum] = [0, 0];
  for (const { categoryId, lat, lng } of places) {
    categoryCounts[categoryId] = (categoryCounts[categoryId] ?? 0) + 1;
    latSum += lat;
    lngSum += lng;
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  return {
    lat: latSum / places.length,
    lng: lngSum / places.length,
    placeCount: places.length,
    lockedCount: 0,
    categoryCounts,
    bbox: [west, south, east, north],
  };
}

function createMarker(places: PlaceSummary[]): Marker {
  const [{ id, name, categoryId, lat, lng }] = places;
  return places.length === 1 ? { id, name, categoryId, lat, lng, locked: false } : createCluster(places);
}

/** Returns one marker for each occupied cell, as the server does, so the map looks the same offline. */
export function createCellMarkers(places: PlaceSummary[], zoom: number): Marker[] {
  const placesByCell = new Map<string, PlaceSummary[]>();
  for (const place of places) {
    const cellKey = formatTileKey(getTileAt(place, zoom + CELL_ZOOM_OFFSET));
    const cellPlaces = placesByCell.get(cellKey) ?? [];
    cellPlaces.push(place);
    placesByCell.set(cellKey, cellPlaces);
  }
  return [...placesByCell.values()].map(createMarker);
}
