import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services/ServicesContext';

export function useInviteLink(inviteCode: string): { url: string; shareInviteLink(): void } {
  const { t } = useTranslation('profile');
  const { apiUrl, sharing } = useServices();
  const url = `${apiUrl}/i/${inviteCode}`;
  return { url, shareInviteLink: () => sharing.shareLink({ message: t('invite.shareMessage'), url }) };
}
