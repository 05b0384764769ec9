import { formatCoordinates, roundCoordinates, wrapLongitude } from './coordinates';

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
