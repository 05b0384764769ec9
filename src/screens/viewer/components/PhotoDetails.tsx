import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Photo, PlaceSummary } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { PressableScale } from '../../../components/common/PressableScale';
import { RatingLabel } from '../../../components/common/RatingLabel';
import { CategoryLabel } from '../../../components/place/CategoryLabel';
import { useDistanceText } from '../../../hooks/useDistanceText';
import { useSharePlace } from '../../../hooks/useSharePlace';
import type { RootScreenProps } from '../../../navigation/routes';

const BUTTON_SIZE = 52;

interface PhotoDetailsProps {
  place: PlaceSummary;
  photo: Photo;
}

export function PhotoDetails({ place, photo }: PhotoDetailsProps): React.JSX.Element {
  const { t } = useTranslation(['viewer', 'common']);
  const navigation = useNavigation<RootScreenProps<'PhotoViewer'>['navigation']>();
  const sharePlace = useSharePlace();
  const distance = useDistanceText(place);
  const placeId = place.id;

  function openPlace(): void {
    if (navigation.getState().routes.at(-2)?.name === 'PlaceDetail') {
      navigation.goBack();
    } else {
      navigation.replace('PlaceDetail', { placeId });
    }
  }

  return (
    <View style={styles.details}>
      <CategoryLabel categoryId={place.categoryId} detail={distance} />
      <View style={styles.row}>
        <AppText variant="headlineMedium" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.grow}>
          {place.name}
        </AppText>
        <RatingLabel ratingAvg={place.ratingAvg} />
      </View>
      <PressableScale
        role="link"
        hitSlop={11}
        onPress={() => navigation.navigate('MemberProfile', { userId: photo.author.id })}
        style={[styles.row, styles.author]}
      >
        <Avatar user={photo.author} size={22} />
        <AppText color="foregroundSecondary" maxFontSizeMultiplier={1.4} style={styles.credit}>
          {t('credit', { author: photo.author.displayName, year: photo.takenYear })}
        </AppText>
      </PressableScale>
      <View style={[styles.row, styles.actions]}>
        <Button label={t('viewPlace')} variant="inverse" onPress={openPlace} style={styles.grow} />
        {place.firstPhotoYear !== place.lastPhotoYear && (
          <IconButton
            icon="swap-horizontal"
            label={t('compare.title')}
            variant="tonal"
            size={BUTTON_SIZE}
            onPress={() => navigation.navigate('ThenAndNow', { placeId, photoId: photo.id })}
          />
        )}
        <IconButton
          icon="share-outline"
          label={t('common:actions.share')}
          variant="tonal"
          size={BUTTON_SIZE}
          onPress={() => sharePlace(place)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 4, paddingHorizontal: 20, paddingTop: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  grow: { flex: 1 },
  author: { alignSelf: 'flex-start', maxWidth: '100%' },
  credit: { flexShrink: 1 },
  actions: { marginTop: 12 },
});
