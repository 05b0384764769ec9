import React from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { RangeSlider } from '../../../components/common/RangeSlider';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLocate } from '../../../hooks/useLocate';
import { FilterField } from './FilterField';
import type { FilterSectionProps } from './filterSelection';
import { useFilterLabels } from './useFilterLabels';

/** In kilometres or miles, whichever the device uses. The slider's last stop, after these, sets no limit. */
const RADIUS_STOPS = [5, 10, 25, 50, 100, 250, 500];

export function DistanceFilter({ selection, onChange }: FilterSectionProps): React.JSX.Element {
  const { t } = useTranslation('map');
  const { position } = useDeviceLocation();
  const locateDevice = useLocate();
  const { formatDistance, metersPerDistanceUnit } = useFormatters();
  const { formatRadius } = useFilterLabels();

  const stopKilometers = RADIUS_STOPS.map(stop => (stop * metersPerDistanceUnit) / 1000);
  const stopIndex = stopKilometers.filter(stop => stop < (selection.radiusKilometers ?? Infinity)).length;
  const getRadius = (index: number): number | null => stopKilometers.at(index) ?? null;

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
      scaleLabels={[formatDistance(RADIUS_STOPS[0] * metersPerDistanceUnit), t('filters.any')]}
    >
      <RangeSlider
        min={0}
        max={RADIUS_STOPS.length}
        values={[stopIndex]}
        labels={[t('filters.distance')]}
        formatValue={index => formatRadius(getRadius(index))}
        onChange={([index]) => onChange({ radiusKilometers: getRadius(index) })}
      />
    </FilterField>
  );
}
