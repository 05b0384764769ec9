import React from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/apiError';
import { EmptyState } from './EmptyState';
import { useErrorMessage } from './useErrorMessage';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry: () => void;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps): React.JSX.Element {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  const isOffline = getErrorCode(error) === 'network';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert'}
      tone={isOffline ? 'info' : 'warning'}
      title={title ?? t('errorState.title')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), icon: 'refresh', variant: 'inverse', onPress: onRetry }}
    />
  );
}
