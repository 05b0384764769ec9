import { useTranslation } from 'react-i18next';
import type { FilterSelection } from '../../../store/mapSlice';
import { toggleValue, type FilterChange } from './filterSelection';
import { useFilterLabels } from './useFilterLabels';

interface ActiveFilterChip {
  label: string;
  /** The change that removes this filter. */
  removal: FilterChange;
}

/** Categories are left out, because they always have chips of their own. */
export function useActiveFilterChips(selection: FilterSelection): ActiveFilterChip[] {
  const { t } = useTranslation(['map', 'place']);
  const { formatRadius, formatYearRange } = useFilterLabels();
  const { conditions, minRating, minYear, maxYear, minPhotoCount, radiusKilometers, excludesVisited } =
    selection;

  const chips: ActiveFilterChip[] = conditions.map(condition => ({
    label: t(`place:conditions.${condition}`),
    removal: { conditions: toggleValue(conditions, condition) },
  }));
  if (minRating !== null) {
    chips.push({ label: t('filters.ratingChip', { value: minRating }), removal: { minRating: null } });
  }
  if (minYear !== null || maxYear !== null) {
    chips.push({ label: formatYearRange(selection), removal: { minYear: null, maxYear: null } });
  }
  if (minPhotoCount !== null) {
    chips.push({
      label: t('filters.photoCountChip', { value: minPhotoCount }),
      removal: { minPhotoCount: null },
    });
  }
  if (radiusKilometers !== null) {
    chips.push({ label: formatRadius(radiusKilometers), removal: { radiusKilometers: null } });
  }
  if (excludesVisited) {
    chips.push({ label: t('filters.notVisited'), removal: { excludesVisited: false } });
  }
  return chips;
}
