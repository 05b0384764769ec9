import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { PlaceRowsSkeleton } from '../../../components/place/PlaceRowsSkeleton';
import type { MapCriteria } from '../../../components/map/markers/useMarkerQuery';
import { filterPlaces } from '../../../offline/regions/placeQueries';
import { useRegionPlaces } from '../../../offline/regions/useRegionPlaces';
import type { BoundingBox } from '../../../services/geo';
import { PAGE_SIZE, PlaceRows } from './PlaceRows';

interface RegionPlaceListProps {
  bbox: BoundingBox;
  criteria: MapCriteria;
}

/** The places of the downloaded regions in an area. */
export function RegionPlaceList({ bbox, criteria }: RegionPlaceListProps): React.JSX.Element {
  const { t } = useTranslation('map');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const { places, isLoading } = useRegionPlaces(bbox);
  const matches = filterPlaces(places, bbox, criteria);

  if (isLoading) {
    return <PlaceRowsSkeleton />;
  }
  return (
    <>
      <PlaceRows places={matches.slice(0, rowCount)} />
      {matches.length > rowCount && (
        <Button variant="tonal" label={t('list.more')} onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
      )}
    </>
  );
}
