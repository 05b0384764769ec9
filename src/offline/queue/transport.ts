import type { LocalPhoto } from '../photos/photo';
import type { QueueFailure } from './queueEntry';
import type { QueuedWrite } from './writes/queuedWrite';

/**
 * - `noResponse`: the server may or may not have applied the request.
 * - `unauthorized`: the session has expired.
 * - `temporary`: the server applied nothing, and may accept the same request later.
 * - `expiredMedia`: the server no longer holds an uploaded photo.
 * - `refused`: the same request can never succeed.
 */
export type SendErrorKind = 'noResponse' | 'unauthorized' | 'temporary' | 'expiredMedia' | 'refused';

export class SendError extends Error {
  constructor(
    readonly kind: SendErrorKind,
    readonly failure: QueueFailure,
  ) {
    super(`queued request failed with kind ${kind} and code ${failure.code}`);
  }
}

export interface AttachedPhoto {
  mediaId: string;
  takenYear: number;
}

export interface RequestOptions {
  idempotencyKey: string;
  signal: AbortSignal;
}

/** The queue's access to the API. Both methods reject with `SendError`. */
export interface Transport {
  /** Resolves with the `mediaId`. */
  uploadPhoto(photo: LocalPhoto, options: RequestOptions): Promise<string>;
  sendWrite(write: QueuedWrite, photos: AttachedPhoto[], options: RequestOptions): Promise<void>;
}
