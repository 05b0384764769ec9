import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/common/useConfirm';
import { selectUnsentCount } from '../offline/queue/queueSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { signOut } from '../store/sessionThunks';

/** Returns a function that asks first, and says how much unsent work would be lost. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const unsentCount = useAppSelector(selectUnsentCount);

  return async () => {
    const hasUnsentWork = unsentCount > 0;
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: hasUnsentWork ? t('signOut.unsentMessage', { count: unsentCount }) : t('signOut.message'),
      confirmLabel: hasUnsentWork ? t('signOut.confirmAndDiscard') : t('signOut.confirm'),
      isDestructive: hasUnsentWork,
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
  };
}
