import type { Context } from '../../context.js';
import type { Database } from '../../database/database.js';
import type { DomainEvent } from '../../events/domainEvent.js';
import { enqueuePushJobs } from '../push/push.jobs.js';
import { PHOTO_XP, PLACE_XP } from '../xp/xp.events.js';
import { findCommentAuthorId, insertNotification, type NewNotification } from './notifications.repository.js';
import type { NotificationDetails } from './notifications.schemas.js';

type DecisionEvent = Extract<DomainEvent, { reviewerId: string }>;
type CommentEvent = Extract<DomainEvent, { type: 'commentCreated' }>;

function describeDecision(
  event: DecisionEvent,
  targetId: string,
  details: NotificationDetails,
): NewNotification | null {
  if (!event.submitterId) {
    return null;
  }
  const decision = { userId: event.submitterId, actorId: event.reviewerId, targetId, placeId: event.placeId };
  return 'reason' in event
    ? {
        ...decision,
        type: 'rejected',
        details: { ...details, rejectReason: event.reason, rejectNote: event.note },
      }
    : { ...decision, type: 'approved', details };
}

async function describeReply(database: Database, event: CommentEvent): Promise<NewNotification | null> {
  const userId = event.parentId && (await findCommentAuthorId(database, event.parentId));
  return userId
    ? { userId, actorId: event.userId, type: 'reply', targetId: event.commentId, placeId: event.placeId }
    : null;
}

async function describeEvent(database: Database, event: DomainEvent): Promise<NewNotification | null> {
  switch (event.type) {
    case 'placeApproved':
      return describeDecision(event, event.placeId, {
        submissionType: 'place',
        xp: PLACE_XP + PHOTO_XP * event.photoIds.length,
      });
    case 'photosApproved':
      return describeDecision(event, event.photoSubmissionId, {
        submissionType: 'photos',
        xp: PHOTO_XP * event.photoIds.length,
      });
    case 'placeRejected':
      return describeDecision(event, event.placeId, { submissionType: 'place' });
    case 'photosRejected':
      return describeDecision(event, event.photoSubmissionId, { submissionType: 'photos' });
    case 'updateApproved':
    case 'updateRejected':
      return describeDecision(event, event.updateId, { submissionType: 'update' });
    case 'commentCreated':
      return describeReply(database, event);
    case 'badgeEarned':
      return {
        userId: event.userId,
        actorId: null,
        type: 'badge',
        targetId: event.userBadgeId,
        details: { badgeId: event.badgeId },
      };
    case 'tourJoined':
      return { userId: event.ownerId, actorId: event.userId, type: 'tourJoin', targetId: event.tourId };
    default:
      return null;
  }
}

export async function notifyRecipient(transaction: Context, event: DomainEvent): Promise<void> {
  const { database, realtime } = transaction;
  const notification = await describeEvent(database, event);
  if (!notification || notification.userId === notification.actorId) {
    return;
  }
  const inserted = await insertNotification(database, notification);
  if (inserted) {
    realtime.emitEvent(database, `user:${notification.userId}`, {
      name: 'notification:new',
      id: inserted.id,
    });
    await enqueuePushJobs(transaction, notification.userId, inserted.id);
  }
}
