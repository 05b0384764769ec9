import { createPlace } from '../../../dev/testing/factories';
import type { MapFilters } from '../../api/generatedApi';
import { WORLD_BBOX } from '../../utils/geo/bbox';
import { countPlacesByYear, filterPlaces, searchPlaces } from './placeQueries';

const mill = createPlace({ name: 'Große Mühle', ratingAvg: 4, yearAbandoned: 1990, photoCount: 5 });
const ward = createPlace({ name: 'St Orla’s Ward', categoryId: 'medical', condition: 'ruined', lat: 40 });

describe('filterPlaces', () => {
  it.each<MapFilters>([
    { categoryIds: ['industrial'] },
    { conditions: ['decaying'] },
    { minRating: 4 },
    { minYear: 1990 },
    { maxYear: 1990 },
    { minPhotoCount: 5 },
    { radius: { lat: 52.4, lng: 13.06, kilometers: 5 } },
  ])('applies %j', filters => {
    expect(filterPlaces([mill, ward], WORLD_BBOX, { filters })).toEqual([mill]);
  });

  it('leaves out visited places', () => {
    expect(filterPlaces([mill, ward], WORLD_BBOX, { excludedPlaceIds: [mill.id] })).toEqual([ward]);
  });

  it('finds places on both sides of the antimeridian', () => {
    const places = [179.5, -179.5, 0].map(lng => createPlace({ lat: 0, lng }));

    const matches = filterPlaces(places, { west: 170, south: -1, east: -170, north: 1 }, {});

    expect(matches.map(place => place.lng)).toEqual([179.5, -179.5]);
  });
});

it.each([
  ['MUHLE', mill],
  ["ward orla's", ward],
])('searchPlaces finds a name by %s', (text, expectedPlace) => {
  expect(searchPlaces([mill, ward], text)).toEqual([expectedPlace]);
});

it('countPlacesByYear counts only the places that have a year', () => {
  const buckets = countPlacesByYear([mill, ward]).filter(bucket => bucket.placeCount > 0);

  expect(buckets).toEqual([{ startYear: 1990, placeCount: 1 }]);
});
