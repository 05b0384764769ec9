import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../components/common/useErrorMessage';
import { getPhotoKey } from '../offline/photos/photo';
import { getWritePhotos, type QueueEntry } from '../offline/queue/queueEntry';

/** Returns a function that says why an entry failed, or returns `undefined` if it has not. */
export function useQueueFailureMessage(): (entry: QueueEntry) => string | undefined {
  const { t } = useTranslation('submissions');
  const getErrorMessage = useErrorMessage();
  return ({ error, write }) => {
    if (!error) {
      return undefined;
    }
    const position = getWritePhotos(write).findIndex(photo => getPhotoKey(photo) === error.photoPath) + 1;
    if (position > 0 && (error.code === 'missing_file' || error.code === 'validation')) {
      return t('failures.photo', { position });
    }
    if (error.code === 'conflict' || error.code === 'rate_limited') {
      return t(`failures.${error.code}`);
    }
    return getErrorMessage({ code: error.code, status: null });
  };
}
