import type { User } from '../api/generatedApi';

/** Returns 0 at the start of the member's level, and 1 at the next. */
export function getLevelProgress({ xp, levelStartXp, nextLevelXp }: User): number {
  return (xp - levelStartXp) / (nextLevelXp - levelStartXp);
}
