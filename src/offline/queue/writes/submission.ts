import { api, type PlaceInput, type SavedPlace } from '../../../api/generatedApi';
import { hiddenDuplicateFound } from '../../../store/hiddenDuplicatesSlice';
import type { AppDispatch } from '../../../store/types';
import type { DatedPhoto } from '../../photos/photo';
import type { WriteContext } from './writeContext';

export type PlaceFields = Omit<PlaceInput, 'photos'>;

export interface SubmissionWrite {
  type: 'submission';
  place: PlaceFields;
  photos: DatedPhoto[];
}

export function handleSavedPlace(
  dispatch: AppDispatch,
  { id, lat, lng, hasHiddenDuplicate }: SavedPlace,
): void {
  if (hasHiddenDuplicate) {
    dispatch(hiddenDuplicateFound({ id, lat, lng }));
  }
  dispatch(api.util.invalidateTags(['Submissions', { type: 'Place', id }]));
}

export async function sendSubmission(
  { place }: SubmissionWrite,
  { dispatch, photos, sendRequest }: WriteContext,
): Promise<void> {
  const body: PlaceInput = { ...place, photos };
  handleSavedPlace(dispatch, await sendRequest({ method: 'POST', url: '/places', body }));
}
