import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { motion, ThemeProvider, themes } from '../../styles';
import { useBackButton } from '../common/useBackButton';
import { FocusedStatusBar } from '../layout/FocusedStatusBar';
import { FilmStrip } from './FilmStrip';
import { fitRectangle, type Rectangle } from './geometry';
import { PagerHeader } from './PagerHeader';
import { PagerPage, type PagerImage } from './PagerPage';
import { usePagerPan } from './usePagerPan';
import { useZoom } from './useZoom';

const PAGE_GAP = 16;
/** The backdrop is transparent after a closing drag of this many points. */
const FADE_DISTANCE = 320;
const OPEN_TIMING = { ...motion.timing, duration: motion.viewerDuration };

interface ZoomablePagerProps {
  /** At least one. The list may grow while the pager is open. */
  images: readonly PagerImage[];
  /** Whether more images may follow, so that the film strip keeps its space. */
  expectsMoreImages?: boolean;
  imageId: string;
  onImageChange: (imageId: string) => void;
  /** Called when the closing animation ends. */
  onClose: () => void;
  /** The window rectangle of the thumbnail from which the first image expands. */
  origin?: Rectangle;
  headerTrailing?: ReactNode;
  /** Shown below the film strip. */
  children?: ReactNode;
}

/** Covers its parent, which must fill the window. Pinch or double tap zooms, and a drag down closes. */
export function ZoomablePager({
  images,
  expectsMoreImages = false,
  imageId,
  onImageChange,
  onClose,
  origin,
  headerTrailing,
  children,
}: ZoomablePagerProps): React.JSX.Element {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [initialImageId] = useState(imageId);
  const [viewport, setViewport] = useState<Rectangle>({ x: 0, y: 0, width, height });
  const [areControlsShown, setAreControlsShown] = useState(true);
  const openProgress = useSharedValue(0);

  const findIndex = (id: string): number =>
    Math.max(
      0,
      images.findIndex(image => image.id === id),
    );
  const index = findIndex(imageId);
  // Pages are numbered from the initial image, so that images inserted before it move nothing.
  const initialIndex = findIndex(initialImageId);
  const pageWidth = width + PAGE_GAP;

  function closePager(): void {
    openProgress.set(withTiming(0, OPEN_TIMING, isFinished => isFinished && scheduleOnRN(onClose)));
  }

  const zoom = useZoom(fitRectangle(images[index], viewport), viewport);
  const { panGesture, pagePosition, dragY } = usePagerPan({
    pageIndex: index - initialIndex,
    firstPageIndex: -initialIndex,
    lastPageIndex: images.length - 1 - initialIndex,
    pageWidth,
    zoom,
    onPageChange: pageIndex => onImageChange(images[pageIndex + initialIndex].id),
    onClose: closePager,
  });
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => setAreControlsShown(areShown => !areShown));
  const gesture = Gesture.Race(
    Gesture.Simultaneous(zoom.pinchGesture, panGesture),
    Gesture.Exclusive(zoom.doubleTapGesture, tapGesture),
  );

  useBackButton(true, closePager);
  useEffect(() => openProgress.set(withTiming(1, OPEN_TIMING)), [openProgress]);

  const backdropOpacity = useDerivedValue(
    () => openProgress.get() * interpolate(dragY.get(), [0, FADE_DISTANCE], [1, 0], 'clamp'),
  );
  const controlsOpacity = useDerivedValue(() => withTiming(areControlsShown ? 1 : 0, motion.timing));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: backdropOpacity.get() }));
  const controlsStyle = useAnimatedStyle(() => ({
    opacity: controlsOpacity.get() * backdropOpacity.get() ** 3,
  }));

  return (
    <ThemeProvider scheme="dark">
      <View aria-modal onAccessibilityEscape={closePager} style={styles.pager}>
        <FocusedStatusBar barStyle="light-content" />
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            {images.map(
              (image, imageIndex) =>
                Math.abs(imageIndex - index) <= 1 && (
                  <PagerPage
                    key={image.id}
                    image={image}
                    frame={fitRectangle(image, viewport)}
                    origin={image.id === initialImageId && imageIndex === index ? origin : undefined}
                    pageIndex={imageIndex - initialIndex}
                    pageWidth={pageWidth}
                    isCurrent={imageIndex === index}
                    pagePosition={pagePosition}
                    openProgress={openProgress}
                    dragY={dragY}
                    zoomTransform={zoom.transform}
                  />
                ),
            )}
          </View>
        </GestureDetector>
        <Animated.View
          style={[
            areControlsShown ? styles.controls : styles.hiddenControls,
            { paddingTop: insets.top },
            controlsStyle,
          ]}
        >
          <PagerHeader
            index={index}
            imageCount={images.length}
            isZoomed={zoom.isZoomed}
            onToggleZoom={zoom.toggleZoom}
            onClose={closePager}
            trailing={headerTrailing}
          />
        </Animated.View>
        <View onLayout={event => setViewport(event.nativeEvent.layout)} style={styles.viewport} />
        <Animated.View
          style={[
            areControlsShown ? styles.controls : styles.hiddenControls,
            { paddingBottom: Math.max(insets.bottom, 12) },
            controlsStyle,
          ]}
        >
          {images.length > 1 || expectsMoreImages ? (
            <FilmStrip images={images} selectedIndex={index} onSelect={onImageChange} />
          ) : (
            <View style={styles.spacer} />
          )}
          {children}
        </Animated.View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  pager: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
  backdrop: { backgroundColor: themes.dark.colors.scrim },
  spacer: { height: 12 },
  viewport: { flex: 1, minHeight: 120, pointerEvents: 'none' },
  // Opaque, so that secondary text keeps its contrast over a zoomed photo.
  controls: { backgroundColor: themes.dark.colors.scrim },
  hiddenControls: { backgroundColor: themes.dark.colors.scrim, pointerEvents: 'none' },
});
