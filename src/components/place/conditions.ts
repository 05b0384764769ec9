import type { Condition } from '../../api/generatedApi';

export type { Condition };

export const CONDITIONS = ['intact', 'decaying', 'ruined', 'demolished'] as const satisfies Condition[];
