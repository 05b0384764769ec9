import React, { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { PressableScale } from '../../../components/common/PressableScale';
import { useStyles, type Theme } from '../../../styles';
import { useSwipeGesture } from '../hooks/useSwipeGesture';
import { Collapsible } from './Collapsible';
import { SwipeAction } from './SwipeAction';

const ROW_MARGIN = 16;
/** The offset at which the shadow of a dragged row is at full strength. */
const LIFT_OFFSET = 32;

interface SwipeableCardProps {
  label: string;
  isDismissed: boolean;
  onPress(): void;
  onLongPress(): void;
  onDismiss(): void;
  children: ReactNode;
}

export function SwipeableCard({
  label,
  isDismissed,
  onPress,
  onLongPress,
  onDismiss,
  children,
}: SwipeableCardProps): React.JSX.Element {
  const { t } = useTranslation('notifications');
  const styles = useStyles(createStyles);
  const rowWidth = useWindowDimensions().width - 2 * ROW_MARGIN;
  const { gesture, offset } = useSwipeGesture({ rowWidth, isDismissed, onDismiss });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const liftStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, Math.abs(offset.get()) / LIFT_OFFSET) }));
  // The release that ends a swipe is not a press.
  const isAtRest = (): boolean => Math.abs(offset.get()) < 1;

  return (
    <Collapsible isCollapsed={isDismissed} style={styles.row}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>
          <SwipeAction phase="revealed" offset={offset} rowWidth={rowWidth} />
          <SwipeAction phase="pastThreshold" offset={offset} rowWidth={rowWidth} />
          <Animated.View style={[styles.card, offsetStyle]}>
            <Animated.View style={[StyleSheet.absoluteFill, styles.lift, liftStyle]} />
            <PressableScale
              aria-label={label}
              disabled={isDismissed}
              accessibilityActions={[{ name: 'dismiss', label: t('dismiss') }]}
              onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'dismiss' && onDismiss()}
              onPress={() => isAtRest() && onPress()}
              onLongPress={() => isAtRest() && onLongPress()}
              style={styles.content}
            >
              {children}
            </PressableScale>
          </Animated.View>
        </View>
      </GestureDetector>
    </Collapsible>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    row: { paddingHorizontal: ROW_MARGIN, paddingBottom: spacing.space8 },
    card: {
      ...shadows.shadowLow,
      borderRadius: radii.radius24,
      backgroundColor: colors.cardBackground,
    },
    lift: { ...shadows.shadowMedium, borderRadius: radii.radius24 },
    content: {
      minHeight: 84,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.space12,
      padding: spacing.space12,
    },
  });
