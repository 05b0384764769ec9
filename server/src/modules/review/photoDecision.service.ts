import type { Database } from '../../database/database.js';
import { createFieldError } from '../../http/apiError.js';
import { decideSubmittedPhotos, type PhotoOwner } from '../submissions/submittedPhotos.repository.js';

/** Returns the ids of the approved photos. */
export async function approveSubmittedPhotos(
  database: Database,
  submission: PhotoOwner,
  rejectedPhotoIds: string[],
): Promise<string[]> {
  const photos = await decideSubmittedPhotos(database, submission, rejectedPhotoIds);
  const unknownId = rejectedPhotoIds.find(photoId => !photos.some(photo => photo.id === photoId));
  if (unknownId) {
    throw createFieldError('rejectedPhotoIds', `${unknownId} is not a photo of this submission`);
  }
  return photos.filter(photo => photo.status === 'approved').map(photo => photo.id);
}
