import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { OverlayProvider } from '../components/common/OverlayProvider';
import { useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/sessionSlice';
import { type Theme, useStyles } from '../styles';
import { BadgeHandler } from './BadgeHandler';
import { navigationRef } from './navigationRef';
import { NotificationHandler } from './NotificationHandler';
import { RootNavigator } from './RootNavigator';
import { useLinkNavigation } from './useLinkNavigation';
import { useSessionNavigation } from './useSessionNavigation';

/** A component of its own, because a link may show a snackbar, which needs the `OverlayProvider`. */
function LinkHandler(): null {
  useLinkNavigation();
  return null;
}

export function AppNavigation(): React.JSX.Element {
  const navigationTheme = useStyles(createNavigationTheme);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  useSessionNavigation();
  return (
    <OverlayProvider>
      <NavigationContainer ref={navigationRef} theme={navigationTheme}>
        <RootNavigator />
        {isSignedIn && <NotificationHandler />}
        {isSignedIn && <BadgeHandler />}
      </NavigationContainer>
      <LinkHandler />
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
