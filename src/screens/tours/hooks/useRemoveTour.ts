import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteTourMutation, useLeaveTourMutation, type Tour } from '../../../api/generatedApi';
import { useConfirm } from '../../../components/common/useConfirm';
import { useSnackbar } from '../../../components/common/useSnackbar';
import { useCache } from '../../../offline/cache/useCache';
import { useFailureSnackbar } from './useFailureSnackbar';
import { getTourCacheKey } from './useTour';

/** Returns a function that, after a confirmation, deletes or leaves `tour` and closes its screen. */
export function useRemoveTour(tour: Tour): (removal: 'delete' | 'leave') => Promise<void> {
  const { t } = useTranslation('tours');
  const navigation = useNavigation();
  const cache = useCache();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const showFailure = useFailureSnackbar();
  const [deleteTour] = useDeleteTourMutation();
  const [leaveTour] = useLeaveTourMutation();

  return async removal => {
    const isConfirmed = await requestConfirmation({
      title: t(`menu.${removal}Title`, { title: tour.title }),
      message: t(`menu.${removal}Message`),
      confirmLabel: t(`menu.${removal}`),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await (removal === 'delete' ? deleteTour : leaveTour)({ id: tour.id });
    if (error) {
      return showFailure(error);
    }
    cache.removeItem(getTourCacheKey(tour.id));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    showSnackbar({ message: t(removal === 'delete' ? 'menu.deleted' : 'menu.left') });
  };
}
