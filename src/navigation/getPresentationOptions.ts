import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { RootStackParamList } from './routes';

export interface StackRoute {
  key: string;
  name: keyof RootStackParamList;
}

/** Routes that draw their own backdrop over the previous screen, such as a `RouteSheet`. */
const OVERLAY_ROUTE_NAMES: StackRoute['name'][] = [
  'AddPhotos',
  'AddToTour',
  'BadgeCelebration',
  'EditTour',
  'JoinTour',
  'Language',
  'NewTour',
  'PhotoViewer',
  'Report',
  'SignIn',
];

function isOverlay({ name }: StackRoute): boolean {
  return OVERLAY_ROUTE_NAMES.includes(name);
}

/** Selects how `route` is presented, given the `routes` of its stack from bottom to top. */
export function getPresentationOptions(
  route: StackRoute,
  routes: readonly StackRoute[],
): NativeStackNavigationOptions {
  if (isOverlay(route)) {
    return {
      presentation: 'transparentModal',
      animation: 'fade',
      contentStyle: { backgroundColor: 'transparent' },
    };
  }
  // iOS cannot push a screen above a modal, and its default there is a page sheet that does not fill the window.
  const routeIndex = routes.findIndex(({ key }) => key === route.key);
  const isAboveOverlay = routes.some((other, index) => index < routeIndex && isOverlay(other));
  return isAboveOverlay ? { presentation: 'fullScreenModal' } : {};
}
