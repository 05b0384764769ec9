import React from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** When the shown content was cached, in epoch milliseconds. */
  savedAt?: number | null;
  /** Defaults to whether the device is offline. Pass `true` when only the server is unreachable. */
  isVisible?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ savedAt, isVisible, style }: OfflineBannerProps): React.JSX.Element | null {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  if (!(isVisible ?? !isOnline)) {
    return null;
  }
  const message = savedAt ? t('offline.messageWithTime', { time: new Date(savedAt) }) : t('offline.message');
  return (
    <Banner
      tone="info"
      icon="cloud-offline-outline"
      title={t('offline.title')}
      message={message}
      style={style}
    />
  );
}
