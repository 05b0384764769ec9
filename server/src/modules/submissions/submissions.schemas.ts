import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createNumberParameter, createTextSchema, idSchema, timestampSchema } from '../../http/schemas.js';
import { HOUR_SECONDS } from '../../utils/duration.js';
import {
  categoryIdSchema,
  conditionSchema,
  latSchema,
  listedPlaceSchema,
  lngSchema,
  photoSchema,
  placeSchema,
  placeStatusSchema,
  placeSummarySchema,
} from '../places/places.schemas.js';
import { authorSchema } from '../users/users.schemas.js';

const MAX_SUBMISSION_PHOTO_COUNT = 15;
const FIRST_PHOTOGRAPH_YEAR = 1826;
const MAX_UTC_OFFSET_MS = 14 * HOUR_SECONDS * 1000;

function createYearSchema(firstYear: number): z.ZodNumber {
  const hasBegun = (year: number): boolean =>
    year <= new Date(Date.now() + MAX_UTC_OFFSET_MS).getUTCFullYear();
  return z.int().min(firstYear).refine(hasBegun, 'must not be in the future');
}

const photoInputSchema = z
  .object({ mediaId: idSchema, takenYear: createYearSchema(FIRST_PHOTOGRAPH_YEAR) })
  .meta({ id: 'PhotoInput' });

const photoListSchema = z
  .array(photoInputSchema)
  .min(1)
  .max(MAX_SUBMISSION_PHOTO_COUNT, `Up to ${MAX_SUBMISSION_PHOTO_COUNT} photos`)
  .refine(photos => new Set(photos.map(photo => photo.mediaId)).size === photos.length, 'repeats a mediaId');

const placeFactsSchema = z.object({
  name: createTextSchema(3, 80),
  categoryId: categoryIdSchema,
  condition: conditionSchema,
  description: createTextSchema(20, 4000),
  history: createTextSchema(0, 4000).nullish(),
  yearAbandoned: createYearSchema(1).nullish(),
});

const placeFieldsSchema = placeFactsSchema.extend({ lat: latSchema, lng: lngSchema });

export const versionSchema = z.int().min(1).describe('The version that the client last read');
export const noteSchema = createTextSchema(0, 500).nullish();
export const placeInputSchema = placeFieldsSchema
  .extend({ photos: photoListSchema })
  .meta({ id: 'PlaceInput' });
export const placeEditSchema = placeInputSchema
  .partial()
  .extend({ version: versionSchema })
  .meta({ id: 'PlaceEdit' });
export const placeChangesSchema = placeFieldsSchema.partial().meta({ id: 'PlaceChanges' });
export const photosInputSchema = z.object({ photos: photoListSchema }).meta({ id: 'PhotosInput' });

const factChangesSchema = placeFactsSchema.partial().meta({ id: 'FactChanges' });
export const updateInputSchema = z
  .object({
    changes: factChangesSchema.refine(changes => Object.keys(changes).length > 0, 'must change a field'),
    note: noteSchema,
  })
  .meta({ id: 'UpdateInput' });

export const savedPlaceSchema = placeSchema
  .extend({ hasHiddenDuplicate: z.boolean().describe('A locked place is within 100 m of the new position') })
  .meta({ id: 'SavedPlace' });

export const positionQuerySchema = z.object({
  lat: createNumberParameter(latSchema),
  lng: createNumberParameter(lngSchema),
});

export const nearbyPlaceSchema = placeSummarySchema
  .extend({ distanceMeters: z.number() })
  .meta({ id: 'NearbyPlace' });

export const submissionTypeSchema = z.enum(['place', 'photos', 'update']).meta({ id: 'SubmissionType' });

export const submissionSchema = z
  .object({
    type: submissionTypeSchema,
    id: idSchema.describe('For the type place, the id of the place'),
    status: placeStatusSchema,
    place: listedPlaceSchema,
    photos: z.array(photoSchema).describe('For the type photos, each with its own status'),
    changes: factChangesSchema.nullable().describe('For the type update'),
    note: z.string().nullable(),
    xp: z.int().describe('What the approval earned the submitter, photos included'),
    reviewer: authorSchema.nullable(),
    reviewedAt: timestampSchema.nullable(),
    rejectReason: z.string().nullable().describe('A RejectPreset or free text'),
    rejectNote: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Submission' });

export const submissionsQuerySchema = pageQuerySchema.extend({
  submissionId: idSchema.optional().describe('Moves this submission to the start of the first page'),
});

export const submissionCountsSchema = z.object({ pendingCount: z.int(), totalCount: z.int() });

export type PhotoInput = z.infer<typeof photoInputSchema>;
export type PlaceInput = z.infer<typeof placeInputSchema>;
export type PlaceEdit = z.infer<typeof placeEditSchema>;
export type PlaceChanges = z.infer<typeof placeChangesSchema>;
export type UpdateInput = z.infer<typeof updateInputSchema>;
export type SavedPlace = z.infer<typeof savedPlaceSchema>;
export type NearbyPlace = z.infer<typeof nearbyPlaceSchema>;
export type SubmissionsQuery = z.infer<typeof submissionsQuerySchema>;
export type SubmissionType = z.infer<typeof submissionTypeSchema>;
export type Submission = z.infer<typeof submissionSchema>;
export type SubmissionCounts = z.infer<typeof submissionCountsSchema>;
