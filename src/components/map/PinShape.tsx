import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../styles';
import type { Size } from '../../utils/geo/camera';
import { PIN_SIZE } from './markers/marker';

const PIN_PATH = 'M18 41.4 L12.4 33.3 A16.4 16.4 0 1 1 23.6 33.3 Z';

interface PinShapeProps {
  fill: string;
  size?: Size;
  /** Centred in the round head of the pin. */
  children: ReactNode;
}

/** The tip is at the bottom centre. */
export function PinShape({ fill, size = PIN_SIZE, children }: PinShapeProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <View style={size}>
      <Svg {...size} viewBox={`0 0 ${PIN_SIZE.width} ${PIN_SIZE.height}`}>
        <Path
          d={PIN_PATH}
          stroke={colors.scrim}
          strokeOpacity={0.16}
          strokeWidth={3.2}
          strokeLinejoin="round"
          fill="none"
        />
        <Path
          d={PIN_PATH}
          fill={fill}
          stroke={colors.cardBackground}
          strokeWidth={2.4}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.head, { width: size.width, height: size.width }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
