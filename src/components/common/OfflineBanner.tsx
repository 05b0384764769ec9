import React from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** When the shown content was cached, in epoch milliseconds. Set only while the server is unreachable. */
  savedAt?: number | null;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ savedAt, style }: OfflineBannerProps): React.JSX.Element | null {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  if (isOnline && !savedAt) {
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
