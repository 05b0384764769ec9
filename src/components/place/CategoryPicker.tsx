import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColumnCount, useStyles, useTheme, type Theme } from '../../styles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';
import { CATEGORY_IDS, getCategoryContainerColor, type CategoryId } from './categories';
import { CategoryIcon } from './CategoryIcon';

const GRID = { columnCounts: [5, 3, 2], fontSize: 12, columnPadding: 0, margin: 24 };

interface CategoryPickerProps {
  selectedIds: readonly CategoryId[];
  onPress: (categoryId: CategoryId) => void;
  isMultiple?: boolean;
}

export function CategoryPicker({ selectedIds, onPress, isMultiple }: CategoryPickerProps): React.JSX.Element {
  const { t } = useTranslation('place');
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const columnCount = useColumnCount(
    CATEGORY_IDS.map(categoryId => t(`categories.${categoryId}`)),
    GRID,
  );

  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={t('labels.category')} style={styles.grid}>
      {CATEGORY_IDS.map(categoryId => {
        const isSelected = selectedIds.includes(categoryId);
        const backgroundColor = isSelected
          ? theme.categoryColors[categoryId]
          : getCategoryContainerColor(theme, categoryId);
        return (
          <PressableScale
            key={categoryId}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onPress(categoryId)}
            style={[styles.option, { width: `${Math.floor(100 / columnCount)}%` }]}
          >
            <View style={[styles.circle, { backgroundColor }]}>
              <CategoryIcon
                categoryId={categoryId}
                size={22}
                isOutlined={!isSelected}
                color={isSelected ? 'cardBackground' : undefined}
              />
              {isSelected && (
                <View style={styles.check}>
                  <Icon name="checkmark" size={12} color="onForeground" />
                </View>
              )}
            </View>
            <AppText
              variant={isSelected ? 'labelSmall' : 'caption'}
              color={isSelected ? 'foreground' : 'foregroundSecondary'}
              isCentered
            >
              {t(`categories.${categoryId}`)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: spacing.space12,
      marginHorizontal: -spacing.space8,
      paddingTop: spacing.space2,
    },
    option: { alignItems: 'center', gap: spacing.space4 },
    circle: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 22 },
    check: {
      position: 'absolute',
      top: -3,
      right: -5,
      width: 20,
      height: 20,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderRadius: 10,
      borderColor: colors.cardBackground,
      backgroundColor: colors.foreground,
    },
  });
