export { avatarTints, tones, type ColorName, type ColorScheme, type Tone } from './colors';
export { MIN_TOUCH_SIZE } from './metrics';
export { motion } from './motion';
export { themes, type Theme } from './theme';
export { ThemeProvider, useStyles, useTheme } from './ThemeProvider';
export type { TextVariant } from './typography';
export { useColumnCount } from './useColumnCount';
export { useIsLargeText } from './useIsLargeText';
export { useIsNarrowWindow } from './useIsNarrowWindow';
