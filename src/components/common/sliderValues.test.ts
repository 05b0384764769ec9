import { findNearestThumbIndex, moveThumb } from './sliderValues';

const SCALE = { min: 1900, max: 2020, step: 5 };

describe('moveThumb', () => {
  it('rounds to the nearest step', () => {
    expect(moveThumb([1950, 2000], 0, 1963, SCALE)).toEqual([1965, 2000]);
  });

  it('stops at the other thumb', () => {
    expect(moveThumb([1950, 2000], 0, 2010, SCALE)).toEqual([2000, 2000]);
  });

  it('stops at the end of the scale', () => {
    expect(moveThumb([1950], 0, 2500, SCALE)).toEqual([2020]);
  });
});

describe('findNearestThumbIndex', () => {
  it.each([
    { values: [1950, 2000], target: 1960, expectedIndex: 0 },
    { values: [1950, 2000], target: 1990, expectedIndex: 1 },
    { values: [2020, 2020], target: 2000, expectedIndex: 0 },
    { values: [1900, 1900], target: 1910, expectedIndex: 1 },
  ])('returns $expectedIndex for target $target and values $values', ({ values, target, expectedIndex }) => {
    expect(findNearestThumbIndex(values, target)).toBe(expectedIndex);
  });
});
