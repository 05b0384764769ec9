import type { MapFilters } from '../../../api/generatedApi';
import type { Coordinates } from '../../../services/geo';
import type { FilterSelection } from '../../../store/mapSlice';
import { roundCoordinates } from '../../../utils/geo/coordinates';

export type FilterChange = Partial<FilterSelection>;

export interface FilterSectionProps {
  selection: FilterSelection;
  onChange: (change: FilterChange) => void;
}

/** Keeps the values sorted, so that equal selections give equal cache keys. */
export function toggleValue<Value extends string>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value].sort();
}

export function countActiveFilters(selection: FilterSelection): number {
  const { categoryIds, conditions, minRating, minYear, maxYear, minPhotoCount, radiusKilometers } = selection;
  const singleFilters = [
    minRating,
    minYear ?? maxYear,
    minPhotoCount,
    radiusKilometers,
    selection.excludesVisited,
  ];
  return categoryIds.length + conditions.length + singleFilters.filter(Boolean).length;
}

export function createMapFilters(selection: FilterSelection, position: Coordinates | null): MapFilters {
  const { categoryIds, conditions, radiusKilometers } = selection;
  return {
    categoryIds: categoryIds.length > 0 ? categoryIds : undefined,
    conditions: conditions.length > 0 ? conditions : undefined,
    minRating: selection.minRating ?? undefined,
    minYear: selection.minYear ?? undefined,
    maxYear: selection.maxYear ?? undefined,
    minPhotoCount: selection.minPhotoCount ?? undefined,
    radius:
      radiusKilometers && position
        ? { ...roundCoordinates(position), kilometers: radiusKilometers }
        : undefined,
  };
}
