import type { Context } from '../../context.js';
import { publishEvent } from '../../events/publishEvent.js';
import { findPlacePhotos } from '../places/photos.repository.js';
import { updateContentHidden, type ContentType } from './hiding.repository.js';

/** Hides or restores a place, photo or comment. Does nothing if it is already in that state, or deleted. */
export async function setContentHidden(
  transaction: Context,
  type: ContentType,
  id: string,
  isHidden: boolean,
): Promise<void> {
  const content = await updateContentHidden(transaction.database, type, id, isHidden);
  if (!content) {
    return;
  }
  const { placeId } = content;
  const change = isHidden ? 'Removed' : 'Restored';
  if (type === 'place') {
    const photoIds = (await findPlacePhotos(transaction.database, [placeId])).map(photo => photo.id);
    await publishEvent(transaction, { type: `place${change}`, placeId, photoIds });
  } else if (type === 'photo') {
    await publishEvent(transaction, { type: `photo${change}`, placeId, photoId: id });
  } else {
    await publishEvent(transaction, { type: `comment${change}`, placeId, commentId: id });
  }
}
