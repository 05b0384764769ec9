import { useTranslation } from 'react-i18next';
import { useUnblockMemberMutation, type Author } from '../../../api/generatedApi';
import { useErrorMessage } from '../../../components/common/useErrorMessage';
import { useSnackbar } from '../../../components/common/useSnackbar';

/** Returns a function that unblocks a member and shows the outcome. */
export function useUnblockMember(): (member: Author) => Promise<void> {
  const { t } = useTranslation('profile');
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const [unblockMember] = useUnblockMemberMutation();

  return async ({ id, displayName: name }) => {
    const { error } = await unblockMember({ id });
    showSnackbar(
      error
        ? { message: getErrorMessage(error), icon: 'alert-circle-outline' }
        : { message: t('block.unblocked', { name }) },
    );
  };
}
