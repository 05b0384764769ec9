import { type ApiError, isTransientError } from '../../api/apiError';
import { type ApiRequest, sendApiRequest } from '../../api/baseQuery';
import type { FileStore } from '../../services/fileStore';
import type { AppDispatch } from '../../store/types';
import { uploadPhoto } from '../photos/uploadPhoto';
import { uploadProgressed } from './queueSlice';
import { SendError, type SendErrorKind, type Transport } from './transport';
import { sendQueuedWrite } from './writes/sendQueuedWrite';

function getErrorKind(error: ApiError): SendErrorKind {
  if (error.code === 'unauthorized') {
    return 'unauthorized';
  }
  if (error.code === 'rate_limited' || error.status === 500) {
    return 'temporary';
  }
  // A gateway's 502 or 504 leaves the outcome as unknown as a dropped connection does.
  if (isTransientError(error)) {
    return 'noResponse';
  }
  const hasExpiredMedia = Object.keys(error.fields ?? {}).some(field => field.endsWith('mediaId'));
  return hasExpiredMedia ? 'expiredMedia' : 'refused';
}

function toSendError(error: ApiError, photoPath?: string): SendError {
  return new SendError(getErrorKind(error), { code: error.code, fields: error.fields, photoPath });
}

export function createApiTransport(dispatch: AppDispatch, files: FileStore): Transport {
  return {
    async uploadPhoto(photo, options) {
      const photoPath = photo.path;
      if (!(await files.hasFile(photoPath))) {
        throw new SendError('refused', { code: 'missing_file', photoPath });
      }
      const onProgress = (fraction: number): unknown => dispatch(uploadProgressed({ photoPath, fraction }));
      const { data, error } = await dispatch(uploadPhoto(photo, { ...options, onProgress }));
      if (error) {
        throw toSendError(error, photoPath);
      }
      return data.id;
    },

    sendWrite(write, photos, { idempotencyKey, signal }) {
      async function sendRequest<Response>(request: ApiRequest): Promise<Response> {
        const headers = { 'Idempotency-Key': idempotencyKey };
        const result = await dispatch(sendApiRequest<Response>({ ...request, headers }, signal));
        if (result.error) {
          throw toSendError(result.error);
        }
        return result.data;
      }
      return sendQueuedWrite(write, { dispatch, photos, sendRequest });
    },
  };
}
