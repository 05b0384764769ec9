import React, { createContext, useContext, useMemo, type ReactNode } from 'react';
import type { ColorScheme } from './colors';
import { themes, type Theme } from './theme';

const ThemeContext = createContext<Theme>(themes.light);

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Providers nest: `<ThemeProvider scheme="dark">` keeps a subtree dark in the light scheme. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): React.JSX.Element {
  return <ThemeContext.Provider value={themes[scheme]}>{children}</ThemeContext.Provider>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
