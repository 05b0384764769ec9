import { countTiles, formatTileKey, getTileAt, getTileRange, getTileRangeBbox, listTiles } from './tiles';

describe('getTileAt', () => {
  it('finds the tile of Berlin at zoom 10', () => {
    expect(getTileAt({ lat: 52.52, lng: 13.405 }, 10)).toEqual({ z: 10, x: 550, y: 335 });
  });

  it('maps the south pole at longitude 180 to the last tile', () => {
    expect(getTileAt({ lat: -90, lng: 180 }, 2)).toEqual({ z: 2, x: 3, y: 3 });
  });
});

describe('getTileRange', () => {
  it('covers both sides of the antimeridian', () => {
    const range = getTileRange({ west: 170, south: 1, east: -170, north: 10 }, 3);

    expect(listTiles(range).map(formatTileKey)).toEqual(['3/7/3', '3/0/3']);
  });

  it('includes each column once when the box almost circles the world', () => {
    expect(countTiles(getTileRange({ west: 20, south: 1, east: 10, north: 10 }, 2))).toBe(4);
  });

  it('returns the range from which an inset box was derived', () => {
    const range = { z: 5, minX: 30, maxX: 33, minY: 9, maxY: 12 };

    expect(getTileRange(getTileRangeBbox(range, 1), 5)).toEqual(range);
  });
});
