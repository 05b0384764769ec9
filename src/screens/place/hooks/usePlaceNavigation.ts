import { useNavigation } from '@react-navigation/native';
import { useSignInGate } from '../../../auth/useSignInGate';

interface PlaceNavigation {
  openAddPhotos: () => void;
  openAddToTour: () => void;
  openSuggestUpdate: () => void;
  openReport: () => void;
  openThenAndNow: () => void;
  /** Reading comments needs no account. */
  openComments: () => void;
  openCommentsToWrite: () => void;
}

export function usePlaceNavigation(placeId: string): PlaceNavigation {
  const { navigate } = useNavigation();
  const { requireSignIn } = useSignInGate();

  return {
    openAddPhotos: () => requireSignIn('addPhotos', () => navigate('AddPhotos', { placeId })),
    openAddToTour: () => requireSignIn('tour', () => navigate('AddToTour', { placeId })),
    openSuggestUpdate: () => requireSignIn('suggestUpdate', () => navigate('SuggestUpdate', { placeId })),
    openReport: () =>
      requireSignIn('report', () => navigate('Report', { targetType: 'place', targetId: placeId })),
    openThenAndNow: () => navigate('ThenAndNow', { placeId }),
    openComments: () => navigate('Comments', { placeId }),
    openCommentsToWrite: () =>
      requireSignIn('comment', () => navigate('Comments', { placeId, isComposing: true })),
  };
}
