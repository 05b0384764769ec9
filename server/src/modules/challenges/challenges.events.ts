import type { Context } from '../../context.js';
import type { Database } from '../../database/database.js';
import type { DomainEvent } from '../../events/domainEvent.js';
import { findPhotosByIds } from '../places/photos.repository.js';
import { lockUser } from '../users/users.repository.js';
import { awardXp, setXpReversed } from '../xp/xp.repository.js';
import { findChallengesOfPlace } from './challenges.repository.js';

async function settleChallenges(
  database: Database,
  userId: string,
  placeId: string,
  removedPhotoId?: string,
): Promise<void> {
  await lockUser(database, userId);
  for (const challenge of await findChallengesOfPlace(database, userId, placeId)) {
    if (challenge.targets.every(target => target.photoIds.some(photoId => photoId !== removedPhotoId))) {
      await awardXp(database, userId, 'challenge', [challenge.id], challenge.xpReward);
    } else {
      await setXpReversed(database, [challenge.id], true, userId);
    }
  }
}

export async function applyChallengeRules({ database }: Context, event: DomainEvent): Promise<void> {
  if (event.type === 'photosApproved' && event.submitterId) {
    await settleChallenges(database, event.submitterId, event.placeId);
  } else if (event.type === 'photoRemoved' || event.type === 'photoRestored') {
    const removedPhotoId = event.type === 'photoRemoved' ? event.photoId : undefined;
    for (const photo of await findPhotosByIds(database, [event.photoId])) {
      await settleChallenges(database, photo.author.id, event.placeId, removedPhotoId);
    }
  }
}
