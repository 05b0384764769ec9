import { api } from '../../../api/generatedApi';
import type { WriteContext } from './writeContext';

export interface PlaceMarkWrite {
  type: 'placeMark';
  placeId: string;
  mark: 'saved' | 'visited';
  isMarked: boolean;
}

export async function sendPlaceMark(write: PlaceMarkWrite, context: WriteContext): Promise<void> {
  const { awaitResponse, dispatch, idempotencyKey } = context;
  const request = api.endpoints.setPlaceMark.initiate({
    id: write.placeId,
    mark: write.mark,
    'Idempotency-Key': idempotencyKey,
    setPlaceMarkRequest: { isMarked: write.isMarked },
  });
  await awaitResponse(dispatch(request));
}
