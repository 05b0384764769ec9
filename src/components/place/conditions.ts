export const CONDITIONS = ['intact', 'decaying', 'ruined', 'demolished'] as const;

export type Condition = (typeof CONDITIONS)[number];
