import type { Context } from '../../context.js';
import type { Database } from '../../database/database.js';
import type { DomainEvent } from '../../events/domainEvent.js';
import { lockUser } from '../users/users.repository.js';
import { BADGE_RULES, type Metric } from './badgeRules.js';
import { insertBadges } from './badges.repository.js';
import { badgeIdSchema, type BadgeId } from './badges.schemas.js';
import { getBadges } from './badges.service.js';

const PHOTO_METRICS: Metric[] = ['photos', 'yearsOfOnePlace', 'countries', 'categories'];

async function grantBadges(database: Database, userId: string, badgeIds: BadgeId[]): Promise<DomainEvent[]> {
  const newBadges = await insertBadges(database, userId, badgeIds);
  return newBadges.map(({ id, badgeId }) => ({ type: 'badgeEarned', userId, badgeId, userBadgeId: id }));
}

async function grantReachedBadges(
  database: Database,
  userId: string | null,
  metrics: Metric[],
): Promise<DomainEvent[]> {
  if (!userId) {
    return [];
  }
  await lockUser(database, userId);
  const badgeIds = badgeIdSchema.options.filter(id =>
    metrics.some(metric => metric === BADGE_RULES[id].metric),
  );
  const badges = await getBadges(database, userId, badgeIds);
  return grantBadges(
    database,
    userId,
    badges.filter(badge => badge.progress >= badge.target).map(badge => badge.id),
  );
}

/** Returns a `badgeEarned` event for each new badge. */
export async function awardBadges({ database }: Context, event: DomainEvent): Promise<DomainEvent[]> {
  switch (event.type) {
    case 'placeApproved':
      return grantReachedBadges(database, event.submitterId, ['places', ...PHOTO_METRICS]);
    case 'photosApproved':
      return grantReachedBadges(database, event.submitterId, PHOTO_METRICS);
    case 'updateApproved':
      return grantReachedBadges(database, event.submitterId, ['updates']);
    case 'commentCreated':
      return grantReachedBadges(database, event.userId, ['comments']);
    case 'placeRated':
      return grantReachedBadges(database, event.userId, ['ratings']);
    case 'challengeCompleted':
      return grantReachedBadges(database, event.userId, ['challenges']);
    case 'inviteAccepted':
      return grantBadges(database, event.inviterId, ['ambassador']);
    case 'tourJoined':
      return [
        ...(await grantBadges(database, event.ownerId, ['guide'])),
        ...(await grantBadges(database, event.userId, ['companion'])),
      ];
    default:
      return [];
  }
}
