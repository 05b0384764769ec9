import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FeaturedPair } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { PressableScale } from '../../../components/common/PressableScale';
import { Scrim } from '../../../components/common/Scrim';
import { Skeleton } from '../../../components/common/Skeleton';
import { Tag } from '../../../components/common/Tag';
import { CompareSlider } from '../../../components/viewer/CompareSlider';
import { useDistanceText } from '../../../hooks/useDistanceText';
import { useStyles, type Theme } from '../../../styles';
import { FEATURED_HEIGHT, TILE_GAP } from '../gridLayout';
import type { FeaturedPairState } from '../hooks/useFeaturedPair';
import { RatingAndDistance } from './RatingAndDistance';

function PairButton({ place, thenPhoto, nowPhoto }: FeaturedPair): React.JSX.Element {
  const { t } = useTranslation(['discover', 'viewer']);
  const styles = useStyles(createStyles);
  const { navigate } = useNavigation();
  const distance = useDistanceText(place);
  return (
    <PressableScale
      aria-label={t('featured', {
        name: place.name,
        thenYear: thenPhoto.takenYear,
        nowYear: nowPhoto.takenYear,
      })}
      onPress={() => navigate('ThenAndNow', { placeId: place.id })}
    >
      <CompareSlider thenPhoto={thenPhoto} nowPhoto={nowPhoto} isPreview style={styles.card}>
        <Scrim />
        <View style={styles.years}>
          <Tag label={String(thenPhoto.takenYear)} tone="overlay" />
          <Tag label={String(nowPhoto.takenYear)} tone="overlay" />
        </View>
        <View style={styles.caption}>
          <View style={styles.titles}>
            <AppText variant="overline" color="onOverlay" maxFontSizeMultiplier={1.2}>
              {t('viewer:compare.title')}
            </AppText>
            <AppText variant="titleLarge" color="onOverlay" numberOfLines={2} maxFontSizeMultiplier={1.2}>
              {place.name}
            </AppText>
          </View>
          <RatingAndDistance ratingAvg={place.ratingAvg} distance={distance} />
        </View>
      </CompareSlider>
    </PressableScale>
  );
}

/** Reserves its height while loading, so that the grid below does not move. */
export function FeaturedCard({ pair, isLoading }: FeaturedPairState): React.JSX.Element | null {
  const styles = useStyles(createStyles);
  if (pair) {
    return <PairButton {...pair} />;
  }
  return isLoading ? <Skeleton style={styles.card} /> : null;
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      minHeight: FEATURED_HEIGHT,
      justifyContent: 'space-between',
      margin: TILE_GAP / 2,
      borderRadius: radii.radius20,
    },
    years: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.space10 },
    caption: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      justifyContent: 'space-between',
      columnGap: spacing.space8,
      padding: spacing.space12,
    },
    // The name wraps before the resting divider.
    titles: { maxWidth: '48%' },
  });
