import { api } from '../../../api/generatedApi';
import type { WriteContext } from './writeContext';

export interface RatingWrite {
  type: 'rating';
  placeId: string;
  stars: number;
}

export async function sendRating({ placeId, stars }: RatingWrite, context: WriteContext): Promise<void> {
  const { awaitResponse, dispatch, idempotencyKey } = context;
  const request = api.endpoints.ratePlace.initiate({
    id: placeId,
    'Idempotency-Key': idempotencyKey,
    ratePlaceRequest: { stars },
  });
  await awaitResponse(dispatch(request));
}
