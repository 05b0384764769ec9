import { z } from 'zod';
import { idSchema, timestampInputSchema, timestampSchema } from '../../http/schemas.js';
import { languageSchema } from '../../i18n/language.js';
import { badgeIdSchema } from '../badges/badges.schemas.js';
import { listedPlaceSchema } from '../places/places.schemas.js';
import { submissionTypeSchema } from '../submissions/submissions.schemas.js';
import { authorSchema } from '../users/users.schemas.js';

export const notificationTypeSchema = z
  .enum(['reply', 'approved', 'rejected', 'badge', 'tourJoin'])
  .meta({ id: 'NotificationType' });

const detailsSchema = z.object({
  submissionType: submissionTypeSchema.optional(),
  xp: z.int().optional(),
  rejectReason: z.string().optional(),
  rejectNote: z.string().nullable().optional(),
  badgeId: badgeIdSchema.optional(),
});

export const notificationSchema = z
  .object({
    id: idSchema,
    type: notificationTypeSchema,
    actor: authorSchema.nullable().describe('Null for a badge and for a deleted account'),
    targetId: idSchema,
    isTargetGone: z.boolean(),
    place: listedPlaceSchema.nullable().describe('For a tour, its first place'),
    replyExcerpt: z.string().nullable(),
    replyLang: languageSchema.nullable().describe('Null without a replyExcerpt'),
    tourTitle: z.string().nullable(),
    ...detailsSchema.shape,
    isRead: z.boolean(),
    dismissed: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });

export const unreadNotificationSchema = z
  .object({ id: idSchema, actorId: idSchema.nullable(), createdAt: timestampSchema })
  .meta({ id: 'UnreadNotification' });

export const notificationRangeSchema = z
  .object({
    until: timestampInputSchema.describe('The createdAt of the newest notification that was shown'),
  })
  .meta({ id: 'NotificationRange' });

export const notificationSettingsSchema = z
  .object({ disabledTypes: z.array(notificationTypeSchema) })
  .meta({ id: 'NotificationSettings' });

export const notificationTypeSettingSchema = z
  .object({ isEnabled: z.boolean() })
  .meta({ id: 'NotificationTypeSetting' });

export type NotificationType = z.infer<typeof notificationTypeSchema>;
export type NotificationDetails = z.infer<typeof detailsSchema>;
export type Notification = z.infer<typeof notificationSchema>;
export type UnreadNotification = z.infer<typeof unreadNotificationSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
