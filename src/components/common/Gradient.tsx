import React, { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientProps {
  color: string;
  /** The opacities of evenly spaced stops, from the top or the left. */
  opacities: readonly number[];
  isHorizontal?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fades one colour. It ignores touches. */
export function Gradient({ color, opacities, isHorizontal, style }: GradientProps): React.JSX.Element {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.gradient, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={isHorizontal ? 1 : 0} y2={isHorizontal ? 0 : 1}>
            {opacities.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (opacities.length - 1)}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ gradient: { pointerEvents: 'none' } });
