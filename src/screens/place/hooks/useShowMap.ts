import { useNavigation } from '@react-navigation/native';
import { getTabRoute } from '../../../navigation/getTabRoute';
import type { MapFocus } from '../../../navigation/routes';

export function useShowMap(): (focus?: MapFocus) => void {
  const navigation = useNavigation();
  return focus => navigation.navigate(getTabRoute({ screen: 'Map', params: { focus } }));
}
