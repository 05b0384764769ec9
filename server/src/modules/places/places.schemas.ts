import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/schemas.js';
import { languageSchema } from '../../i18n/language.js';
import { imageSchema } from '../media/image.schemas.js';
import { authorSchema } from '../users/users.schemas.js';

export const categoryIdSchema = z
  .enum([
    'industrial',
    'medical',
    'military',
    'transport',
    'religious',
    'residential',
    'leisure',
    'civic',
    'other',
  ])
  .meta({ id: 'CategoryId' });
export const conditionSchema = z
  .enum(['intact', 'decaying', 'ruined', 'demolished'])
  .meta({ id: 'Condition' });
export const placeStatusSchema = z
  .enum(['pending', 'approved', 'rejected', 'withdrawn', 'hidden', 'removed'])
  .meta({ id: 'PlaceStatus' });
const photoStatusSchema = z.enum(['pending', 'approved', 'rejected', 'hidden']).meta({ id: 'PhotoStatus' });
export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);

export const photoSchema = imageSchema
  .extend({
    id: idSchema,
    mediaId: idSchema,
    takenYear: z.int(),
    status: photoStatusSchema,
    author: authorSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'Photo' });

export const placeSummarySchema = z
  .object({
    id: idSchema,
    // The app's type generator widens `const: false` to boolean, and keeps an enum.
    locked: z.literal(false).meta({ enum: [false] }),
    name: z.string(),
    categoryId: categoryIdSchema,
    condition: conditionSchema,
    lat: z.number(),
    lng: z.number(),
    countryCode: z.string().nullable(),
    yearAbandoned: z.int().nullable(),
    proOnly: z.boolean(),
    status: placeStatusSchema,
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
    commentCount: z.int(),
    photoCount: z.int(),
    firstPhotoYear: z.int().nullable(),
    lastPhotoYear: z.int().nullable(),
    cover: imageSchema.nullable(),
  })
  .meta({ id: 'PlaceSummary' });

export const lockedPlaceSchema = z
  .object({
    id: idSchema,
    locked: z.literal(true),
    lat: z.number().describe('Obfuscated'),
    lng: z.number().describe('Obfuscated'),
    blurhash: z.string().nullable(),
  })
  .meta({ id: 'LockedPlace' });

export const listedPlaceSchema = z.union([placeSummarySchema, lockedPlaceSchema]).meta({ id: 'ListedPlace' });

export const placeSchema = placeSummarySchema
  .extend({
    description: z.string(),
    descriptionLang: languageSchema,
    history: z.string().nullable(),
    historyLang: languageSchema.nullable(),
    sourceCredit: z.string().nullable(),
    version: z.int(),
    submittedBy: idSchema.nullable(),
    author: authorSchema.nullable(),
    rejectReason: z.string().nullable().describe('A RejectPreset or free text'),
    rejectNote: z.string().nullable(),
    photos: z.array(photoSchema).describe('The cover first, then in the order of submission'),
    conditionHistory: z
      .array(z.object({ condition: conditionSchema, recordedAt: timestampSchema }))
      .describe('Newest first'),
    ownStars: z.int().nullable(),
    isSaved: z.boolean(),
    isVisited: z.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Place' });

export type CategoryId = z.infer<typeof categoryIdSchema>;
export type Condition = z.infer<typeof conditionSchema>;
export type PlaceStatus = z.infer<typeof placeStatusSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type PlaceSummary = z.infer<typeof placeSummarySchema>;
export type LockedPlace = z.infer<typeof lockedPlaceSchema>;
export type ListedPlace = z.infer<typeof listedPlaceSchema>;
export type Place = z.infer<typeof placeSchema>;
