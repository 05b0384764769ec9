import { sendApiRequest, type ApiResult } from '../../api/baseQuery';
import type { UploadMediaApiResponse } from '../../api/generatedApi';
import type { AppThunk } from '../../store/types';
import type { LocalPhoto } from './photo';

/** Covers the whole upload: a re-encoded photo of 2 MB at 100 kbit/s. */
export const UPLOAD_TIMEOUT_MS = 180_000;

interface UploadOptions {
  idempotencyKey: string;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** Written by hand, because the generated endpoint takes only a `Blob` and reports no progress. */
export function uploadPhoto(
  photo: LocalPhoto,
  { idempotencyKey, signal, onProgress }: UploadOptions,
): AppThunk<Promise<ApiResult<UploadMediaApiResponse>>> {
  return async (dispatch, _getState, { services }) => {
    const body = new FormData();
    body.append('file', await services.files.createUploadPart(photo.path, photo.mimeType));
    return dispatch(
      sendApiRequest<UploadMediaApiResponse>(
        {
          url: '/media',
          method: 'POST',
          body,
          headers: { 'Idempotency-Key': idempotencyKey },
          timeoutMs: UPLOAD_TIMEOUT_MS,
          onUploadProgress: event => onProgress?.(event.progress ?? 0),
        },
        signal,
      ),
    );
  };
}
