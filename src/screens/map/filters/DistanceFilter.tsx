import React from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { RangeSlider } from '../../../components/common/RangeSlider';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLocate } from '../hooks/useLocate';
import { FilterField } from './FilterField';
import type { FilterSectionProps } from './filterSelection';
import { useFilterLabels } from './useFilterLabels';

const MIN_RADIUS_KILOMETERS = 5;
const RADIUS_STOPS = [MIN_RADIUS_KILOMETERS, 10, 25, 50, 100, 250, 500, null];

export function DistanceFilter({ selection, onChange }: FilterSectionProps): React.JSX.Element {
  const { t } = useTranslation('map');
  const { position } = useDeviceLocation();
  const locateDevice = useLocate();
  const { formatDistance } = useFormatters();
  const { formatRadius } = useFilterLabels();

  if (!position) {
    return (
      <FilterField title={t('filters.distance')}>
        <Banner
          tone="neutral"
          icon="navigate-outline"
          message={t('filters.distanceNeedsLocation')}
          action={{ label: t('filters.useLocation'), onPress: locateDevice }}
        />
      </FilterField>
    );
  }
  return (
    <FilterField
      title={t('filters.distance')}
      value={formatRadius(selection.radiusKilometers)}
      scaleLabels={[formatDistance(MIN_RADIUS_KILOMETERS * 1000), t('filters.any')]}
    >
      <RangeSlider
        min={0}
        max={RADIUS_STOPS.length - 1}
        values={[RADIUS_STOPS.indexOf(selection.radiusKilometers)]}
        labels={[t('filters.distance')]}
        formatValue={index => formatRadius(RADIUS_STOPS[index])}
        onChange={([index]) => onChange({ radiusKilometers: RADIUS_STOPS[index] })}
      />
    </FilterField>
  );
}
