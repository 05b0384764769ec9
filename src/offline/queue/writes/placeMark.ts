import { api, type MarkInput, type MarkType } from '../../../api/generatedApi';
import type { WriteContext } from './writeContext';

export interface PlaceMarkWrite extends MarkInput {
  type: 'placeMark';
  placeId: string;
  mark: MarkType;
}

export async function sendPlaceMark(
  { placeId, mark, isMarked }: PlaceMarkWrite,
  { dispatch, sendRequest }: WriteContext,
): Promise<void> {
  const body: MarkInput = { isMarked };
  await sendRequest({ method: 'PUT', url: `/places/${placeId}/marks/${mark}`, body });
  const changes = mark === 'saved' ? { isSaved: isMarked } : { isVisited: isMarked };
  dispatch(api.util.updateQueryData('getPlace', { id: placeId }, place => ({ ...place, ...changes })));
  dispatch(api.util.invalidateTags([{ type: 'Place', id: placeId }, 'PlaceMarks']));
}
