import { isApiError, isTransientError } from '../../api/apiError';
import { sendAnonymousRequest, type ApiRequest } from '../../api/baseQuery';
import type { Services } from '../../services/services';
import type { AppDispatch } from '../../store/types';

/** The tile server answers 503 while its render queue is full, and needs a few seconds to empty it. */
const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 16_000];

export interface DownloadContext {
  dispatch: AppDispatch;
  services: Services;
  signal: AbortSignal;
  /** Rejects as soon as `signal` aborts. */
  delay(durationMs: number): Promise<void>;
}

/** Repeats `task` after each failure that is not a refusal by the API. */
export async function runWithBackoff<Result>(
  context: DownloadContext,
  task: () => Promise<Result>,
): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await task();
    } catch (error) {
      if (isApiError(error) && !isTransientError(error)) {
        throw error;
      }
      await context.delay(delayMs);
    }
  }
  return task();
}

/** Bypasses RTK Query, which would keep every page of a region in memory. Rejects with an `ApiError`. */
export function requestData<Data>(context: DownloadContext, request: ApiRequest): Promise<Data> {
  return runWithBackoff(context, async () => {
    const result = await context.dispatch(sendAnonymousRequest<Data>(request, context.signal));
    if (result.error) {
      throw result.error;
    }
    return result.data;
  });
}
