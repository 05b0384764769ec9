import React from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from './Banner';
import { useErrorMessage } from './useErrorMessage';

interface ErrorBannerProps {
  error: unknown;
  title?: string;
  onRetry?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Shows a failed request inline. It renders nothing without an `error`. */
export function ErrorBanner({ error, title, onRetry, style }: ErrorBannerProps): React.JSX.Element | null {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  if (!error) {
    return null;
  }
  return (
    <Banner
      tone="error"
      title={title}
      message={getErrorMessage(error)}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
      style={style}
    />
  );
}
