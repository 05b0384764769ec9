import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Returns a function that resolves with whether unsaved input may be discarded. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation('common');
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}
