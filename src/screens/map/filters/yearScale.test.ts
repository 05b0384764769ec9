import { convertToSliderValues, convertToYearRange } from './yearScale';

const CURRENT_YEAR = 2027;

describe.each([
  ['the whole scale', [1895, 2030], { minYear: null, maxYear: null }],
  ['an inner range', [1960, 1995], { minYear: 1960, maxYear: 1995 }],
  ['only "Before 1900"', [1895, 1895], { minYear: null, maxYear: 1899 }],
  ['only "Today"', [2030, 2030], { minYear: 2027, maxYear: null }],
])('%s', (_name, sliderValues, yearRange) => {
  it('converts to years', () => {
    expect(convertToYearRange(sliderValues, CURRENT_YEAR)).toEqual(yearRange);
  });

  it('converts to slider values', () => {
    expect(convertToSliderValues(yearRange, CURRENT_YEAR)).toEqual(sliderValues);
  });
});
