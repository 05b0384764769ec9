import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetReviewCountsQuery, type ReviewItemType } from '../../../api/generatedApi';
import { getReviewItemCount } from '../../../api/getReviewItemCount';
import { Chip } from '../../../components/common/Chip';
import { REFETCH_ON_MOUNT } from '../queryOptions';

const TYPES = [undefined, 'place', 'photos', 'update', 'report'] as const;

interface QueueFilterProps {
  /** `undefined` selects the whole queue. */
  selectedType: ReviewItemType | undefined;
  onSelect: (type: ReviewItemType | undefined) => void;
}

export function QueueFilter({ selectedType, onSelect }: QueueFilterProps): React.JSX.Element {
  const { t } = useTranslation('review');
  const { data: counts } = useGetReviewCountsQuery(undefined, REFETCH_ON_MOUNT);
  return (
    <View role="radiogroup" aria-label={t('queue.filter')} style={styles.chips}>
      {TYPES.map(type => {
        const label = t(`queue.filters.${type ?? 'all'}`);
        return (
          <Chip
            key={label}
            role="radio"
            label={
              counts ? t('queue.filterCount', { label, total: getReviewItemCount(counts, type) }) : label
            }
            isSelected={type === selectedType}
            onPress={() => onSelect(type)}
            style={styles.chip}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: 16, paddingVertical: 4 },
  chip: { flexGrow: 1, justifyContent: 'center' },
});
