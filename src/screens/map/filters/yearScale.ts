import type { FilterSelection } from '../../../store/mapSlice';

export const YEAR_STEP = 5;
export const FIRST_SCALE_YEAR = 1900;
/** The first stop of the slider stands for every year before `FIRST_SCALE_YEAR`. */
export const MIN_SLIDER_YEAR = FIRST_SCALE_YEAR - YEAR_STEP;

export type YearRange = Pick<FilterSelection, 'minYear' | 'maxYear'>;

/** The last stop of the slider stands for today. */
export function getMaxSliderYear(currentYear: number): number {
  return (Math.floor(currentYear / YEAR_STEP) + 1) * YEAR_STEP;
}

export function convertToSliderValues(
  { minYear, maxYear }: YearRange,
  currentYear: number,
): [number, number] {
  return [
    Math.ceil((minYear ?? MIN_SLIDER_YEAR) / YEAR_STEP) * YEAR_STEP,
    Math.floor((maxYear ?? getMaxSliderYear(currentYear)) / YEAR_STEP) * YEAR_STEP,
  ];
}

/** A thumb at its own end of the slider sets no limit. */
export function convertToYearRange([lowValue, highValue]: number[], currentYear: number): YearRange {
  return {
    minYear: lowValue === MIN_SLIDER_YEAR ? null : Math.min(lowValue, currentYear),
    maxYear: highValue === getMaxSliderYear(currentYear) ? null : Math.max(highValue, FIRST_SCALE_YEAR - 1),
  };
}
