import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/common/useSnackbar';
import { getOfflineAccount } from '../offline/getOfflineAccount';
import type { QueuedWrite } from '../offline/queue/writes/queuedWrite';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';

/** Returns a function that queues a write, shows `successMessage`, and resolves with whether it was stored. */
export function useEnqueueWrite(): (write: QueuedWrite, successMessage?: string) => Promise<boolean> {
  const { t } = useTranslation('placeDetail');
  const { crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();

  return async (write, successMessage) => {
    try {
      // The account is read at call time, because the call can resume after a sign-in.
      await dispatch(getOfflineAccount()).queue.enqueueWrite(write);
      if (successMessage) {
        showSnackbar({ message: successMessage });
      }
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      showSnackbar({ message: t('writeFailed.storage'), icon: 'alert-circle-outline' });
      return false;
    }
  };
}
