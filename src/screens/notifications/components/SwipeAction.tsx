import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { useTheme } from '../../../styles';
import { isPastThreshold } from '../swipeRules';

const PHASE_STYLES = {
  revealed: { fill: 'accentContainer', color: 'accent', icon: 'trash-outline', labelKey: 'dismiss' },
  pastThreshold: { fill: 'accent', color: 'onAccent', icon: 'trash', labelKey: 'releaseToDismiss' },
} as const;

interface SwipeActionProps {
  phase: keyof typeof PHASE_STYLES;
  offset: SharedValue<number>;
  rowWidth: number;
}

/** The fill behind a row during one phase of the swipe. Its label is centred in the uncovered area. */
export function SwipeAction({ phase, offset, rowWidth }: SwipeActionProps): React.JSX.Element {
  const { t } = useTranslation('notifications');
  const { colors, radii } = useTheme();
  const { fill, color, icon, labelKey } = PHASE_STYLES[phase];

  const fillStyle = useAnimatedStyle(() => {
    const currentPhase = isPastThreshold(offset.get(), rowWidth) ? 'pastThreshold' : 'revealed';
    return { opacity: offset.get() !== 0 && currentPhase === phase ? 1 : 0 };
  });
  const labelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (offset.get() - Math.sign(offset.get()) * rowWidth) / 2 }],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.fill,
        { backgroundColor: colors[fill], borderRadius: radii.radius24 },
        fillStyle,
      ]}
    >
      <Animated.View style={[styles.label, labelStyle]}>
        <Icon name={icon} size={22} color={color} />
        <AppText variant="labelSmall" color={color} isCentered maxFontSizeMultiplier={1.3}>
          {t(labelKey)}
        </AppText>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  label: { maxWidth: '38%', alignItems: 'center', gap: 2 },
});
