import { useTranslation } from 'react-i18next';
import { useUnblockMemberMutation, type Author } from '../../../api/generatedApi';
import { useErrorSnackbar } from '../../../components/common/useErrorSnackbar';
import { useSnackbar } from '../../../components/common/useSnackbar';

/** Returns a function that unblocks a member and shows the outcome. */
export function useUnblockMember(): (member: Author) => Promise<void> {
  const { t } = useTranslation('profile');
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [unblockMember] = useUnblockMemberMutation();

  return async ({ id, displayName: name }) => {
    const { error } = await unblockMember({ id });
    if (error) {
      showError(error);
    } else {
      showSnackbar({ message: t('block.unblocked', { name }) });
    }
  };
}
