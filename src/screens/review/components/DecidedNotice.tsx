import React from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';

/** Replaces the actions of an item that has left the queue. */
export function DecidedNotice({ onNext }: { onNext?: () => void }): React.JSX.Element {
  const { t } = useTranslation('review');
  return (
    <>
      <Banner tone="info" title={t('detail.decidedTitle')} message={t('detail.decidedMessage')} />
      {onNext && <Button label={t('detail.next')} onPress={onNext} />}
    </>
  );
}
