import type { Database } from '../../database/database.js';
import { BADGE_RULES } from './badgeRules.js';
import { countProgress, findEarnedBadges, updateBadgesSeen } from './badges.repository.js';
import { badgeIdSchema, type Badge, type BadgeId } from './badges.schemas.js';

export async function getBadges(
  database: Database,
  userId: string,
  badgeIds: BadgeId[] = badgeIdSchema.options,
): Promise<Badge[]> {
  const earnedBadges = await findEarnedBadges(database, userId);
  const badges: Badge[] = [];
  for (const id of badgeIds) {
    const { metric, target } = BADGE_RULES[id];
    const earned = earnedBadges.find(badge => badge.badgeId === id);
    if (earned) {
      badges.push({ id, target, progress: target, earnedAt: earned.earnedAt, isNew: !earned.isSeen });
    } else {
      const progress = metric ? await countProgress(database, userId, metric, target) : 0;
      badges.push({ id, target, progress, earnedAt: null, isNew: false });
    }
  }
  return badges;
}

export function markBadgesSeen(database: Database, userId: string, badgeIds: BadgeId[]): Promise<void> {
  return updateBadgesSeen(database, userId, badgeIds);
}
