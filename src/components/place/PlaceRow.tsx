import React, { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { RatingLabel } from '../common/RatingLabel';
import type { CategoryId } from './categories';
import { CategoryLabel } from './CategoryLabel';
import { PlaceCover } from './PlaceCover';

interface PlaceRowProps extends Pick<ListRowProps, 'onPress' | 'titleVariant' | 'style'> {
  name: ReactNode;
  categoryId: CategoryId;
  photoUri?: string | null;
  blurhash?: string | null;
  /** Follows the category name, such as a distance. */
  detail?: string | null;
  ratingAvg?: number | null;
  /** Replaces the rating. */
  trailing?: ReactNode;
}

export function PlaceRow({
  name,
  categoryId,
  photoUri,
  blurhash,
  detail,
  ratingAvg = null,
  trailing,
  titleVariant = 'titleMedium',
  ...rowProps
}: PlaceRowProps): React.JSX.Element {
  return (
    <ListRow
      {...rowProps}
      title={name}
      titleVariant={titleVariant}
      subtitle={<CategoryLabel categoryId={categoryId} detail={detail} variant="caption" />}
      leading={
        <PlaceCover
          categoryId={categoryId}
          uri={photoUri}
          blurhash={blurhash}
          style={placeRowStyles.thumbnail}
        />
      }
      trailing={trailing ?? <RatingLabel ratingAvg={ratingAvg} />}
      hasChevron={false}
    />
  );
}

export const placeRowStyles = StyleSheet.create({ thumbnail: { width: 56, height: 56, borderRadius: 12 } });
