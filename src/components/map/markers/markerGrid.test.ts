import type { MapCamera } from '../../../services/mapView';
import { containsCoordinates } from '../../../utils/geo/bbox';
import { getCameraBbox } from '../../../utils/geo/camera';
import { countTiles } from '../../../utils/geo/tiles';
import { getMarkerGrid, getRequestBbox, type MarkerGrid } from './markerGrid';

function getGrid(camera: MapCamera, size = { width: 390, height: 760 }): MarkerGrid {
  return getMarkerGrid({ camera, bbox: getCameraBbox(camera, size) });
}

describe('getMarkerGrid', () => {
  it('rounds the zoom down', () => {
    expect(getGrid({ lat: 52, lng: 13, zoom: 8.9 }).zoom).toBe(8);
  });

  it('gives the same grid for positions a few hundred metres apart', () => {
    expect(getGrid({ lat: 52.391, lng: 13.061, zoom: 9 })).toEqual(
      getGrid({ lat: 52.393, lng: 13.064, zoom: 9 }),
    );
  });

  it.each([
    [179.5, true],
    [-179.5, true],
    [0, false],
  ])('at the antimeridian, requesting longitude %d is %s', (lng, expected) => {
    const bbox = getRequestBbox(getGrid({ lat: 0, lng: 180, zoom: 5 }).tileRange);

    expect(containsCoordinates(bbox, { lat: 0, lng })).toBe(expected);
  });

  it('lowers the zoom for a large screen, so that the server does not', () => {
    const grid = getGrid({ lat: 52, lng: 13, zoom: 10 }, { width: 2000, height: 1500 });

    expect(countTiles(grid.tileRange)).toBeLessThanOrEqual(40);
  });
});
