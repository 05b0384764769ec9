import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../../http/schemas.js';
import { languageSchema } from '../../i18n/language.js';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const roleSchema = z.enum(['member', 'reviewer']).meta({ id: 'Role' });

/** What other members see of a user. */
export const authorSchema = z
  .object({ id: idSchema, displayName: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'Author' });

export const userSchema = authorSchema
  .extend({
    email: z.string(),
    language: languageSchema,
    role: roleSchema,
    xp: z.int(),
    level: z.int(),
    levelStartXp: z.int(),
    nextLevelXp: z.int(),
    isPro: z.boolean(),
    proUntil: timestampSchema.nullable(),
    anonymousProToken: z.string().optional().describe('For Pro members and reviewers'),
    anonymousProTokenExpiresAt: timestampSchema.optional(),
    inviteCode: z.string(),
    blockedUserIds: z.array(idSchema),
    termsAccepted: z.boolean().describe('False until a new member has chosen a name and accepted the terms'),
    isSuspended: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const userChangesSchema = z
  .object({
    displayName: createTextSchema(3, 30),
    language: languageSchema,
    termsAccepted: z.literal(true),
    avatarMediaId: idSchema.nullable(),
  })
  .partial()
  .meta({ id: 'UserChanges' });

export type Role = z.infer<typeof roleSchema>;
export type Author = z.infer<typeof authorSchema>;
export type User = z.infer<typeof userSchema>;
export type UserChanges = z.infer<typeof userChangesSchema>;
