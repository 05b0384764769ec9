import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { SegmentedControl, type SegmentOption } from '../../../components/common/SegmentedControl';
import { CategoryPicker } from '../../../components/place/CategoryPicker';
import { ConditionPicker } from '../../../components/place/ConditionPicker';
import type { FilterSelection } from '../../../store/mapSlice';
import { toggleValue, type FilterSectionProps } from './filterSelection';

const MIN_RATINGS = [3, 4, 4.5] as const;

export function FreeFilters({ selection, onChange }: FilterSectionProps): React.JSX.Element {
  const { t } = useTranslation('map');
  const ratingOptions: SegmentOption<FilterSelection['minRating']>[] = [
    { value: null, label: t('filters.any') },
    ...MIN_RATINGS.map(
      value =>
        ({ value, label: t('filters.atLeast', { value }), icon: 'star', iconColor: 'ratingFill' }) as const,
    ),
  ];
  return (
    <>
      <View style={styles.section}>
        <SectionHeader variant="overline" title={t('filters.category')} />
        <CategoryPicker
          isMultiple
          selectedIds={selection.categoryIds}
          onPress={categoryId => onChange({ categoryIds: toggleValue(selection.categoryIds, categoryId) })}
        />
      </View>
      <View style={styles.section}>
        <SectionHeader variant="overline" title={t('filters.condition')} />
        <ConditionPicker
          isMultiple
          selectedConditions={selection.conditions}
          onPress={condition => onChange({ conditions: toggleValue(selection.conditions, condition) })}
        />
      </View>
      <View style={styles.section}>
        <SectionHeader variant="overline" title={t('filters.minRating')} />
        <SegmentedControl
          label={t('filters.minRating')}
          options={ratingOptions}
          value={selection.minRating}
          onChange={minRating => onChange({ minRating })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: 10 } });
