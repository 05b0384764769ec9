import { isAxiosError } from 'axios';
import { z } from 'zod';

const serverErrorSchema = z.object({
  code: z.enum([
    'validation',
    'unauthorized',
    'pro_required',
    'forbidden',
    'not_found',
    'conflict',
    'rate_limited',
    'unavailable',
  ]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
const errorResponseSchema = z.object({ error: serverErrorSchema });

type ServerError = z.infer<typeof serverErrorSchema>;

export type ApiErrorCode = ServerError['code'] | 'network' | 'timeout' | 'cancelled';

/** A plain object, because it is kept in the store. `message` is for programmers; translate `code`. */
export interface ApiError extends Omit<ServerError, 'code'> {
  code: ApiErrorCode;
  /** The HTTP status, or `null` if no response arrived. */
  status: number | null;
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'status' in error;
}

export function getErrorCode(error: unknown): ApiErrorCode | undefined {
  return isApiError(error) ? error.code : undefined;
}

/** Tells whether the same request can succeed later. */
export function isTransientError({ code }: ApiError): boolean {
  return ['network', 'timeout', 'cancelled', 'unavailable', 'rate_limited'].includes(code);
}

/** Converts an axios rejection. Any other error is a programming error and is rethrown. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    throw error;
  }
  const { response, message } = error;
  if (response) {
    const body = errorResponseSchema.safeParse(response.data);
    // A body in another format comes from a proxy or a captive portal, not from the API.
    return body.success
      ? { ...body.data.error, status: response.status }
      : { code: 'unavailable', status: response.status, message };
  }
  if (error.code === 'ERR_CANCELED') {
    return { code: 'cancelled', status: null, message };
  }
  return { code: error.code === 'ETIMEDOUT' ? 'timeout' : 'network', status: null, message };
}
