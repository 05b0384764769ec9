import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/apiError';

/** Returns a function that turns any rejection into a sentence for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('common');
  return useCallback(error => t(`errors.${getErrorCode(error) ?? 'unknown'}`), [t]);
}
