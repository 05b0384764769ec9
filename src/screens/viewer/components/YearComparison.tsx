import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Photo, Place } from '../../../api/generatedApi';
import { useSignInGate } from '../../../auth/useSignInGate';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Icon } from '../../../components/common/Icon';
import { PressableScale } from '../../../components/common/PressableScale';
import { Scrim } from '../../../components/common/Scrim';
import { CompareSlider } from '../../../components/viewer/CompareSlider';
import { MIN_TOUCH_SIZE } from '../../../styles';
import { getInitialPicks, pickPhoto, sortPicks, type Picks } from '../comparison';
import { ComparisonCaption } from './ComparisonCaption';
import { YearPicker } from './YearPicker';

interface YearComparisonProps {
  place: Place;
  initialPhotoId?: string;
  onViewPlace?: () => void;
}

export function YearComparison({
  place: { id: placeId, photos, status },
  initialPhotoId,
  onViewPlace,
}: YearComparisonProps): React.JSX.Element {
  const { t } = useTranslation('viewer');
  const navigation = useNavigation();
  const { requireSignIn } = useSignInGate();
  const [chosenPicks, setChosenPicks] = useState<Picks>();
  const picks = chosenPicks ?? getInitialPicks(photos, initialPhotoId);
  const canAddPhotos = status === 'approved';
  const openAddPhotos = (): void =>
    requireSignIn('addPhotos', () => navigation.navigate('AddPhotos', { placeId }));

  if (!picks) {
    return (
      <EmptyState
        icon="swap-horizontal"
        title={t('compare.empty.title')}
        message={t('compare.empty.message')}
        action={
          canAddPhotos
            ? { label: t('compare.addPhoto'), icon: 'camera-outline', onPress: openAddPhotos }
            : undefined
        }
      />
    );
  }

  const [thenPhoto, nowPhoto] = sortPicks(picks);
  const handlePick = (photo: Photo): void => setChosenPicks(pickPhoto(picks, photo));
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.photos}>
        <CompareSlider thenPhoto={thenPhoto} nowPhoto={nowPhoto} style={StyleSheet.absoluteFill}>
          <Scrim height={120} />
        </CompareSlider>
        <View style={styles.captions}>
          <ComparisonCaption photo={thenPhoto} photos={photos} alignment="flex-start" onPick={handlePick} />
          <ComparisonCaption photo={nowPhoto} photos={photos} alignment="flex-end" onPick={handlePick} />
        </View>
      </View>
      <View style={styles.heading}>
        <AppText role="heading" aria-live="polite" variant="titleLarge">
          {t('compare.yearsApart', { count: nowPhoto.takenYear - thenPhoto.takenYear })}
        </AppText>
        <AppText color="foregroundSecondary">{t('compare.pickYears')}</AppText>
      </View>
      <YearPicker photos={photos} thenPhoto={thenPhoto} nowPhoto={nowPhoto} onPick={handlePick} />
      {onViewPlace && (
        <Button label={t('viewPlace')} variant="inverse" onPress={onViewPlace} style={styles.viewPlace} />
      )}
      {canAddPhotos && (
        <PressableScale onPress={openAddPhotos} style={styles.addPhoto}>
          <Icon name="camera-outline" size={18} color="accent" />
          <AppText variant="labelLarge" color="accent" style={styles.addPhotoLabel}>
            {t('compare.addPhoto')}
          </AppText>
        </PressableScale>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8, paddingVertical: 8 },
  photos: { flexGrow: 1, minHeight: 260, justifyContent: 'flex-end' },
  captions: { flexDirection: 'row', alignItems: 'flex-end', gap: 16, padding: 16, pointerEvents: 'box-none' },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 20,
    paddingTop: 14,
  },
  viewPlace: { marginHorizontal: 20, marginTop: 8 },
  addPhoto: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginHorizontal: 20,
  },
  addPhotoLabel: { flexShrink: 1 },
});
