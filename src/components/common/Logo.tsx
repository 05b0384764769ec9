import React from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../../styles';

interface LogoProps {
  size?: number;
  color?: ColorName;
}

export function Logo({ size = 32, color = 'accent' }: LogoProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" fill={colors[color]}>
      <Path d="M15 40.2C15.5 60 34 76.4 45.4 89a3.5 3.5 0 0 0 5.2 0C62 76.4 80.5 60 81 40.2H62V62H34V40.2Z" />
      <Path d="M15.02 37.80A33 33 0 0 1 20.61 20.59L36.01 31.77A14 14 0 0 0 34.05 37.80Z" />
      <Path d="M22.03 18.65A33 33 0 0 1 36.67 8.01L42.55 26.10A14 14 0 0 0 37.42 29.83Z" />
      <Path d="M38.95 7.27A33 33 0 0 1 57.05 7.27L51.17 25.36A14 14 0 0 0 44.83 25.36Z" />
      <Path d="M59.33 8.01A33 33 0 0 1 73.97 18.65L58.58 29.83A14 14 0 0 0 53.45 26.10Z" opacity={0.62} />
      <Path d="M75.39 20.59A33 33 0 0 1 80.98 37.80L61.95 37.80A14 14 0 0 0 59.99 31.77Z" opacity={0.32} />
    </Svg>
  );
}
