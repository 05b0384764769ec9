import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/common/useSnackbar';
import { useDeviceLocation } from './useDeviceLocation';
import type { Coordinates } from '../services/geo';
import { useServices } from '../services/ServicesContext';

/** Returns a function that requests the device position, and tells the user why when there is none. */
export function useLocate(): () => Promise<Coordinates | null> {
  const { t } = useTranslation(['map', 'common']);
  const { links, location } = useServices();
  const { requestLocation } = useDeviceLocation();
  const showSnackbar = useSnackbar();

  return async () => {
    const position = await requestLocation();
    if (!position) {
      const settingsAction = { label: t('common:actions.openSettings'), onPress: () => links.openSettings() };
      const isGranted = (await location.getPermission()) === 'granted';
      showSnackbar(
        isGranted
          ? { message: t('location.noFix'), icon: 'locate-outline' }
          : { message: t('location.denied'), icon: 'navigate-outline', action: settingsAction },
      );
    }
    return position;
  };
}
