import type { Database } from '../../database/database.js';
import { createFieldError } from '../../http/apiError.js';
import { lockOwnMediaIds } from '../media/mediaReference.repository.js';
import type { PhotoInput } from './submissions.schemas.js';
import { insertPhotos, type PhotoOwner } from './submittedPhotos.repository.js';

/** Only the uploader can attach a `mediaId`. */
export async function attachPhotos(
  database: Database,
  submission: PhotoOwner,
  userId: string,
  photos: PhotoInput[],
): Promise<void> {
  const mediaIds = photos.map(photo => photo.mediaId);
  const ownMediaIds = await lockOwnMediaIds(database, userId, mediaIds);
  const unknownIndex = mediaIds.findIndex(mediaId => !ownMediaIds.includes(mediaId));
  if (unknownIndex >= 0) {
    throw createFieldError(`photos.${unknownIndex}.mediaId`, 'is not an upload of this user, or has expired');
  }
  await insertPhotos(database, submission, userId, photos);
}
