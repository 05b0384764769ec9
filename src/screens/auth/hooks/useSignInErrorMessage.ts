import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../api/apiError';
import { useErrorMessage } from '../../../components/common/useErrorMessage';

/** Says what a refusal means for `field`. Other failures get the general text of their code. */
export function useSignInErrorMessage(field: 'email' | 'code', error: unknown): string | undefined {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const code = getErrorCode(error);
  if (code === 'validation' || code === 'rate_limited') {
    return t(`${field}.errors.${code}`);
  }
  return error ? getErrorMessage(error) : undefined;
}
