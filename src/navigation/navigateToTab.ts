import type { NavigationProp, NavigatorScreenParams } from '@react-navigation/native';
import type { RootStackParamList, TabParamList } from './routes';

/** Closes the stacked screens and shows a tab. */
export function navigateToTab(
  navigation: Pick<NavigationProp<RootStackParamList>, 'navigate'>,
  tab: NavigatorScreenParams<TabParamList>,
): void {
  navigation.navigate('Main', { screen: 'Tabs', params: tab }, { pop: true });
}
