import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../../components/common/RowGroup';
import { Sheet } from '../../../components/common/Sheet';
import { countPlaces, isPin, type Marker } from '../../../components/map/markers/marker';
import type { MapCriteria } from '../../../components/map/markers/useMarkerQuery';
import { PlaceRow } from '../../../components/place/PlaceRow';
import type { BoundingBox } from '../../../services/geo';
import { containsCoordinates, formatBbox, padBbox } from '../../../utils/geo/bbox';
import { PlaceListPage } from './PlaceListPage';
import { RegionPlaceList } from './RegionPlaceList';

/** About 1 m. The places on the edge of a cluster's bounds must survive the rounding of the bounds. */
const EDGE_TOLERANCE_DEGREES = 0.00001;

export interface PlaceList {
  source: 'viewport' | 'cluster';
  bbox: BoundingBox;
}

interface PlaceListSheetProps {
  isOpen: boolean;
  list: PlaceList;
  criteria: MapCriteria;
  visibleMarkers: Marker[];
  usesRegions: boolean;
  onClose: () => void;
}

/** When the server cannot be reached, it lists the places of downloaded regions, or else the cached pins. */
export function PlaceListSheet({
  isOpen,
  list,
  criteria,
  visibleMarkers,
  usesRegions,
  onClose,
}: PlaceListSheetProps): React.JSX.Element {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const bbox = list.source === 'cluster' ? padBbox(list.bbox, EDGE_TOLERANCE_DEGREES) : list.bbox;
  const markers = visibleMarkers.filter(marker => containsCoordinates(bbox, marker));
  const cachedRows = markers
    .filter(isPin)
    .filter(pin => !pin.locked)
    .map(({ id, name, categoryId }) => (
      <PlaceRow
        key={id}
        name={name}
        categoryId={categoryId}
        onPress={() => navigation.navigate('PlaceDetail', { placeId: id })}
      />
    ));
  const { placeCount } = countPlaces(markers);

  return (
    <Sheet
      isOpen={isOpen}
      title={t(`list.${list.source}Title`)}
      subtitle={placeCount > 0 ? t('list.placeCount', { count: placeCount }) : undefined}
      onClose={onClose}
      contentStyle={styles.content}
    >
      {usesRegions ? (
        <RegionPlaceList bbox={bbox} criteria={criteria} />
      ) : (
        <PlaceListPage
          area={{ ...criteria, bbox: formatBbox(bbox) }}
          fallback={<RowGroup>{cachedRows}</RowGroup>}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: 0 } });
