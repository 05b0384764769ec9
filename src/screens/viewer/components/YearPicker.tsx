import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Photo as PlacePhoto } from '../../../api/generatedApi';
import { AppText } from '../../../components/common/AppText';
import { Photo } from '../../../components/common/Photo';
import { PressableScale } from '../../../components/common/PressableScale';
import { Tag } from '../../../components/common/Tag';
import { useStyles, type Theme } from '../../../styles';
import { groupPhotosByYear } from '../../../api/groupPhotosByYear';

interface YearPickerProps {
  photos: readonly PlacePhoto[];
  thenPhoto: PlacePhoto;
  nowPhoto: PlacePhoto;
  onPick: (photo: PlacePhoto) => void;
}

export function YearPicker({ photos, thenPhoto, nowPhoto, onPick }: YearPickerProps): React.JSX.Element {
  const { t } = useTranslation('viewer');
  const styles = useStyles(createStyles);
  const years = groupPhotosByYear(photos).reverse();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {years.map(({ year, photos: [firstPhoto] }) => {
        const pickedPhoto = [thenPhoto, nowPhoto].find(({ takenYear }) => takenYear === year);
        const isPicked = pickedPhoto !== undefined;
        const photo = pickedPhoto ?? firstPhoto;
        return (
          <PressableScale
            key={year}
            role="checkbox"
            aria-label={String(year)}
            aria-checked={isPicked}
            haptic="selection"
            onPress={() => onPick(photo)}
            style={styles.year}
          >
            <View style={[styles.ring, isPicked && styles.pickedRing]}>
              <Photo uri={photo.thumbnailUrl} blurhash={photo.blurhash} style={styles.photo}>
                {isPicked && (
                  <Tag label={t(photo === thenPhoto ? 'compare.then' : 'compare.now')} tone="overlay" />
                )}
              </Photo>
            </View>
            <AppText variant="labelLarge" color={isPicked ? 'foreground' : 'foregroundSecondary'} isCentered>
              {year}
            </AppText>
          </PressableScale>
        );
      })}
    </ScrollView>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    list: { flexGrow: 0 },
    content: { flexGrow: 1, gap: spacing.space4, paddingHorizontal: spacing.space16 },
    year: { flexGrow: 1, flexBasis: 100, minWidth: 100, gap: spacing.space4 },
    ring: {
      padding: spacing.space2,
      borderWidth: 2,
      borderRadius: radii.radius16,
      borderColor: colors.transparent,
    },
    pickedRing: { borderColor: colors.accent },
    photo: { minHeight: 66, alignItems: 'flex-start', padding: spacing.space4, borderRadius: radii.radius12 },
  });
