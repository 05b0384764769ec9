import type { ApiError } from '../../api/apiError';
import type { DatedPhoto } from '../photos/photo';
import type { QueuedWrite } from './writes/queuedWrite';

export interface PhotoUpload {
  idempotencyKey: string;
  /** `null` until the server has confirmed the upload. */
  mediaId: string | null;
}

export interface QueueFailure extends Pick<ApiError, 'fields'> {
  code: ApiError['code'] | 'missing_file';
  /** The photo that could not be uploaded. */
  photoPath?: string;
}

export interface QueueEntry<Write extends QueuedWrite = QueuedWrite> {
  id: string;
  /** Entries are sent in ascending order. */
  sequence: number;
  createdAt: number;
  /** Before this time the entry is skipped, so that discarding it is an undo. */
  notBefore: number;
  write: Write;
  idempotencyKey: string;
  /** By `LocalPhoto.path`. */
  uploads: Partial<Record<string, PhotoUpload>>;
  /** The write was sent and no response arrived. The server may hold it, so it cannot be edited. */
  isUnconfirmed: boolean;
  /** A failed entry waits for the member to retry, edit or discard it, and blocks no other entry. */
  error: QueueFailure | null;
}

export function getWritePhotos(write: QueuedWrite): DatedPhoto[] {
  return 'photos' in write ? write.photos : [];
}
