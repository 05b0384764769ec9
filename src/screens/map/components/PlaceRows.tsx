import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedPlace } from '../../../api/generatedApi';
import { Banner } from '../../../components/common/Banner';
import { RowGroup } from '../../../components/common/RowGroup';
import { ListedPlaceRow } from '../../../components/place/ListedPlaceRow';

export const PAGE_SIZE = 20;

export function PlaceRows({ places }: { places: ListedPlace[] }): React.JSX.Element {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  if (places.length === 0) {
    return (
      <Banner
        tone="neutral"
        icon="map-outline"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
      />
    );
  }
  return (
    <RowGroup>
      {places.map(place => (
        <ListedPlaceRow
          key={place.id}
          place={place}
          onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
        />
      ))}
    </RowGroup>
  );
}
