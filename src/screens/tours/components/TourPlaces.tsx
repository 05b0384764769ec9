import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { Tour } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useServices } from '../../../services/ServicesContext';
import { useTourPlaceEditing } from '../hooks/useTourPlaceEditing';
import { PlaceOptionsSheet } from './PlaceOptionsSheet';
import { SortablePlaceRow } from './SortablePlaceRow';

interface TourPlacesProps {
  tour: Tour;
  canEdit: boolean;
  /** Scrolls while a row is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function TourPlaces({ tour, canEdit, scrollRef }: TourPlacesProps): React.JSX.Element {
  const { t } = useTranslation('tours');
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { reorderPlaces, removePlace } = useTourPlaceEditing(tour);
  const [selectedPlaceId, setSelectedPlaceId] = useState<string>();
  const selectedPlace = tour.places.find(place => place.id === selectedPlaceId);
  const addAction = {
    label: t('addPlaces.title'),
    onPress: () => navigation.navigate('AddTourPlaces', { tourId: tour.id }),
  };

  if (tour.places.length === 0) {
    return (
      <Card style={styles.empty}>
        <IconTile icon="location-outline" />
        <AppText variant="bodyLarge" color="foregroundSecondary" isCentered>
          {t(canEdit ? 'detail.emptyOwner' : 'detail.empty')}
        </AppText>
        {canEdit && <Button {...addAction} icon="add" />}
      </Card>
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('placeCount', { count: tour.places.length })}
        action={canEdit ? addAction : undefined}
        style={styles.inset}
      />
      <Card padding="none" style={styles.card}>
        <Sortable.Grid
          customHandle
          columns={1}
          data={tour.places}
          keyExtractor={place => place.id}
          renderItem={({ item, index }) => (
            <SortablePlaceRow
              place={item}
              position={index + 1}
              onHandlePress={canEdit ? () => setSelectedPlaceId(item.id) : undefined}
            />
          )}
          sortEnabled={canEdit}
          scrollableRef={scrollRef}
          overDrag="vertical"
          enableActiveItemSnap={false}
          activeItemScale={1.03}
          activeItemShadowOpacity={0}
          inactiveItemOpacity={1}
          onDragStart={() => haptics.triggerHaptic('impactLight')}
          onDragEnd={({ data, fromIndex, toIndex }) => {
            haptics.triggerHaptic('impactLight');
            if (fromIndex !== toIndex) {
              reorderPlaces(data);
            }
          }}
        />
      </Card>
      {canEdit && (
        <AppText variant="caption" color="foregroundSecondary" style={styles.inset}>
          {t('detail.reorderHint')}
        </AppText>
      )}
      {selectedPlace && (
        <PlaceOptionsSheet
          tour={tour}
          place={selectedPlace}
          onClose={() => setSelectedPlaceId(undefined)}
          onReorder={reorderPlaces}
          onRemove={removePlace}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  inset: { marginHorizontal: 4 },
  card: { paddingVertical: 6 },
  empty: { alignItems: 'center', gap: 16, paddingVertical: 24 },
});
