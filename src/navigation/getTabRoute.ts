import type { NavigatorScreenParams } from '@react-navigation/native';
import type { RootStackParamList, TabParamList } from './routes';

type TabRoute = { name: 'Main'; params: RootStackParamList['Main']; pop: true };

/** Returns the `navigate` argument that closes the stacked screens and shows a tab. */
export function getTabRoute(tab: NavigatorScreenParams<TabParamList>): TabRoute {
  return { name: 'Main', params: { screen: 'Tabs', params: tab }, pop: true };
}
