import { containsCoordinates, getEnclosingBbox, intersectsBbox, normalizeBbox } from './bbox';

const pacificBbox = { west: 170, south: -10, east: -170, north: 10 };

describe('containsCoordinates', () => {
  it.each([
    [179.5, true],
    [-179.5, true],
    [0, false],
  ])('for longitude %d in a box across the antimeridian returns %s', (lng, expected) => {
    expect(containsCoordinates(pacificBbox, { lat: 0, lng })).toBe(expected);
  });
});

describe('intersectsBbox', () => {
  it('finds an overlap east of the antimeridian', () => {
    expect(intersectsBbox(pacificBbox, { west: -175, south: 0, east: -160, north: 20 })).toBe(true);
  });

  it('finds no overlap on the opposite side of the world', () => {
    expect(intersectsBbox(pacificBbox, { west: -5, south: -5, east: 5, north: 5 })).toBe(false);
  });
});

describe('normalizeBbox', () => {
  it('wraps an edge that lies beyond 180', () => {
    expect(normalizeBbox({ ...pacificBbox, east: 190 })).toEqual(pacificBbox);
  });

  it('limits a box to the width of the world', () => {
    expect(normalizeBbox({ ...pacificBbox, west: -200, east: 200 })).toMatchObject({ west: -180, east: 180 });
  });
});

describe('getEnclosingBbox', () => {
  it('crosses the antimeridian when that is narrower', () => {
    const bbox = getEnclosingBbox([
      { lat: -10, lng: -170 },
      { lat: 10, lng: 170 },
      { lat: 0, lng: 178 },
    ]);

    expect(bbox).toEqual(pacificBbox);
  });
});
