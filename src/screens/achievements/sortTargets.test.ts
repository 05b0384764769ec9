import { sortTargets } from './sortTargets';

describe('sortTargets', () => {
  const far = { place: { lat: 50, lng: 10 } };
  const near = { place: { lat: 52, lng: 13 } };

  it('puts the nearest target first', () => {
    expect(sortTargets([far, near], { lat: 52.4, lng: 13.1 })).toEqual([near, far]);
  });

  it('keeps the order without a position', () => {
    expect(sortTargets([far, near], null)).toEqual([far, near]);
  });
});
