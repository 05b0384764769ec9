import type { ViewStyle } from 'react-native';
import { colors, type ColorScheme } from './colors';

export const MIN_TOUCH_SIZE = 44;

export const spacing = {
  space2: 2,
  space4: 4,
  space6: 6,
  space8: 8,
  space10: 10,
  space12: 12,
  space16: 16,
  space20: 20,
  space24: 24,
  space32: 32,
} as const;

export const radii = {
  radius8: 8,
  radius12: 12,
  radius16: 16,
  radius20: 20,
  radius24: 24,
  radius28: 28,
  radius32: 32,
  radiusFull: 999,
} as const;

/** Each shadow is a style to spread: `{ ...theme.shadows.shadowLow }`. */
export type Shadows = Record<'shadowLow' | 'shadowMedium' | 'shadowHigh', Pick<ViewStyle, 'boxShadow'>>;

// A shadow is invisible on a dark background, so the dark scheme draws a 1 pt edge.
const darkEdge = `0 0 0 1px ${colors.dark.separator}`;

export const shadows: Record<ColorScheme, Shadows> = {
  light: {
    shadowLow: { boxShadow: '0 1px 3px rgba(60, 42, 20, 0.07)' },
    shadowMedium: { boxShadow: '0 3px 12px rgba(40, 28, 14, 0.15)' },
    shadowHigh: { boxShadow: '0 8px 32px rgba(28, 20, 10, 0.22)' },
  },
  dark: {
    shadowLow: { boxShadow: darkEdge },
    shadowMedium: { boxShadow: `${darkEdge}, 0 3px 12px rgba(0, 0, 0, 0.4)` },
    shadowHigh: { boxShadow: `${darkEdge}, 0 8px 32px rgba(0, 0, 0, 0.5)` },
  },
};
