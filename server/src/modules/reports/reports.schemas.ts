import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { noteSchema } from '../submissions/submissions.schemas.js';

export const reportTargetTypeSchema = z
  .enum(['place', 'photo', 'comment', 'member'])
  .meta({ id: 'ReportTargetType' });

export const reportReasonSchema = z
  .enum([
    'entry_instructions',
    'owner_request',
    'not_abandoned',
    'wrong_facts',
    'wrong_place',
    'copyright',
    'spam',
    'offensive',
    'other',
  ])
  .meta({ id: 'ReportReason' });

export const reportInputSchema = z
  .object({
    targetType: reportTargetTypeSchema,
    targetId: idSchema,
    reason: reportReasonSchema,
    note: noteSchema,
  })
  .meta({ id: 'ReportInput' });

export const reportSchema = reportInputSchema
  .extend({ id: idSchema, status: z.literal('open') })
  .meta({ id: 'Report' });

export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;
export type ReportInput = z.infer<typeof reportInputSchema>;
export type Report = z.infer<typeof reportSchema>;
