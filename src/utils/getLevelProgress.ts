interface LevelProgress {
  nextLevelXp: number;
  /** From 0 at the start of `level` to 1 at the next. */
  progress: number;
}

/** The inverse of the server's `level = floor(sqrt(xp / 100)) + 1`. */
function getLevelStartXp(level: number): number {
  return 100 * (level - 1) ** 2;
}

export function getLevelProgress({ xp, level }: { xp: number; level: number }): LevelProgress {
  const startXp = getLevelStartXp(level);
  const nextLevelXp = getLevelStartXp(level + 1);
  return { nextLevelXp, progress: (xp - startXp) / (nextLevelXp - startXp) };
}
