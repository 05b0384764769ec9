import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { ImageSource } from '../../api/generatedApi';
import { useTheme } from '../../styles';
import { Photo } from '../common/Photo';
import type { Rectangle } from './geometry';
import type { ZoomTransform } from './useZoom';

/** The image loses half its size over a closing drag of this many points. */
const SHRINK_DISTANCE = 600;

export interface PagerImage extends ImageSource {
  id: string;
  /** The text alternative. */
  label: string;
}

interface PagerPageProps {
  image: PagerImage;
  frame: Rectangle;
  /** Where the image is while `openProgress` is 0. Without it, the image fades. */
  origin?: Rectangle;
  pageIndex: number;
  pageWidth: number;
  isCurrent: boolean;
  pagePosition: SharedValue<number>;
  openProgress: SharedValue<number>;
  dragY: SharedValue<number>;
  zoomTransform: ZoomTransform;
}

export function PagerPage({
  image,
  frame,
  origin,
  pageIndex,
  pageWidth,
  isCurrent,
  pagePosition,
  openProgress,
  dragY,
  zoomTransform: { scale, offsetX, offsetY },
}: PagerPageProps): React.JSX.Element {
  const { radius20 } = useTheme().radii;
  const start = origin ?? frame;

  const clipStyle = useAnimatedStyle(() => {
    const progress = openProgress.get();
    const mixValues = (closed: number, open: number): number => interpolate(progress, [0, 1], [closed, open]);
    const dragScale = interpolate(dragY.get(), [0, SHRINK_DISTANCE], [1, 0.5], 'clamp');
    return {
      left: mixValues(start.x, frame.x),
      top: mixValues(start.y, frame.y),
      width: mixValues(start.width, frame.width),
      height: mixValues(start.height, frame.height),
      borderRadius: mixValues(radius20, 0),
      opacity: origin ? 1 : progress,
      transform: [
        {
          translateX:
            (pageIndex - pagePosition.get()) * pageWidth + (isCurrent ? offsetX.get() * progress : 0),
        },
        { translateY: isCurrent ? (offsetY.get() + dragY.get()) * progress : 0 },
        { scale: isCurrent ? mixValues(1, scale.get() * dragScale) : 1 },
      ],
    };
  });

  // The image keeps its layout size and is scaled to cover the clip, since a resized image is decoded again.
  const coverStyle = useAnimatedStyle(() => {
    const startScale = Math.max(start.width / frame.width, start.height / frame.height);
    return { transform: [{ scale: interpolate(openProgress.get(), [0, 1], [startScale, 1]) }] };
  });

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.clip, clipStyle]}>
      <Animated.View style={[{ width: frame.width, height: frame.height }, coverStyle]}>
        <View accessible role="img" aria-label={image.label} style={StyleSheet.absoluteFill}>
          <Photo uri={image.thumbnailUrl} blurhash={image.blurhash} style={StyleSheet.absoluteFill} />
          <Photo uri={image.url} style={[StyleSheet.absoluteFill, styles.displayImage]} />
        </View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  displayImage: { backgroundColor: 'transparent' },
});
