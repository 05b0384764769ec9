import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../styles';
import { Icon, type IconName } from './Icon';

interface ArchIllustrationProps {
  icon: IconName;
  color: string;
  containerColor: string;
}

export function ArchIllustration({ icon, color, containerColor }: ArchIllustrationProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={220} height={160} viewBox="0 0 220 160" fill={color}>
        <Path d="M61 154V76a49 49 0 0 1 98 0v78Z" fill={containerColor} />
        <Path d="M38.01 74.62A72 72 0 0 1 44.54 46.01L62.58 54.67A52 52 0 0 0 58.02 74.64Z" opacity={0.5} />
        <Path d="M45.74 43.52A72 72 0 0 1 64.04 20.58L76.53 36.21A52 52 0 0 0 63.76 52.22Z" opacity={0.5} />
        <Path d="M66.2 18.86A72 72 0 0 1 92.63 6.13L97.11 25.62A52 52 0 0 0 78.65 34.51Z" opacity={0.5} />
        <Path d="M95.33 5.51A72 72 0 0 1 124.67 5.51L120.24 25.02A52 52 0 0 0 99.76 25.02Z" opacity={0.5} />
        <Path
          d="M127.37 6.13A72 72 0 0 1 153.8 18.86L141.35 34.51A52 52 0 0 0 122.89 25.62Z"
          opacity={0.34}
        />
        <Path
          d="M155.96 20.58A72 72 0 0 1 174.26 43.52L156.24 52.22A52 52 0 0 0 143.47 36.21Z"
          opacity={0.2}
        />
        <Path
          d="M175.46 46.01A72 72 0 0 1 181.99 74.62L161.98 74.64A52 52 0 0 0 157.42 54.67Z"
          opacity={0.09}
        />
        <Rect x={38} y={77.5} width={20} height={23.3} rx={1.5} opacity={0.5} />
        <Rect x={162} y={77.5} width={20} height={23.3} rx={1.5} opacity={0.2} />
        <Rect x={38} y={103.5} width={20} height={23.3} rx={1.5} opacity={0.5} />
        <Rect x={162} y={103.5} width={20} height={23.3} rx={1.5} opacity={0.34} />
        <Rect x={38} y={129.5} width={20} height={24.5} rx={1.5} opacity={0.5} />
        <Rect x={162} y={129.5} width={20} height={24.5} rx={1.5} opacity={0.5} />
        <Rect x={189} y={140} width={19} height={13} rx={1.5} opacity={0.3} transform="rotate(-9 198 147)" />
        <Rect x={8} y={156} width={204} height={2} rx={1} opacity={0.35} />
        <Path
          d="M26 154c0-9-2-15-7-20 7 2 10 7 10 13 1-6 2-9 5-11-2 6-3 11-3 18Z"
          fill={colors.success}
          opacity={0.65}
        />
      </Svg>
      <Icon name={icon} size={46} tint={color} style={styles.glyph} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 220, height: 160 },
  glyph: { position: 'absolute', top: 72, left: 87 },
});
