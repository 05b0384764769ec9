import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import type { YearRange } from './yearScale';

interface FilterLabels {
  formatYearRange(range: YearRange): string;
  formatRadius(kilometers: number | null): string;
}

/** The texts that the filter sheet and the active chips share. */
export function useFilterLabels(): FilterLabels {
  const { t } = useTranslation('map');
  const { formatDistance } = useFormatters();
  return {
    formatYearRange({ minYear, maxYear }) {
      if (minYear === null) {
        return maxYear === null ? t('filters.any') : t('filters.yearUntil', { year: maxYear });
      }
      return maxYear === null
        ? t('filters.yearSince', { year: minYear })
        : t('filters.yearRange', { minYear, maxYear });
    },
    formatRadius: kilometers =>
      kilometers === null
        ? t('filters.any')
        : t('filters.within', { distance: formatDistance(kilometers * 1000) }),
  };
}
