import type { PlaceEdit } from '../../../api/generatedApi';
import type { DatedPhoto } from '../../photos/photo';
import { handleSavedPlace, type PlaceFields } from './submission';
import type { WriteContext } from './writeContext';

export interface SubmissionEditWrite {
  type: 'submissionEdit';
  placeId: string;
  version: number;
  place: PlaceFields;
  photos: DatedPhoto[];
}

export async function sendSubmissionEdit(
  { placeId, version, place }: SubmissionEditWrite,
  { dispatch, photos, sendRequest }: WriteContext,
): Promise<void> {
  const body: PlaceEdit = { ...place, photos, version };
  handleSavedPlace(dispatch, await sendRequest({ method: 'PATCH', url: `/places/${placeId}`, body }));
}
