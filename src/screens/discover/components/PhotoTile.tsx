import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DiscoverPhoto } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Photo } from '../../../components/common/Photo';
import { PressableScale } from '../../../components/common/PressableScale';
import { Scrim } from '../../../components/common/Scrim';
import { Tag } from '../../../components/common/Tag';
import { CATEGORY_ICONS } from '../../../components/place/categories';
import { useOpenViewer } from '../../../components/viewer/useOpenViewer';
import { useDistanceText } from '../../../hooks/useDistanceText';
import { useStyles, type Theme } from '../../../styles';
import { getCountryName } from '../../../utils/getCountryName';
import { getTileHeight, getTileWidth } from '../gridLayout';
import { RatingAndDistance } from './RatingAndDistance';

interface PhotoTileProps {
  photo: DiscoverPhoto;
}

export function PhotoTile({ photo }: PhotoTileProps): React.JSX.Element {
  const { t, i18n } = useTranslation(['discover', 'common']);
  const styles = useStyles(createStyles);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { place } = photo;
  const { originRef, openViewer } = useOpenViewer({ placeId: place.id, photoId: photo.id, preview: photo });
  const distance = useDistanceText(place);
  const countryName = getCountryName(place.countryCode, i18n.language);
  const ratingText = place.ratingAvg !== null && t('common:rating.label', { rating: place.ratingAvg });
  const labelParts = [place.name, countryName, t('takenIn', { year: photo.takenYear }), ratingText, distance];

  return (
    <View ref={originRef} collapsable={false}>
      <PressableScale aria-label={labelParts.filter(Boolean).join(', ')} onPress={openViewer}>
        <Photo
          uri={photo.thumbnailUrl}
          blurhash={photo.blurhash}
          style={[styles.photo, { minHeight: getTileHeight(photo, getTileWidth(windowWidth)) }]}
        >
          <Scrim height={112 * fontScale} />
          <Tag
            label={String(photo.takenYear)}
            tone="overlay"
            icon={CATEGORY_ICONS[place.categoryId]}
            style={styles.year}
          />
          <View style={styles.caption}>
            <AppText
              variant="labelLarge"
              color="onOverlay"
              numberOfLines={3}
              maxFontSizeMultiplier={1.3}
              style={styles.name}
            >
              {place.name}
            </AppText>
            {countryName !== null && (
              <AppText variant="caption" color="onOverlay" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {countryName}
              </AppText>
            )}
            <RatingAndDistance ratingAvg={place.ratingAvg} distance={distance} />
          </View>
        </Photo>
      </PressableScale>
    </View>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    photo: { justifyContent: 'space-between', borderRadius: radii.radius20 },
    year: { alignSelf: 'flex-start', margin: spacing.space8 },
    caption: { gap: 1, paddingHorizontal: spacing.space12, paddingBottom: spacing.space10 },
    name: { fontWeight: '700' },
  });
