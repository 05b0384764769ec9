import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Photo as PlacePhoto } from '../../api/generatedApi';
import { Photo } from '../common/Photo';
import { SplitView } from './SplitView';

interface CompareSliderProps {
  thenPhoto: PlacePhoto;
  nowPhoto: PlacePhoto;
  /** Inside a button: loads thumbnails, and leaves taps and screen readers to that button. */
  isPreview?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Drawn over both photos, below the divider. */
  children?: ReactNode;
}

/** An earlier photo on the left of a movable divider, and a later one on its right. */
export function CompareSlider({
  thenPhoto,
  nowPhoto,
  isPreview = false,
  style,
  children,
}: CompareSliderProps): React.JSX.Element {
  const { t } = useTranslation('viewer');

  function renderPhoto({ url, thumbnailUrl, blurhash, ...size }: PlacePhoto): React.JSX.Element {
    const isTopCrop = isPreview && size.height > size.width;
    return (
      <Photo
        uri={isPreview ? thumbnailUrl : url}
        blurhash={blurhash}
        style={[StyleSheet.absoluteFill, isTopCrop && styles.topCrop]}
      />
    );
  }

  return (
    <SplitView
      leftContent={renderPhoto(thenPhoto)}
      rightContent={renderPhoto(nowPhoto)}
      label={t('compare.divider', { thenYear: thenPhoto.takenYear, nowYear: nowPhoto.takenYear })}
      handleSize={isPreview ? 32 : 48}
      isInButton={isPreview}
      style={style}
    >
      {children}
    </SplitView>
  );
}

const styles = StyleSheet.create({
  // A centred crop of a portrait photo cuts off roofs and towers.
  topCrop: { bottom: '-60%' },
});
