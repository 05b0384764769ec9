import { useNavigation } from '@react-navigation/native';
import type { ListedPlace } from '../api/generatedApi';
import { useProGate } from '../auth/useProGate';

/** Returns a function that opens a place. A locked place opens after a purchase. */
export function useOpenPlace(): (place: ListedPlace) => void {
  const navigation = useNavigation();
  const { requirePro } = useProGate();
  return place => {
    const openPlace = (): void => navigation.navigate('PlaceDetail', { placeId: place.id });
    return place.locked ? requirePro('lockedPlace', openPlace) : openPlace();
  };
}
