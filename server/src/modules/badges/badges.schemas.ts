import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.js';

export const badgeIdSchema = z
  .enum([
    'firstFind',
    'timeKeeper',
    'chronicler',
    'farAfield',
    'firstLight',
    'surveyor',
    'cartographer',
    'archivist',
    'collector',
    'storyteller',
    'critic',
    'factChecker',
    'challenger',
    'guide',
    'companion',
    'ambassador',
  ])
  .meta({ id: 'BadgeId' });

export const badgeSchema = z
  .object({
    id: badgeIdSchema,
    progress: z.int(),
    target: z.int(),
    earnedAt: timestampSchema.nullable(),
    isNew: z.boolean().describe('Earned, and not yet shown to the member'),
  })
  .meta({ id: 'Badge' });

export const seenBadgesSchema = z
  .object({ badgeIds: z.array(badgeIdSchema).max(badgeIdSchema.options.length) })
  .meta({ id: 'SeenBadges' });

export type BadgeId = z.infer<typeof badgeIdSchema>;
export type Badge = z.infer<typeof badgeSchema>;
