import type { CategoryId, DiscoverSort } from '../../api/generatedApi';

export const RADII_KILOMETERS = [25, 50, 100, 250];

export interface DiscoverFilter {
  scope: 'everywhere' | 'nearby';
  /** Applies to `everywhere`. */
  sort: DiscoverSort;
  /** Applies to `nearby`. */
  radiusKilometers: number;
  categoryId?: CategoryId;
}

export interface FilterProps {
  filter: DiscoverFilter;
  onChange: (changes: Partial<DiscoverFilter>) => void;
}

export const DEFAULT_FILTER: DiscoverFilter = {
  scope: 'everywhere',
  sort: 'newest',
  radiusKilometers: RADII_KILOMETERS[0],
};

/** Identifies the list of `filter`. It omits the position, because cache keys are stored on the device. */
export function getListKey({ scope, sort, radiusKilometers, categoryId }: DiscoverFilter): string {
  return `discover/${scope === 'nearby' ? radiusKilometers : sort}/${categoryId ?? 'all'}`;
}
