import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/schemas.js';
import { badgeIdSchema } from '../badges/badges.schemas.js';
import { imageSchema } from '../media/image.schemas.js';
import { authorSchema } from '../users/users.schemas.js';

export const memberProfileSchema = authorSchema
  .extend({
    level: z.int(),
    createdAt: timestampSchema,
    placeCount: z.int(),
    photoCount: z.int(),
    badgeIds: z.array(badgeIdSchema),
    cover: imageSchema.nullable().describe('The latest approved photo that the viewer may see'),
  })
  .meta({ id: 'MemberProfile' });

export const memberPhotoSchema = imageSchema
  .extend({ id: idSchema, placeId: idSchema, placeName: z.string(), takenYear: z.int() })
  .meta({ id: 'MemberPhoto' });

export type MemberProfile = z.infer<typeof memberProfileSchema>;
export type MemberPhoto = z.infer<typeof memberPhotoSchema>;
