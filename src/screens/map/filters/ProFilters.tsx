import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ProTag } from '../../../components/common/ProTag';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Separator } from '../../../components/common/Separator';
import { Switch } from '../../../components/common/Switch';
import { DistanceFilter } from './DistanceFilter';
import { FilterField } from './FilterField';
import type { FilterSectionProps } from './filterSelection';
import type { YearBucket } from './useFilterPreview';
import { YearFilter } from './YearFilter';

const MIN_PHOTO_COUNTS = [null, 5, 10, 25];

interface ProFiltersProps extends FilterSectionProps {
  yearBuckets: YearBucket[];
}

export function ProFilters({ selection, onChange, yearBuckets }: ProFiltersProps): React.JSX.Element {
  const { t } = useTranslation('map');
  const photoCountOptions = MIN_PHOTO_COUNTS.map(value => ({
    value,
    label: value === null ? t('filters.any') : t('filters.atLeast', { value }),
  }));
  return (
    <>
      <Separator />
      <View style={styles.heading}>
        <AppText role="heading" variant="titleMedium">
          {t('filters.more')}
        </AppText>
        <ProTag />
      </View>
      <YearFilter selection={selection} onChange={onChange} buckets={yearBuckets} />
      <FilterField title={t('filters.photoCount')}>
        <SegmentedControl
          label={t('filters.photoCount')}
          options={photoCountOptions}
          value={selection.minPhotoCount}
          onChange={minPhotoCount => onChange({ minPhotoCount })}
        />
      </FilterField>
      <DistanceFilter selection={selection} onChange={onChange} />
      <Separator />
      <Switch
        label={t('filters.notVisited')}
        labelVariant="labelLarge"
        description={t('filters.notVisitedHint')}
        isOn={selection.excludesVisited}
        onChange={excludesVisited => onChange({ excludesVisited })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
