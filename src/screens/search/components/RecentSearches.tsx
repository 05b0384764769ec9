import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { recentSearchesCleared, selectRecentSearches } from '../../../store/mapSlice';

interface RecentSearchesProps {
  onPress: (text: string) => void;
}

export function RecentSearches({ onPress }: RecentSearchesProps): React.JSX.Element | null {
  const { t } = useTranslation('search');
  const dispatch = useAppDispatch();
  const recentSearches = useAppSelector(selectRecentSearches);
  if (recentSearches.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        variant="overline"
        title={t('recent.title')}
        action={{ label: t('recent.clear'), onPress: () => dispatch(recentSearchesCleared()) }}
        style={styles.header}
      />
      <View style={styles.chips}>
        {recentSearches.map(text => (
          <Chip key={text} icon="time-outline" label={text} onPress={() => onPress(text)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  header: { paddingHorizontal: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
