import { isApiError } from '../../api/apiError';

/** The item was decided, withdrawn or deleted before this request. */
export function isAlreadyDecided(error: unknown): boolean {
  return (
    isApiError(error) &&
    (error.code === 'not_found' || (error.code === 'conflict' && Boolean(error.fields?.status)))
  );
}

export function isStaleVersion(error: unknown): boolean {
  return isApiError(error) && error.code === 'conflict' && Boolean(error.fields?.version);
}
