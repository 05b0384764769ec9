import { useTranslation } from 'react-i18next';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import { useServices } from '../../../services/ServicesContext';

interface LocationAction {
  label: string;
  onPress: () => void;
}

/** The way to undo a refusal of the location permission, or `null` if it is not refused. */
export function useLocationAction(): LocationAction | null {
  const { t } = useTranslation('discover');
  const { links } = useServices();
  const { status, requestLocation } = useDeviceLocation();
  if (status === 'blocked') {
    return { label: t('location.openSettings'), onPress: () => links.openSettings() };
  }
  return status === 'denied' ? { label: t('location.allow'), onPress: requestLocation } : null;
}
