import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import React from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useTheme, type ColorName } from '../../styles';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A resolved colour, such as a category colour. It overrides `color`. */
  tint?: string;
  style?: StyleProp<TextStyle>;
}

/** Icons are decorative: the control that contains one carries the label. */
export function Icon({ name, size = 20, color = 'foreground', tint, style }: IconProps): React.JSX.Element {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} style={style} />;
}
