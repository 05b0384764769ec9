const XP_UNIT = 100;

export interface LevelProgress {
  level: number;
  levelStartXp: number;
  nextLevelXp: number;
}

export function getLevelProgress(xp: number): LevelProgress {
  const level = Math.floor(Math.sqrt(xp / XP_UNIT)) + 1;
  return { level, levelStartXp: (level - 1) ** 2 * XP_UNIT, nextLevelXp: level ** 2 * XP_UNIT };
}
