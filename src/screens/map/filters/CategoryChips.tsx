import React, { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CategoryId } from '../../../api/generatedApi';
import { Chip } from '../../../components/common/Chip';
import { CATEGORY_ICONS, CATEGORY_IDS } from '../../../components/place/categories';
import { useAppDispatch } from '../../../store/hooks';
import { filtersChanged } from '../../../store/mapSlice';
import { useTheme } from '../../../styles';
import { toggleValue } from './filterSelection';

interface CategoryChipsProps {
  selectedIds: CategoryId[];
}

/** Memoised, because the map screen renders on each viewport change. */
export const CategoryChips = memo(function MemoizedChips({
  selectedIds,
}: CategoryChipsProps): React.JSX.Element {
  const { t } = useTranslation('place');
  const dispatch = useAppDispatch();
  const { categoryColors } = useTheme();
  return (
    <>
      {CATEGORY_IDS.map(categoryId => (
        <Chip
          key={categoryId}
          isFloating
          isSelected={selectedIds.includes(categoryId)}
          icon={CATEGORY_ICONS[categoryId]}
          iconTint={categoryColors[categoryId]}
          label={t(`categories.${categoryId}`)}
          onPress={() => dispatch(filtersChanged({ categoryIds: toggleValue(selectedIds, categoryId) }))}
        />
      ))}
    </>
  );
});
