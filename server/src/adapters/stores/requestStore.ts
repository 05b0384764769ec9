import type { z } from 'zod';
import { ApiError } from '../../http/apiError.js';

interface StoreRequest<Result> extends Pick<RequestInit, 'method' | 'headers' | 'body'> {
  url: string;
  timeoutMs: number;
  schema: z.ZodType<Result>;
}

/** The statuses with which the stores reject a malformed, unknown or long expired purchase id. */
const UNKNOWN_ID_STATUSES = [400, 404, 410];

/** Any other failure, a refusal of the server's credentials included, rejects with `unavailable`. */
async function sendRequest<Result, Fallback>(
  { url, timeoutMs, schema, ...init }: StoreRequest<Result>,
  readFailure: (status: number) => Fallback,
): Promise<Result | Fallback> {
  try {
    const response = await fetch(url, { ...init, redirect: 'error', signal: AbortSignal.timeout(timeoutMs) });
    const text = await response.text();
    return response.ok ? schema.parse(JSON.parse(text || '{}')) : readFailure(response.status);
  } catch (cause) {
    throw new ApiError('unavailable', `The request to ${new URL(url).host} failed`, { cause });
  }
}

function throwStatusError(status: number): never {
  throw new Error(`Expected a 2xx status, received ${status}`);
}

export function requestStore<Result>(request: StoreRequest<Result>): Promise<Result> {
  return sendRequest(request, throwStatusError);
}

/** As `requestStore`, but returns `undefined` if the store does not know the id in `request.url`. */
export function findInStore<Result>(request: StoreRequest<Result>): Promise<Result | undefined> {
  return sendRequest(request, status =>
    UNKNOWN_ID_STATUSES.includes(status) ? undefined : throwStatusError(status),
  );
}
