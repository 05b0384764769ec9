import { containsCoordinates } from './bbox';
import { listOutsideBboxes } from './listOutsideBboxes';

const BBOXES = [
  { west: 10, south: 50, east: 14, north: 54 },
  { west: 12, south: 52, east: 16, north: 56 },
  { west: 178, south: -19, east: -179, north: -16 },
];

it.each([
  ['inside one box', 51, 11, 0],
  ['inside two boxes', 53, 13, 0],
  ['inside a box, west of the antimeridian', -17, 179, 0],
  ['inside a box, east of the antimeridian', -17, -179.5, 0],
  ['between overlapping boxes', 55, 11, 1],
  ['south of overlapping boxes', 40, 13, 1],
  ['far from every box', -17, -100, 1],
])('covers a position %s (%d, %d) %d times', (_description, lat, lng, expectedCount) => {
  const coveringBboxes = listOutsideBboxes(BBOXES).filter(bbox => containsCoordinates(bbox, { lat, lng }));

  expect(coveringBboxes).toHaveLength(expectedCount);
});
