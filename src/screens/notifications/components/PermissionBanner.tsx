import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { useActionListener } from '../../../hooks/useActionListener';
import type { PermissionStatus } from '../../../services/location';
import { useServices } from '../../../services/ServicesContext';
import { appForegrounded } from '../../../store/actions';
import { useAppDispatch } from '../../../store/hooks';
import { enablePush } from '../../../store/pushThunks';

/** Renders nothing while the system allows alerts. */
export function PermissionBanner(): React.JSX.Element | null {
  const { t } = useTranslation('notifications');
  const { push, links } = useServices();
  const dispatch = useAppDispatch();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    push.getPermission().then(setPermission);
  }, [push]);
  useActionListener(appForegrounded, () => push.getPermission().then(setPermission));

  if (permission === null || permission === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="notifications-off-outline"
      title={t('settings.alertsOffTitle')}
      message={t('settings.alertsOffMessage')}
      action={
        permission === 'undetermined'
          ? { label: t('settings.enableAlerts'), onPress: () => dispatch(enablePush()).then(setPermission) }
          : { label: t('settings.openSettings'), onPress: () => links.openSettings() }
      }
    />
  );
}
