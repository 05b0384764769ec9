import { useTranslation } from 'react-i18next';
import {
  api,
  useAddTourPlaceMutation,
  useRemoveTourPlaceMutation,
  useReorderTourMutation,
  type ListedPlace,
  type Tour,
} from '../../../api/generatedApi';
import { useSnackbar } from '../../../components/common/useSnackbar';
import { usePlaceName } from '../../../hooks/usePlaceName';
import { useAppDispatch } from '../../../store/hooks';
import { useFailureSnackbar } from './useFailureSnackbar';

interface TourPlaceEditing {
  reorderPlaces(places: ListedPlace[]): void;
  removePlace(place: ListedPlace): void;
}

export function useTourPlaceEditing({ id, places: currentPlaces }: Tour): TourPlaceEditing {
  const { t } = useTranslation('tours');
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const showFailure = useFailureSnackbar();
  const getPlaceName = usePlaceName();
  const [addTourPlace] = useAddTourPlaceMutation();
  const [removeTourPlace] = useRemoveTourPlaceMutation();
  const [reorderTour] = useReorderTourMutation();

  /** Shows `places` at once, and reverts if `sendChange` rejects. */
  async function updateOptimistically(
    places: ListedPlace[],
    sendChange: () => Promise<unknown>,
  ): Promise<void> {
    const patch = dispatch(api.util.updateQueryData('getTour', { id }, tour => ({ ...tour, places })));
    try {
      await sendChange();
    } catch (error) {
      patch.undo();
      showFailure(error);
    }
  }

  function sendOrder(places: ListedPlace[]): Promise<Tour> {
    return reorderTour({ id, tourOrder: { placeIds: places.map(place => place.id) } }).unwrap();
  }

  async function restorePlace(place: ListedPlace): Promise<void> {
    await addTourPlace({ id, tourPlaceInput: { placeId: place.id } }).unwrap();
    await sendOrder(currentPlaces);
  }

  return {
    reorderPlaces: places => updateOptimistically(places, () => sendOrder(places)),
    removePlace: place =>
      updateOptimistically(
        currentPlaces.filter(currentPlace => currentPlace.id !== place.id),
        async () => {
          await removeTourPlace({ id, placeId: place.id }).unwrap();
          showSnackbar({
            message: t('place.removed', { name: getPlaceName(place) }),
            // The server refuses to add a locked place.
            action: place.locked ? undefined : { onPress: () => restorePlace(place).catch(showFailure) },
          });
        },
      ),
  };
}
