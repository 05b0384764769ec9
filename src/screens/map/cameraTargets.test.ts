import { createCluster } from '../../../dev/testing/mapFixtures';
import { containsCoordinates } from '../../utils/geo/bbox';
import { getCameraBbox } from '../../utils/geo/camera';
import { getClusterCamera, getSelectionCamera, isSelectionCovered } from './cameraTargets';

const size = { width: 390, height: 760 };
const MAX_ZOOM = 13;

describe('getClusterCamera', () => {
  it('shows every member', () => {
    const camera = getClusterCamera(createCluster({ bbox: [13, 52, 13.5, 52.4] }), 5, size, MAX_ZOOM);
    const bbox = getCameraBbox(camera!, size);

    expect(containsCoordinates(bbox, { lat: 52, lng: 13 })).toBe(true);
    expect(containsCoordinates(bbox, { lat: 52.4, lng: 13.5 })).toBe(true);
  });

  it('advances at least one whole zoom level', () => {
    expect(getClusterCamera(createCluster({ bbox: [5, 45, 20, 55] }), 4.6, size, MAX_ZOOM)?.zoom).toBe(5);
  });

  it('returns null for members that would overlap at the highest zoom', () => {
    expect(getClusterCamera(createCluster({ bbox: [13, 52, 13.001, 52.001] }), 5, size, MAX_ZOOM)).toBeNull();
  });

  it.each([MAX_ZOOM, MAX_ZOOM - 0.0001])('returns null when the map reports its highest zoom as %s', zoom => {
    expect(
      getClusterCamera(createCluster({ bbox: [13, 52, 13.01, 52.01] }), zoom, size, MAX_ZOOM),
    ).toBeNull();
  });
});

describe('getSelectionCamera', () => {
  it('keeps the selected pin clear of the chips and the preview card', () => {
    const position = { lat: 52.39, lng: 13.06 };

    expect(isSelectionCovered(position, getSelectionCamera(position, 9, size), size)).toBe(false);
  });
});
