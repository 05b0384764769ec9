import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { DiscoverSort } from '../../../api/generatedApi';
import { Chip } from '../../../components/common/Chip';
import { CATEGORY_ICONS, CATEGORY_IDS } from '../../../components/place/categories';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStyles, useTheme, type Theme } from '../../../styles';
import { RADII_KILOMETERS, type FilterProps } from '../discoverFilter';
import { GRID_MARGIN } from '../gridLayout';
import { useLocationAction } from '../hooks/useLocationAction';
import { OptionChip } from './OptionChip';

const SORTS: DiscoverSort[] = ['newest', 'rating'];

export function FilterChips({ filter, onChange }: FilterProps): React.JSX.Element {
  const { t } = useTranslation(['discover', 'place']);
  const { categoryColors } = useTheme();
  const styles = useStyles(createStyles);
  const { formatDistance } = useFormatters();
  const locationAction = useLocationAction();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {filter.scope === 'nearby' ? (
        <OptionChip
          title={t('radius.title')}
          icon="radio-outline"
          values={RADII_KILOMETERS}
          value={filter.radiusKilometers}
          getLabel={kilometers => t('radius.within', { radius: formatDistance(kilometers * 1000) })}
          onChange={radiusKilometers => onChange({ radiusKilometers })}
        />
      ) : (
        <OptionChip
          title={t('sort.title')}
          icon="swap-vertical"
          values={SORTS}
          value={filter.sort}
          getLabel={sort => t(`sort.${sort}`)}
          onChange={sort => onChange({ sort })}
        />
      )}
      {locationAction && <Chip icon="navigate-outline" {...locationAction} />}
      <View style={styles.separator} />
      {CATEGORY_IDS.map(categoryId => (
        <Chip
          key={categoryId}
          label={t(`place:categories.${categoryId}`)}
          icon={CATEGORY_ICONS[categoryId]}
          iconTint={categoryColors[categoryId]}
          isSelected={categoryId === filter.categoryId}
          onPress={() => onChange({ categoryId: categoryId === filter.categoryId ? undefined : categoryId })}
        />
      ))}
    </ScrollView>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexGrow: 0, flexShrink: 0 },
    content: {
      alignItems: 'center',
      gap: spacing.space8,
      paddingHorizontal: GRID_MARGIN,
      paddingVertical: spacing.space6,
    },
    separator: { width: 1, height: 20, backgroundColor: colors.separator },
  });
