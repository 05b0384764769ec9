import { api, type RatingInput, type RatingSummary } from '../../../api/generatedApi';
import type { WriteContext } from './writeContext';

export interface RatingWrite extends RatingInput {
  type: 'rating';
  placeId: string;
}

export async function sendRating(
  { placeId, stars }: RatingWrite,
  { dispatch, sendRequest }: WriteContext,
): Promise<void> {
  const body: RatingInput = { stars };
  const summary = await sendRequest<RatingSummary>({
    method: 'POST',
    url: `/places/${placeId}/ratings`,
    body,
  });
  dispatch(
    api.util.updateQueryData('getPlace', { id: placeId }, place => ({
      ...place,
      ...summary,
      ownStars: stars,
    })),
  );
  dispatch(api.util.invalidateTags([{ type: 'Place', id: placeId }, 'PlaceLists']));
}
