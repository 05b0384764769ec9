import { type AxiosResponse, isAxiosError } from 'axios';
import type { ErrorCode, ErrorResponse } from './generatedApi';

export type ApiErrorCode = ErrorCode | 'network' | 'timeout' | 'cancelled';

/** A plain object, because it is kept in the store. `message` is for programmers; translate `code`. */
export interface ApiError extends Omit<ErrorResponse['error'], 'code'> {
  code: ApiErrorCode;
  /** The HTTP status, or `null` if no response arrived. */
  status: number | null;
}

const TRANSIENT_CODES: ApiErrorCode[] = [
  'network',
  'timeout',
  'cancelled',
  'rate_limited',
  'internal',
  'unavailable',
];

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'status' in error;
}

export function getErrorCode(error: unknown): ApiErrorCode | undefined {
  return isApiError(error) ? error.code : undefined;
}

/** Tells whether the id of a request names nothing. A malformed id, as from a cut link, gives `validation`. */
export function isUnknownIdError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'not_found' || code === 'validation';
}

/** Tells whether the same request can succeed later. */
export function isTransientError({ code }: ApiError): boolean {
  return TRANSIENT_CODES.includes(code);
}

function readErrorResponse({ data, status }: AxiosResponse<Partial<ErrorResponse> | null>): ApiError {
  // A body in another format comes from a proxy or a captive portal, not from the API.
  return data?.error?.code
    ? { ...data.error, status }
    : { code: 'unavailable', status, message: `Status ${status} arrived without an API error body` };
}

/** Converts an axios rejection. Any other error is a programming error and is rethrown. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    throw error;
  }
  const { code, message, response } = error;
  if (response) {
    return readErrorResponse(response);
  }
  if (code === 'ERR_CANCELED') {
    return { code: 'cancelled', status: null, message };
  }
  return { code: code === 'ETIMEDOUT' ? 'timeout' : 'network', status: null, message };
}
