import React from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { isStaleVersion } from '../decisionErrors';
import { ConnectionBanner } from './ConnectionBanner';

export function DecisionBanners({
  error,
  hasNewVersion,
}: {
  error: unknown;
  hasNewVersion: boolean;
}): React.JSX.Element {
  const { t } = useTranslation('review');
  return (
    <>
      {hasNewVersion && (
        <Banner tone="warning" title={t('detail.staleTitle')} message={t('detail.staleMessage')} />
      )}
      <ConnectionBanner error={hasNewVersion && isStaleVersion(error) ? undefined : error} />
    </>
  );
}
