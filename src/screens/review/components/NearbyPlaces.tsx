import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { NearbyPlace, Place } from '../../../api/generatedApi';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { BaseMap } from '../../../components/map/BaseMap';
import { PlaceMarker } from '../../../components/map/PlaceMarker';
import { SelectedPlaceMarker } from '../../../components/map/SelectedPlaceMarker';
import { DUPLICATE_RADIUS_METERS } from '../../../components/place/duplicateRadius';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { useStyles, useTheme, type Theme } from '../../../styles';
import { getEnclosingBbox } from '../../../utils/geo/bbox';
import { fitCamera } from '../../../utils/geo/camera';
import { DetailSection } from './DetailSection';
import { PlaceLink } from './PlaceLink';

const MAP_HEIGHT = 240;
const MAX_ZOOM = 16;
/** Shows the surroundings of a place that has no neighbour. */
const OVERVIEW_ZOOM = 11;

export function NearbyPlaces({
  place,
  nearbyPlaces,
}: {
  place: Place;
  nearbyPlaces: NearbyPlace[];
}): React.JSX.Element {
  const { t } = useTranslation('review');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { MapCircle } = useServices().map;
  const { width } = useWindowDimensions();
  const { formatDistance } = useFormatters();
  const camera = fitCamera(
    getEnclosingBbox([place, ...nearbyPlaces]),
    { width, height: MAP_HEIGHT },
    { padding: 90, maxZoom: nearbyPlaces.length > 0 ? MAX_ZOOM : OVERVIEW_ZOOM },
  );

  return (
    <DetailSection title={t('nearby.title')}>
      <Card padding="none">
        <View style={styles.map}>
          <BaseMap key={`${place.lat},${place.lng}`} initialCamera={camera}>
            <MapCircle
              center={place}
              radiusMeters={DUPLICATE_RADIUS_METERS}
              strokeColor={colors.accent}
              fillColor={colors.transparent}
            />
            {nearbyPlaces.map(nearby => (
              <PlaceMarker
                key={nearby.id}
                position={nearby}
                categoryId={nearby.categoryId}
                label={nearby.name}
              />
            ))}
            <SelectedPlaceMarker
              position={place}
              categoryId={place.categoryId}
              thumbnailUrl={place.cover?.thumbnailUrl}
              label={place.name}
            />
          </BaseMap>
        </View>
        <View style={styles.rows}>
          {nearbyPlaces.length === 0 && (
            <ListRow title={t('nearby.none')} titleVariant="bodyMedium" color="foregroundSecondary" />
          )}
          <RowGroup>
            {nearbyPlaces.map(nearby => (
              <PlaceLink key={nearby.id} place={nearby} detail={formatDistance(nearby.distanceMeters)} />
            ))}
          </RowGroup>
        </View>
      </Card>
    </DetailSection>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    map: {
      height: MAP_HEIGHT,
      overflow: 'hidden',
      borderTopLeftRadius: radii.radius24,
      borderTopRightRadius: radii.radius24,
    },
    rows: { paddingHorizontal: spacing.space16, paddingVertical: spacing.space4 },
  });
