import fc from 'fast-check';
import { createCluster, createPin } from '../../../../dev/testing/mapFixtures';
import { getMarkerFrame, layoutMarkers } from './layoutMarkers';
import { countPlaces, type Marker } from './marker';

const ZOOM = 6;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };

const markersArbitrary = fc
  .uniqueArray(
    fc.record({
      lat: fc.integer({ min: 4500, max: 5500 }).map(value => value / 100),
      lng: fc.integer({ min: 500, max: 1500 }).map(value => value / 100),
      placeCount: fc.constantFrom(1, 1, 1, 2, 9, 40, 99, 250),
    }),
    { size: 'large', maxLength: 120, selector: ({ lat, lng }) => `${lat},${lng}` },
  )
  .map(cells =>
    cells.map(({ placeCount, ...position }) =>
      placeCount === 1 ? createPin(position) : createCluster({ ...position, placeCount }),
    ),
  );

function hasOverlap(markers: Marker[], zoom: number): boolean {
  const frames = markers.map(marker => getMarkerFrame(marker, zoom));
  return frames.some((first, index) =>
    frames
      .slice(index + 1)
      .some(
        second =>
          Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
          Math.abs(first.y - second.y) < (first.height + second.height) / 2,
      ),
  );
}

describe('layoutMarkers', () => {
  it.each([ZOOM, ZOOM + 0.5, ZOOM + 0.99])('leaves no overlap at zoom %d', displayZoom => {
    fc.assert(
      fc.property(markersArbitrary, markers => {
        expect(hasOverlap(layoutMarkers(markers, ZOOM), displayZoom)).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the total number of places', () => {
    fc.assert(
      fc.property(markersArbitrary, markers => {
        expect(countPlaces(layoutMarkers(markers, ZOOM))).toEqual(countPlaces(markers));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('does not depend on the order of its input', () => {
    fc.assert(
      fc.property(markersArbitrary, markers => {
        expect(layoutMarkers([...markers].reverse(), ZOOM)).toEqual(layoutMarkers(markers, ZOOM));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps a cluster at its position when it absorbs a pin', () => {
    const cluster = createCluster({ lat: 50, lng: 10, placeCount: 5 });
    const pin = createPin({ lat: 50, lng: 10.2, categoryId: 'civic', locked: true });

    expect(layoutMarkers([pin, cluster], ZOOM)).toEqual([
      {
        lat: 50,
        lng: 10,
        placeCount: 6,
        lockedCount: 1,
        categoryCounts: { industrial: 5, civic: 1 },
        bbox: [10, 50, 10.2, 50],
      },
    ]);
  });

  it('merges neighbours across the antimeridian', () => {
    const pins = [createPin({ lat: 0, lng: 179.9 }), createPin({ lat: 0, lng: -179.9 })];

    expect(layoutMarkers(pins, ZOOM)).toMatchObject([{ placeCount: 2, bbox: [179.9, 0, -179.9, 0] }]);
  });
});
