import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../api/apiError';
import { limits } from '../../../api/generatedLimits';
import { useErrorMessage } from '../../../components/common/useErrorMessage';
import { useSnackbar } from '../../../components/common/useSnackbar';

/** Returns a function that reports a failed change of a tour. The only `conflict` is a full tour. */
export function useFailureSnackbar(): (error: unknown) => void {
  const { t } = useTranslation('tours');
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  return error =>
    showSnackbar({
      icon: 'alert-circle-outline',
      message:
        getErrorCode(error) === 'conflict'
          ? t('addToTour.full', { limit: limits.TourOrder.placeIds.maxItems })
          : getErrorMessage(error),
    });
}
