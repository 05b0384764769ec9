import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Photo as PlacePhoto } from '../../api/generatedApi';
import { motion, themes } from '../../styles';
import { Icon } from '../common/Icon';
import { Photo } from '../common/Photo';

const ACTIVATION_DISTANCE = 8;
const ACCESSIBILITY_STEP = 0.25;

interface CompareSliderProps {
  thenPhoto: PlacePhoto;
  nowPhoto: PlacePhoto;
  /** Inside a button: loads thumbnails, and leaves taps and screen readers to that button. */
  isPreview?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Drawn over both photos, below the divider. */
  children?: ReactNode;
}

/** Two photos and a divider between them that follows a drag or a tap. */
export function CompareSlider({
  thenPhoto,
  nowPhoto,
  isPreview = false,
  style,
  children,
}: CompareSliderProps): React.JSX.Element {
  const { t } = useTranslation('viewer');
  const [width, setWidth] = useState(0);
  const [restingFraction, setRestingFraction] = useState(0.5);
  const fraction = useSharedValue(restingFraction);
  const handleSize = isPreview ? 32 : 48;

  function moveDivider(targetFraction: number): void {
    const boundedFraction = clamp(targetFraction, 0, 1);
    fraction.set(withTiming(boundedFraction, motion.timing));
    setRestingFraction(boundedFraction);
  }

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

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ x }) => fraction.set(clamp(x / width, 0, 1)))
    .onEnd(() => scheduleOnRN(setRestingFraction, fraction.get()));
  const tapGesture = Gesture.Tap()
    .enabled(!isPreview)
    .runOnJS(true)
    .onStart(({ x }) => moveDivider(x / width));

  // The clip slides left while its photo slides right, which crops the photo without a layout pass.
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (fraction.get() - 1) * width }] }));
  const photoStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - fraction.get()) * width }] }));
  const dividerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: fraction.get() * width }] }));

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={[styles.clip, style]}
      >
        {renderPhoto(nowPhoto)}
        <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, photoStyle]}>
            {renderPhoto(thenPhoto)}
          </Animated.View>
        </Animated.View>
        {children}
        <Animated.View aria-hidden={isPreview} style={[styles.divider, dividerStyle]}>
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={t('compare.divider', { thenYear: thenPhoto.takenYear, nowYear: nowPhoto.takenYear })}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(restingFraction * 100)}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              moveDivider(
                restingFraction + (actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP),
              )
            }
            style={[styles.handle, { width: handleSize, height: handleSize }]}
          >
            <Icon name="code" size={handleSize / 2} color="scrim" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const { colors, radii, shadows } = themes.light;

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  // A centred crop of a portrait photo cuts off roofs and towers.
  topCrop: { bottom: '-60%' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onOverlay,
  },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.radiusFull,
    backgroundColor: colors.onOverlay,
    ...shadows.shadowMedium,
  },
});
