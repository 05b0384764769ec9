import React from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';

export function EmptyQueue({ action }: { action?: ButtonProps }): React.JSX.Element {
  const { t } = useTranslation('review');
  return (
    <EmptyState
      icon="checkmark-done-outline"
      tone="success"
      title={t('queue.emptyTitle')}
      message={t('queue.emptyMessage')}
      action={action}
    />
  );
}
