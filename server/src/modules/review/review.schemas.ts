import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '../../http/schemas.js';
import { imageSchema } from '../media/image.schemas.js';
import { photoSchema, placeSchema, placeSummarySchema } from '../places/places.schemas.js';
import { reportReasonSchema, reportTargetTypeSchema } from '../reports/reports.schemas.js';
import {
  nearbyPlaceSchema,
  noteSchema,
  placeChangesSchema,
  submissionSchema,
  versionSchema,
} from '../submissions/submissions.schemas.js';
import { authorSchema } from '../users/users.schemas.js';

const rejectPresetSchema = z
  .enum([
    'duplicate',
    'entry_instructions',
    'not_abandoned',
    'unusable_photos',
    'wrong_place',
    'unverified',
    'other',
  ])
  .meta({ id: 'RejectPreset' });

const reasonSchema = z.union([rejectPresetSchema, createTextSchema(1, 500)]);
const photoIdsSchema = z.array(idSchema).max(15).default([]);

export const placeApprovalSchema = z
  .object({
    version: versionSchema,
    proOnly: z.boolean().default(false),
    changes: placeChangesSchema.default({}),
    rejectedPhotoIds: photoIdsSchema,
  })
  .meta({ id: 'PlaceApproval' });

export const rejectionSchema = z.object({ reason: reasonSchema, note: noteSchema }).meta({ id: 'Rejection' });
export const placeRejectionSchema = rejectionSchema
  .extend({ version: versionSchema })
  .meta({ id: 'PlaceRejection' });
export const placeRevisionSchema = z
  .object({
    version: versionSchema,
    proOnly: z.boolean().optional(),
    changes: placeChangesSchema.default({}),
  })
  .meta({ id: 'PlaceRevision' });

export const photoDecisionSchema = z
  .object({ rejectedPhotoIds: photoIdsSchema, reason: reasonSchema.optional(), note: noteSchema })
  .refine(decision => decision.rejectedPhotoIds.length === 0 || decision.reason, {
    path: ['reason'],
    message: 'is required with rejectedPhotoIds',
  })
  .meta({ id: 'PhotoDecision' });

export const updateApprovalSchema = z.object({ version: versionSchema }).meta({ id: 'UpdateApproval' });
export const removalSchema = z.object({ note: noteSchema }).meta({ id: 'Removal' });
export const suspensionSchema = removalSchema.extend({ isSuspended: z.boolean() }).meta({ id: 'Suspension' });

export const reportDecisionSchema = removalSchema
  .extend({
    action: z
      .enum(['dismiss', 'uphold', 'restore', 'remove'])
      .describe(
        'dismiss leaves the content visible; uphold hides it, or suspends a member; restore shows hidden content again; remove deletes a photo or place',
      ),
  })
  .meta({ id: 'ReportDecision' });

const reviewItemTypeSchema = z.enum(['place', 'photos', 'update', 'report']).meta({ id: 'ReviewItemType' });
export const reviewQueueQuerySchema = pageQuerySchema.extend({ type: reviewItemTypeSchema.optional() });
export const reviewCountsSchema = z.record(reviewItemTypeSchema, z.int()).meta({ id: 'ReviewCounts' });

export const memberRecordSchema = authorSchema
  .extend({
    approvedCount: z.int(),
    rejectedCount: z.int(),
    reportCount: z.int(),
    isSuspended: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'MemberRecord' });

const reportCaseSchema = z
  .object({
    id: idSchema,
    status: z.enum(['open', 'closed']),
    targetType: reportTargetTypeSchema,
    targetId: idSchema,
    isHidden: z.boolean(),
    comment: z.object({ body: z.string() }).nullable(),
    photo: photoSchema.nullable(),
    reportCount: z.int(),
    reports: z
      .array(
        z.object({
          reason: reportReasonSchema,
          note: z.string().nullable(),
          reporter: authorSchema.nullable(),
        }),
      )
      .describe('The first 20. An automatic flag has no reporter'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ReportCase' });

export const reviewItemSchema = z
  .object({
    type: reviewItemTypeSchema,
    id: idSchema,
    place: placeSummarySchema.nullable(),
    author: authorSchema.nullable().describe('The submitter, or the author of the reported content'),
    cover: imageSchema.nullable(),
    photoCount: z.int(),
    isEdited: z.boolean(),
    hasDuplicate: z.boolean(),
    hasEntryInstructions: z.boolean(),
    report: reportCaseSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ReviewItem' });

export const submissionReviewSchema = z
  .object({
    submission: submissionSchema,
    place: placeSchema,
    nearbyPlaces: z
      .array(nearbyPlaceSchema)
      .describe('Approved and pending places within 2 km, nearest first'),
    submitter: memberRecordSchema.nullable(),
  })
  .meta({ id: 'SubmissionReview' });

export const reportReviewSchema = z
  .object({ report: reportCaseSchema, place: placeSchema.nullable(), author: memberRecordSchema.nullable() })
  .meta({ id: 'ReportReview' });

const auditActionSchema = z
  .enum([
    'approvePlace',
    'rejectPlace',
    'revisePlace',
    'removePlace',
    'decidePhotos',
    'approveUpdate',
    'rejectUpdate',
    'dismissReport',
    'upholdReport',
    'restoreContent',
    'removeContent',
    'suspendMember',
    'reinstateMember',
  ])
  .meta({ id: 'AuditAction' });

export const auditEntrySchema = z
  .object({
    id: idSchema,
    action: auditActionSchema,
    reviewer: authorSchema.nullable(),
    targetId: idSchema,
    placeId: idSchema.nullable(),
    placeName: z.string().nullable(),
    member: authorSchema.nullable().describe('The target, if it is a member'),
    reportCaseId: idSchema.nullable(),
    isHidden: z.boolean().describe('Whether the target is hidden now'),
    details: z.record(z.string(), z.unknown()).describe('The request body of the decision'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AuditEntry' });

export type PlaceApproval = z.infer<typeof placeApprovalSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type PlaceRejection = z.infer<typeof placeRejectionSchema>;
export type PlaceRevision = z.infer<typeof placeRevisionSchema>;
export type PhotoDecision = z.infer<typeof photoDecisionSchema>;
export type Removal = z.infer<typeof removalSchema>;
export type Suspension = z.infer<typeof suspensionSchema>;
export type ReportDecision = z.infer<typeof reportDecisionSchema>;
export type ReviewItemType = z.infer<typeof reviewItemTypeSchema>;
export type ReviewQueueQuery = z.infer<typeof reviewQueueQuerySchema>;
export type ReviewCounts = z.infer<typeof reviewCountsSchema>;
export type MemberRecord = z.infer<typeof memberRecordSchema>;
export type ReportCase = z.infer<typeof reportCaseSchema>;
export type ReviewItem = z.infer<typeof reviewItemSchema>;
export type SubmissionReview = z.infer<typeof submissionReviewSchema>;
export type ReportReview = z.infer<typeof reportReviewSchema>;
export type AuditAction = z.infer<typeof auditActionSchema>;
export type AuditEntry = z.infer<typeof auditEntrySchema>;
