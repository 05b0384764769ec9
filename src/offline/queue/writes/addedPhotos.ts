import { api, type PhotosInput } from '../../../api/generatedApi';
import type { DatedPhoto } from '../../photos/photo';
import type { WriteContext } from './writeContext';

export interface AddedPhotosWrite {
  type: 'addedPhotos';
  placeId: string;
  placeName?: string;
  photos: DatedPhoto[];
}

export async function sendAddedPhotos(
  { placeId }: AddedPhotosWrite,
  { dispatch, photos, sendRequest }: WriteContext,
): Promise<void> {
  const body: PhotosInput = { photos };
  await sendRequest({ method: 'POST', url: `/places/${placeId}/photos`, body });
  dispatch(api.util.invalidateTags(['Submissions', { type: 'Place', id: placeId }]));
}
