import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';

interface ComparisonCaptionProps {
  photo: Photo;
  /** All photos of the place. */
  photos: readonly Photo[];
  alignment: 'flex-start' | 'flex-end';
  onPick: (photo: Photo) => void;
}

/** The year and author of one side, with a button that steps through the other photos of that year. */
export function ComparisonCaption({
  photo,
  photos,
  alignment,
  onPick,
}: ComparisonCaptionProps): React.JSX.Element {
  const { t } = useTranslation('viewer');
  const yearPhotos = photos.filter(({ takenYear }) => takenYear === photo.takenYear);
  const position = yearPhotos.findIndex(({ id }) => id === photo.id) + 1;
  return (
    <View style={[styles.caption, { alignItems: alignment }]}>
      {yearPhotos.length > 1 && (
        <Button
          label={t('position', { position, total: yearPhotos.length })}
          accessibilityLabel={t('compare.nextPhoto', { year: photo.takenYear })}
          icon="images-outline"
          variant="overlay"
          size="small"
          onPress={() => onPick(yearPhotos[position % yearPhotos.length])}
          style={styles.button}
        />
      )}
      <AppText variant="headlineMedium" color="onOverlay" maxFontSizeMultiplier={1.3}>
        {photo.takenYear}
      </AppText>
      <AppText variant="caption" color="onOverlay" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {photo.author.displayName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, pointerEvents: 'box-none' },
  button: { marginBottom: 8 },
});
