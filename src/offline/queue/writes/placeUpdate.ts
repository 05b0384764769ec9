import { api, type UpdateInput } from '../../../api/generatedApi';
import type { WriteContext } from './writeContext';

export interface PlaceUpdateWrite extends UpdateInput {
  type: 'placeUpdate';
  placeId: string;
  placeName: string;
}

export async function sendPlaceUpdate(
  { placeId, changes, note }: PlaceUpdateWrite,
  { dispatch, sendRequest }: WriteContext,
): Promise<void> {
  const body: UpdateInput = { changes, note };
  await sendRequest({ method: 'POST', url: `/places/${placeId}/updates`, body });
  dispatch(api.util.invalidateTags(['Submissions']));
}
