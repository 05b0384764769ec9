import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { OverlayProvider } from '../components/common/OverlayProvider';
import { type Theme, useStyles } from '../styles';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';
import { useLinkNavigation } from './useLinkNavigation';
import { useSessionNavigation } from './useSessionNavigation';

export function AppNavigation(): React.JSX.Element {
  const navigationTheme = useStyles(createNavigationTheme);
  useLinkNavigation();
  useSessionNavigation();
  return (
    <OverlayProvider>
      <NavigationContainer ref={navigationRef} theme={navigationTheme}>
        <RootNavigator />
      </NavigationContainer>
    </OverlayProvider>
  );
}

const createNavigationTheme = ({ colors, scheme }: Theme): NavigationTheme => ({
  dark: scheme === 'dark',
  fonts: DefaultTheme.fonts,
  colors: {
    primary: colors.accent,
    background: colors.screenBackground,
    card: colors.cardBackground,
    text: colors.foreground,
    border: colors.separator,
    notification: colors.accent,
  },
});
