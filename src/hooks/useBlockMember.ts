import { useTranslation } from 'react-i18next';
import { useBlockMemberMutation, type Author } from '../api/generatedApi';
import { useSignInGate } from '../auth/useSignInGate';
import { useConfirm } from '../components/common/useConfirm';
import { useErrorSnackbar } from '../components/common/useErrorSnackbar';
import { useSnackbar } from '../components/common/useSnackbar';

type NamedMember = Pick<Author, 'id' | 'displayName'>;

/** Returns a function that requires sign-in, asks for confirmation, blocks, and shows the outcome. */
export function useBlockMember(): (member: NamedMember) => void {
  const { t } = useTranslation('profile');
  const { requireSignIn } = useSignInGate();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [blockMember] = useBlockMemberMutation();

  async function confirmAndBlock({ id, displayName: name }: NamedMember): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('block.title', { name }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const { error } = await blockMember({ id });
      if (error) {
        showError(error);
      } else {
        showSnackbar({ message: t('block.blocked', { name }) });
      }
    }
  }

  return member => requireSignIn('general', () => confirmAndBlock(member));
}
