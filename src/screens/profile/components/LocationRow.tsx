import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { useDeviceLocation } from '../../../hooks/useDeviceLocation';
import { useServices } from '../../../services/ServicesContext';

/** Shows the system prompt while that is possible, and otherwise opens the system settings. */
export function LocationRow(): React.JSX.Element {
  const { t } = useTranslation('profile');
  const { links } = useServices();
  const { permission, requestLocation } = useDeviceLocation();
  const canPrompt = permission === 'undetermined' || permission === 'denied';
  return (
    <ListRow
      icon="navigate-outline"
      title={t('location.title')}
      value={permission ? t(permission === 'granted' ? 'location.on' : 'location.off') : undefined}
      onPress={() => (canPrompt ? requestLocation() : links.openSettings())}
    />
  );
}
