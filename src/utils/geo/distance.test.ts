import { getDistanceMeters } from './distance';

describe('getDistanceMeters', () => {
  it('measures 878 km from Berlin to Paris', () => {
    const distance = getDistanceMeters({ lat: 52.52, lng: 13.405 }, { lat: 48.853, lng: 2.3499 });

    expect(Math.round(distance / 1000)).toBe(878);
  });

  it('measures across the antimeridian', () => {
    expect(getDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
  });
});
