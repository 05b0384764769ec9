interface LevelState {
  xp: number;
  levelStartXp: number;
  nextLevelXp: number;
}

/** Returns 0 at the start of the member's level, and 1 at the next. */
export function getLevelProgress({ xp, levelStartXp, nextLevelXp }: LevelState): number {
  return (xp - levelStartXp) / (nextLevelXp - levelStartXp);
}
