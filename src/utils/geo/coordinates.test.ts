import { formatCoordinates, roundCoordinates, wrapLongitude } from './coordinates';
import { getDistanceMeters } from './distance';

describe('wrapLongitude', () => {
  it.each([
    [-186.6, 173.4],
    [190, -170],
    [733.4, 13.4],
    [180, 180],
  ])('maps %d to %d', (lng, expected) => {
    expect(wrapLongitude(lng)).toBe(expected);
  });
});

describe('roundCoordinates', () => {
  it('keeps 2 decimals by default', () => {
    expect(roundCoordinates({ lat: 52.51627, lng: 13.37769 })).toEqual({ lat: 52.52, lng: 13.38 });
  });
});

describe('formatCoordinates', () => {
  it('writes no sign for a value that rounds to zero', () => {
    expect(formatCoordinates({ lat: 51.4779, lng: -0.000001 })).toBe('51.47790, 0.00000');
  });
});

describe('getDistanceMeters', () => {
  it('measures 878 km from Berlin to Paris', () => {
    const distance = getDistanceMeters({ lat: 52.52, lng: 13.405 }, { lat: 48.853, lng: 2.3499 });

    expect(Math.round(distance / 1000)).toBe(878);
  });

  it('measures across the antimeridian', () => {
    expect(getDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
  });
});
