import { useNavigation } from '@react-navigation/native';
import { navigateToTab } from '../../../navigation/navigateToTab';
import type { MapFocus } from '../../../navigation/routes';

export function useShowMap(): (focus?: MapFocus) => void {
  const navigation = useNavigation();
  return focus => navigateToTab(navigation, { screen: 'Map', params: { focus } });
}
