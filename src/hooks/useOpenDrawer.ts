import { DrawerActions, useNavigation } from '@react-navigation/native';

/** For components inside a tab. */
export function useOpenDrawer(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(DrawerActions.openDrawer());
}
