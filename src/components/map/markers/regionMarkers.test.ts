import { createPlace } from '../../../../dev/testing/factories';
import { countPlaces } from './marker';
import { createCellMarkers } from './regionMarkers';

it('keeps each of 5,000 places in exactly one marker', () => {
  const places = Array.from({ length: 5000 }, (_, index) =>
    createPlace({ lat: 52 + (index % 70) / 70, lng: 13 + index / 5000 }),
  );

  expect(countPlaces(createCellMarkers(places, 9)).placeCount).toBe(5000);
});

it('keeps places on either side of the antimeridian where they are', () => {
  const places = [179.5, -179.5].map(lng => createPlace({ lng }));

  expect(createCellMarkers(places, 3).map(marker => marker.lng)).toEqual([179.5, -179.5]);
});
