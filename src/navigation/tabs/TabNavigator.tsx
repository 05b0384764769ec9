import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DiscoverScreen } from '../../screens/discover/DiscoverScreen';
import { FeedScreen } from '../../screens/feed/FeedScreen';
import { MapScreen } from '../../screens/map/MapScreen';
import { ToursScreen } from '../../screens/tours/ToursScreen';
import type { TabParamList } from '../routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): React.JSX.Element {
  return <TabBar {...props} />;
}

export function TabNavigator(): React.JSX.Element {
  return (
    <Tab.Navigator initialRouteName="Map" tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Tours" component={ToursScreen} />
    </Tab.Navigator>
  );
}
