import type { Context } from '../../context.js';
import type { DomainEvent } from '../../events/domainEvent.js';
import {
  deleteItem,
  deletePlaceItems,
  insertApprovalItem,
  insertCommentItem,
  removeItemPhoto,
  type InsertedItem,
} from './feed.repository.js';

function announceItem({ database, realtime }: Context, item: InsertedItem | undefined): void {
  if (item) {
    realtime.emitEvent(database, item.proOnly ? 'fullAccess' : 'everyone', { name: 'feed:new', id: item.id });
  }
}

export async function updateFeed(transaction: Context, event: DomainEvent): Promise<void> {
  const { database } = transaction;
  if (event.type === 'placeApproved' && event.submitterId) {
    const { placeId, submitterId: userId } = event;
    const item = await insertApprovalItem(database, {
      id: placeId,
      type: 'place',
      placeId,
      userId,
      photoIds: [],
    });
    announceItem(transaction, item);
  } else if (event.type === 'photosApproved' && event.submitterId) {
    const { photoSubmissionId: id, placeId, submitterId: userId, photoIds } = event;
    announceItem(
      transaction,
      await insertApprovalItem(database, { id, type: 'photos', placeId, userId, photoIds }),
    );
  } else if (event.type === 'commentCreated') {
    announceItem(transaction, await insertCommentItem(database, event.commentId));
  } else if (event.type === 'commentRestored') {
    await insertCommentItem(database, event.commentId);
  } else if (event.type === 'commentRemoved') {
    await deleteItem(database, event.commentId);
  } else if (event.type === 'photoRemoved') {
    await removeItemPhoto(database, event.placeId, event.photoId);
  } else if (event.type === 'placeRemoved') {
    await deletePlaceItems(database, event.placeId);
  }
}
