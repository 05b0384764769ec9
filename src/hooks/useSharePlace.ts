import { useTranslation } from 'react-i18next';
import type { PlaceSummary } from '../api/generatedApi';
import { useServices } from '../services/ServicesContext';

/** Returns a function that opens the system share sheet with the link to a place. */
export function useSharePlace(): (place: Pick<PlaceSummary, 'id' | 'name' | 'proOnly'>) => Promise<void> {
  const { t } = useTranslation('place');
  const { apiUrl, sharing } = useServices();
  return ({ id, name, proOnly }) =>
    sharing.shareLink({
      // The recipient may not be a Pro member, and a locked place shows no name.
      message: proOnly ? t('share.lockedMessage') : t('share.message', { name }),
      url: `${apiUrl}/p/${id}`,
    });
}
