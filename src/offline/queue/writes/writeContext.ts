import type { ApiRequest } from '../../../api/httpClient';
import type { AppDispatch } from '../../../store/types';
import type { AttachedPhoto } from '../transport';

export interface WriteContext {
  dispatch: AppDispatch;
  /** The write's `photos`, uploaded and in order. */
  photos: AttachedPhoto[];
  /** Adds the entry's `Idempotency-Key`, so call it once per write. Rejects unless the response is a success. */
  sendRequest<Response>(request: Pick<ApiRequest, 'method' | 'url' | 'body'>): Promise<Response>;
}
