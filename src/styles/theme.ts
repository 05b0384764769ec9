import { categoryColors, colors, type CategoryColors, type Colors, type ColorScheme } from './colors';
import { radii, shadows, spacing, type Shadows } from './metrics';
import { typography } from './typography';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  categoryColors: CategoryColors;
  spacing: typeof spacing;
  radii: typeof radii;
  typography: typeof typography;
  shadows: Shadows;
}

function createTheme(scheme: ColorScheme): Theme {
  return {
    scheme,
    colors: colors[scheme],
    categoryColors: categoryColors[scheme],
    spacing,
    radii,
    typography,
    shadows: shadows[scheme],
  };
}

export const themes: Record<ColorScheme, Theme> = { light: createTheme('light'), dark: createTheme('dark') };
