import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsNarrowWindow } from '../../../styles';
import type { DiscoverFilter, FilterProps } from '../discoverFilter';
import { GRID_MARGIN } from '../gridLayout';

export function ScopeControl({ filter, onChange }: FilterProps): React.JSX.Element {
  const { t } = useTranslation('discover');
  const { formatDistance } = useFormatters();
  const hasIcons = !useIsNarrowWindow();
  const isNearby = filter.scope === 'nearby';
  const nearbyIcon = isNearby ? 'navigate' : 'navigate-outline';
  return (
    <SegmentedControl<DiscoverFilter['scope']>
      label={t('scope.label')}
      value={filter.scope}
      onChange={scope => onChange({ scope })}
      options={[
        { value: 'everywhere', label: t('scope.everywhere'), icon: hasIcons ? 'earth-outline' : undefined },
        {
          value: 'nearby',
          label: t('scope.nearby', { radius: formatDistance(filter.radiusKilometers * 1000) }),
          icon: hasIcons ? nearbyIcon : undefined,
          iconColor: isNearby ? 'accent' : undefined,
        },
      ]}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({ control: { marginHorizontal: GRID_MARGIN, marginVertical: 4 } });
