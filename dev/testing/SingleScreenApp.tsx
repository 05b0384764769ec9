import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps } from 'react';
import { AppProviders } from '../../src/AppProviders';
import { OverlayProvider } from '../../src/components/common/OverlayProvider';
import { ScreenOverlays } from '../../src/components/layout/ScreenOverlays';
import { navigationRef } from '../../src/navigation/navigationRef';

const Stack = createNativeStackNavigator();

/** The app's providers around a navigator whose only screen is `children`. */
export function SingleScreenApp({
  children,
  ...providerProps
}: ComponentProps<typeof AppProviders>): React.JSX.Element {
  return (
    <AppProviders {...providerProps}>
      <OverlayProvider>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => <ScreenOverlays>{children}</ScreenOverlays>}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </OverlayProvider>
    </AppProviders>
  );
}
