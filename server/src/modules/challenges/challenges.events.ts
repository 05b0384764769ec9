import type { Context } from '../../context.js';
import type { Database } from '../../database/database.js';
import type { DomainEvent } from '../../events/domainEvent.js';
import { findPhotosByIds } from '../places/photos.repository.js';
import { lockUser } from '../users/users.repository.js';
import { awardXp, setXpReversed } from '../xp/xp.repository.js';
import { findChallengesOfPlace, findParticipantIds, type ChallengeRow } from './challenges.repository.js';

/** A place or photo whose removal is published, and whose row still exists. */
interface Removal {
  placeId?: string;
  photoId?: string;
}

function isCompleted(challenge: ChallengeRow, removal: Removal): boolean {
  const targets = challenge.targets.filter(target => target.placeId !== removal.placeId);
  return (
    targets.length > 0 &&
    targets.every(target => target.photoIds.some(photoId => photoId !== removal.photoId))
  );
}

/** Awards or reverses each member's reward for the challenges that target `placeId`. */
async function settleChallenges(
  database: Database,
  userIds: string[],
  placeId: string,
  removal: Removal = {},
): Promise<DomainEvent[]> {
  const events: DomainEvent[] = [];
  for (const userId of userIds) {
    await lockUser(database, userId);
    for (const challenge of await findChallengesOfPlace(database, userId, placeId)) {
      if (isCompleted(challenge, removal)) {
        await awardXp(database, userId, 'challenge', [challenge.id], challenge.xpReward);
        events.push({ type: 'challengeCompleted', userId });
      } else {
        await setXpReversed(database, [challenge.id], true, userId);
      }
    }
  }
  return events;
}

export async function applyChallengeRules({ database }: Context, event: DomainEvent): Promise<DomainEvent[]> {
  if (event.type === 'photosApproved' && event.submitterId) {
    return settleChallenges(database, [event.submitterId], event.placeId);
  }
  if (event.type === 'photoRemoved' || event.type === 'photoRestored') {
    const { placeId, photoId } = event;
    const authorIds = (await findPhotosByIds(database, [photoId])).map(photo => photo.author.id);
    return settleChallenges(database, authorIds, placeId, event.type === 'photoRemoved' ? { photoId } : {});
  }
  if (event.type === 'placeRemoved' || event.type === 'placeRestored') {
    const { placeId } = event;
    const participantIds = await findParticipantIds(database, placeId);
    return settleChallenges(
      database,
      participantIds,
      placeId,
      event.type === 'placeRemoved' ? { placeId } : {},
    );
  }
  return [];
}
