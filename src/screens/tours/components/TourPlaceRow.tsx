import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ListedPlace } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { ProTag } from '../../../components/common/ProTag';
import { CategoryLabel } from '../../../components/place/CategoryLabel';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { usePlaceName } from '../../../hooks/usePlaceName';
import { useIsLargeText } from '../../../styles';
import { TourCover } from './TourCover';

interface TourPlaceRowProps {
  place: ListedPlace;
  /** Starts at 1. */
  position: number;
  /** Follows the condition, such as a distance. */
  detail?: string | null;
}

export function TourPlaceRow({ place, position, detail }: TourPlaceRowProps): React.JSX.Element {
  const { t } = useTranslation('place');
  const { formatNumber } = useFormatters();
  const isLargeText = useIsLargeText();
  const getPlaceName = usePlaceName();
  const openPlace = useOpenPlace();

  return (
    <ListRow
      title={getPlaceName(place)}
      titleVariant="titleMedium"
      subtitle={
        place.locked ? (
          t('locked.hint')
        ) : (
          <CategoryLabel
            categoryId={place.categoryId}
            label={t(`conditions.${place.condition}`)}
            detail={detail}
            variant="caption"
          />
        )
      }
      leading={
        <>
          <AppText variant="labelLarge" color="foregroundSecondary" isCentered style={styles.position}>
            {formatNumber(position)}
          </AppText>
          {!isLargeText && <TourCover place={place} style={styles.thumbnail} />}
        </>
      }
      trailing={(place.locked || place.proOnly) && <ProTag isLocked={place.locked} />}
      hasChevron={false}
      onPress={() => openPlace(place)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, minHeight: 64, gap: 10, paddingVertical: 8, paddingHorizontal: 12 },
  position: { minWidth: 18 },
  thumbnail: { width: 48, height: 48, borderRadius: 12 },
});
