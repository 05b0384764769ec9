import React from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';

interface SavedCopyBannerProps {
  savedAt: number | null;
}

/** Unlike `OfflineBanner`, it promises no later sending, because changes of tours are not queued. */
export function SavedCopyBanner({ savedAt }: SavedCopyBannerProps): React.JSX.Element | null {
  const { t } = useTranslation(['tours', 'common']);
  if (savedAt === null) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="cloud-offline-outline"
      title={t('common:offline.title')}
      message={t('offline', { time: new Date(savedAt) })}
    />
  );
}
