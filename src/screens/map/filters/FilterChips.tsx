import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { IconButton } from '../../../components/common/IconButton';
import { useAppDispatch } from '../../../store/hooks';
import { filtersChanged, type FilterSelection } from '../../../store/mapSlice';
import { CategoryChips } from './CategoryChips';
import { countActiveFilters } from './filterSelection';
import { useActiveFilterChips } from './useActiveFilterChips';

const CHIP_HEIGHT = 36;

interface FilterChipsProps {
  selection: FilterSelection;
  onOpenFilters: () => void;
  onOpenList: () => void;
}

export function FilterChips({ selection, onOpenFilters, onOpenList }: FilterChipsProps): React.JSX.Element {
  const { t } = useTranslation('map');
  const dispatch = useAppDispatch();
  const activeChips = useActiveFilterChips(selection);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <IconButton
        icon="list-outline"
        label={t('controls.list')}
        variant="floating"
        size={CHIP_HEIGHT}
        onPress={onOpenList}
      />
      <Chip
        isFloating
        icon="options-outline"
        label={t('filters.title')}
        count={countActiveFilters(selection)}
        onPress={onOpenFilters}
      />
      {activeChips.map(({ label, removal }) => (
        <Chip
          key={label}
          isFloating
          isSelected
          icon="close"
          label={label}
          onPress={() => dispatch(filtersChanged(removal))}
        />
      ))}
      <CategoryChips selectedIds={selection.categoryIds} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  // The vertical padding keeps the shadows inside the scroll view's bounds.
  chips: { alignItems: 'center', gap: 8, paddingHorizontal: 16, paddingTop: 10, paddingBottom: 14 },
});
