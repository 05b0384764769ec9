import React, { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';
import type { BadgeId } from '../../../api/generatedApi';
import { BadgeArtwork } from '../../../components/achievements/BadgeArtwork';
import { useTheme } from '../../../styles';

const SIZE = 220;
const RAY_COUNT = 24;
const SPRING = { damping: 11, stiffness: 120, mass: 1 };

/** A badge that springs into a ring of rays. */
export function BadgeBurst({ badgeId }: { badgeId: BadgeId }): React.JSX.Element {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const badgeStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));
  const raysStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.5 + progress.get() / 2 }, { rotate: `${progress.get() * 60}deg` }],
  }));
  useEffect(() => progress.set(withSpring(1, SPRING)), [progress]);

  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View style={[StyleSheet.absoluteFill, raysStyle]}>
        <Svg width={SIZE} height={SIZE} viewBox="-110 -110 220 220">
          <Circle r={80} fill={colors.warningContainer} />
          {Array.from({ length: RAY_COUNT }, (_, index) => (
            <Line
              key={index}
              y1={89}
              y2={index % 2 === 0 ? 104 : 95}
              transform={`rotate(${(index * 360) / RAY_COUNT})`}
              stroke={index % 2 === 0 ? colors.proAccent : colors.accent}
              strokeWidth={3}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </Animated.View>
      <Animated.View style={badgeStyle}>
        <BadgeArtwork badgeId={badgeId} width={96} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
  },
});
