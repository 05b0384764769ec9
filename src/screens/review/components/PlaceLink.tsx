import { useNavigation } from '@react-navigation/native';
import React from 'react';
import type { PlaceSummary } from '../../../api/generatedApi';
import { Icon } from '../../../components/common/Icon';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { StatusTag } from '../../../components/place/StatusTag';

export function PlaceLink({ place, detail }: { place: PlaceSummary; detail?: string }): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <PlaceRow
      name={place.name}
      categoryId={place.categoryId}
      photoUri={place.cover?.thumbnailUrl}
      blurhash={place.cover?.blurhash}
      detail={detail}
      trailing={
        place.status === 'approved' ? (
          <Icon name="chevron-forward" size={16} color="foregroundSecondary" />
        ) : (
          <StatusTag status={place.status} />
        )
      }
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
    />
  );
}
