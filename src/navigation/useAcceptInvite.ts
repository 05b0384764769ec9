import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api/apiError';
import { useAcceptInviteMutation } from '../api/generatedApi';
import { useErrorMessage } from '../components/common/useErrorMessage';
import { useSnackbar } from '../components/common/useSnackbar';

/** Returns a function that sends the code of an invite link and shows the outcome. */
export function useAcceptInvite(): (code: string) => Promise<void> {
  const { t } = useTranslation(['profile', 'common']);
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const [sendInviteCode] = useAcceptInviteMutation();

  return async function acceptInvite(code) {
    const { data: inviter, error } = await sendInviteCode({ inviteInput: { code } });
    const errorCode = getErrorCode(error);
    if (inviter) {
      showSnackbar({ message: t('invite.accepted', { name: inviter.displayName }) });
    } else if (errorCode === 'conflict' || errorCode === 'not_found') {
      showSnackbar({ message: t(`invite.refusals.${errorCode}`), icon: 'information-circle-outline' });
    } else {
      const action = { label: t('common:actions.retry'), onPress: () => acceptInvite(code) };
      showSnackbar({ message: getErrorMessage(error), icon: 'alert-circle-outline', action });
    }
  };
}
