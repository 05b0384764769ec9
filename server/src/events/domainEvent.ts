import type { BadgeId } from '../modules/badges/badges.schemas.js';

/** `submitterId` is `null` for an imported place and after the author's account is deleted. */
interface ReviewDecision {
  placeId: string;
  submitterId: string | null;
  reviewerId: string;
}

interface Rejection extends ReviewDecision {
  reason: string;
  note: string | null;
}

/** A change in one module that other modules react to, in the same transaction. */
export type DomainEvent =
  | ({ type: 'placeApproved'; photoIds: string[] } & ReviewDecision)
  | ({ type: 'placeRejected' } & Rejection)
  | ({ type: 'photosApproved'; photoSubmissionId: string; photoIds: string[] } & ReviewDecision)
  | ({ type: 'photosRejected'; photoSubmissionId: string } & Rejection)
  | ({ type: 'updateApproved'; updateId: string } & ReviewDecision)
  | ({ type: 'updateRejected'; updateId: string } & Rejection)
  // Hiding counts as a removal. A deletion publishes its event while the rows still exist.
  | { type: 'placeRemoved'; placeId: string; photoIds: string[] }
  | { type: 'photoRemoved'; placeId: string; photoId: string }
  | { type: 'commentRemoved'; placeId: string; commentId: string }
  | { type: 'placeRestored'; placeId: string; photoIds: string[] }
  | { type: 'photoRestored'; placeId: string; photoId: string }
  | { type: 'commentRestored'; placeId: string; commentId: string }
  | { type: 'commentCreated'; placeId: string; commentId: string; userId: string; parentId: string | null }
  | { type: 'placeRated'; placeId: string; userId: string }
  | { type: 'challengeCompleted'; userId: string }
  | { type: 'badgeEarned'; userId: string; badgeId: BadgeId; userBadgeId: string }
  | { type: 'tourJoined'; tourId: string; ownerId: string; userId: string }
  | { type: 'inviteAccepted'; inviterId: string; userId: string };
