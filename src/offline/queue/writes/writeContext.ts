import type { AppDispatch } from '../../../store/types';
import type { AttachedPhoto } from '../transport';

/** The result of dispatching a mutation's `initiate`. */
interface MutationRequest<Response> {
  abort(): void;
  reset(): void;
  unwrap(): Promise<Response>;
}

export interface WriteContext {
  dispatch: AppDispatch;
  idempotencyKey: string;
  /** The write's `photos`, uploaded and in order. */
  photos: AttachedPhoto[];
  /** Resolves with the response, and aborts the request on discard or sign-out. */
  awaitResponse<Response>(request: MutationRequest<Response>): Promise<Response>;
}
