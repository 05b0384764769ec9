import React, { type ReactNode } from 'react';
import type { ListedPlace } from '../../api/generatedApi';
import { useProGate } from '../../auth/useProGate';
import { useDistanceText } from '../../hooks/useDistanceText';
import { LockedPlaceRow } from './LockedPlaceRow';
import { PlaceRow } from './PlaceRow';

interface ListedPlaceRowProps extends Pick<React.ComponentProps<typeof PlaceRow>, 'titleVariant' | 'style'> {
  place: ListedPlace;
  /** Replaces the plain name. */
  name?: ReactNode;
  /** For a locked place it runs once the member has Pro. */
  onPress: () => void;
}

/** A place of an API list, with its distance from the device. */
export function ListedPlaceRow({
  place,
  name,
  onPress,
  titleVariant,
  style,
}: ListedPlaceRowProps): React.JSX.Element {
  const { requirePro } = useProGate();
  const distanceText = useDistanceText(place);
  if (place.locked) {
    return (
      <LockedPlaceRow
        blurhash={place.blurhash}
        onPress={() => requirePro('lockedPlace', onPress)}
        style={style}
      />
    );
  }
  return (
    <PlaceRow
      name={name ?? place.name}
      categoryId={place.categoryId}
      photoUri={place.cover?.thumbnailUrl}
      blurhash={place.cover?.blurhash}
      detail={distanceText}
      ratingAvg={place.ratingAvg}
      titleVariant={titleVariant}
      onPress={onPress}
      style={style}
    />
  );
}
