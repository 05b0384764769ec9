import type { TextStyle } from 'react-native';

export const typography = {
  displayLarge: { fontSize: 34, lineHeight: 38, fontWeight: '800', letterSpacing: -1 },
  headlineLarge: { fontSize: 28, lineHeight: 32, fontWeight: '800', letterSpacing: -0.75 },
  headlineMedium: { fontSize: 22, lineHeight: 27, fontWeight: '800', letterSpacing: -0.5 },
  titleLarge: { fontSize: 18, lineHeight: 23, fontWeight: '700', letterSpacing: -0.35 },
  titleMedium: { fontSize: 16, lineHeight: 21, fontWeight: '700', letterSpacing: -0.25 },
  bodyLarge: { fontSize: 16, lineHeight: 24, fontWeight: '400', letterSpacing: -0.2 },
  bodyMedium: { fontSize: 14, lineHeight: 20, fontWeight: '400', letterSpacing: -0.1 },
  labelLarge: { fontSize: 14, lineHeight: 18, fontWeight: '600', letterSpacing: -0.15 },
  labelSmall: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500', letterSpacing: 0 },
  overline: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '700',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
