import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RangeSlider } from '../../../components/common/RangeSlider';
import { useStyles, type Theme } from '../../../styles';
import { FilterField } from './FilterField';
import type { FilterSectionProps } from './filterSelection';
import { useFilterLabels } from './useFilterLabels';
import type { YearBucket } from './useFilterPreview';
import {
  convertToSliderValues,
  convertToYearRange,
  FIRST_SCALE_YEAR,
  getMaxSliderYear,
  MIN_SLIDER_YEAR,
  YEAR_STEP,
} from './yearScale';

const HISTOGRAM_HEIGHT = 52;

interface YearFilterProps extends FilterSectionProps {
  buckets: YearBucket[];
}

export function YearFilter({ selection, onChange, buckets }: YearFilterProps): React.JSX.Element {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { formatYearRange } = useFilterLabels();
  const currentYear = new Date().getFullYear();
  const maxSliderYear = getMaxSliderYear(currentYear);
  const [lowYear, highYear] = convertToSliderValues(selection, currentYear);
  const maxPlaceCount = Math.max(1, ...buckets.map(bucket => bucket.placeCount));
  const firstLabel = t('filters.yearBefore', { year: FIRST_SCALE_YEAR });

  function formatYear(year: number): string {
    if (year === MIN_SLIDER_YEAR) {
      return firstLabel;
    }
    return year === maxSliderYear ? t('filters.today') : String(year);
  }

  return (
    <FilterField
      title={t('filters.year')}
      value={formatYearRange(selection)}
      scaleLabels={[firstLabel, t('filters.today')]}
    >
      <View aria-hidden style={styles.histogram}>
        {buckets.map(({ startYear, placeCount }) => (
          <View
            key={startYear}
            testID="year-histogram-bar"
            style={[
              styles.bar,
              startYear >= lowYear && startYear < highYear && styles.selectedBar,
              { height: (placeCount / maxPlaceCount) * HISTOGRAM_HEIGHT },
            ]}
          />
        ))}
      </View>
      <RangeSlider
        min={MIN_SLIDER_YEAR}
        max={maxSliderYear}
        step={YEAR_STEP}
        values={[lowYear, highYear]}
        labels={[t('filters.yearFrom'), t('filters.yearTo')]}
        formatValue={formatYear}
        onChange={values => onChange(convertToYearRange(values, currentYear))}
      />
    </FilterField>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    // The bars stand on the slider's track, between the centres of its outermost thumb positions.
    histogram: {
      height: HISTOGRAM_HEIGHT,
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: 3,
      marginTop: spacing.space8,
      marginBottom: -20,
      marginHorizontal: 14,
    },
    bar: { flex: 1, borderTopLeftRadius: 4, borderTopRightRadius: 4, backgroundColor: colors.separator },
    selectedBar: { backgroundColor: colors.accent, opacity: 0.45 },
  });
