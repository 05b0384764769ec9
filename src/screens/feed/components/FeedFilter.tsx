import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { FeedItemType } from '../../../api/generatedApi';
import { Chip } from '../../../components/common/Chip';

const OPTIONS = [undefined, 'place', 'photos', 'question', 'comment'] as const;

interface FeedFilterProps {
  /** `undefined` selects every type. */
  type: FeedItemType | undefined;
  onChange(type: FeedItemType | undefined): void;
}

export function FeedFilter({ type, onChange }: FeedFilterProps): React.JSX.Element {
  const { t } = useTranslation('feed');
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('filters.label')}
      showsHorizontalScrollIndicator={false}
      style={styles.filter}
      contentContainerStyle={styles.chips}
    >
      {OPTIONS.map(option => (
        <Chip
          key={option ?? 'all'}
          role="radio"
          label={t(`filters.${option ?? 'all'}`)}
          isSelected={option === type}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 10 },
});
