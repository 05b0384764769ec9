import React from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { useIsOnline } from '../../../hooks/useIsOnline';

interface ConnectionBannerProps {
  error?: unknown;
  onRetry?: () => void;
}

/** Decisions are never queued, so the usual offline banner would promise too much. */
export function ConnectionBanner({ error, onRetry }: ConnectionBannerProps): React.JSX.Element {
  const { t } = useTranslation('review');
  return useIsOnline() ? (
    <ErrorBanner error={error} onRetry={onRetry} />
  ) : (
    <Banner tone="info" icon="cloud-offline-outline" message={t('offline')} />
  );
}
