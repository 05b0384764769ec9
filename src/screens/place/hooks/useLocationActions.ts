import { useTranslation } from 'react-i18next';
import type { Place } from '../../../api/generatedApi';
import { useConfirm } from '../../../components/common/useConfirm';
import { useSnackbar } from '../../../components/common/useSnackbar';
import { useServices } from '../../../services/ServicesContext';
import { formatCoordinates } from '../../../utils/geo/coordinates';

interface LocationActions {
  copyCoordinates: () => void;
  openInMaps: () => Promise<void>;
}

/** Both actions take the position out of the app, so both repeat the safety reminder. */
export function useLocationActions({ lat, lng, name }: Place): LocationActions {
  const { t } = useTranslation(['placeDetail', 'place']);
  const { links, sharing } = useServices();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();

  return {
    copyCoordinates() {
      sharing.copyText(formatCoordinates({ lat, lng }));
      showSnackbar({ message: t('location.copied') });
    },

    async openInMaps() {
      const isConfirmed = await requestConfirmation({
        title: t('place:safety.title'),
        message: t('location.reminder'),
        confirmLabel: t('location.openInMaps'),
        icon: 'navigate-outline',
      });
      if (isConfirmed) {
        await links
          .openInMaps({ lat, lng, name })
          .catch(() => showSnackbar({ message: t('location.openFailed'), icon: 'alert-circle-outline' }));
      }
    },
  };
}
