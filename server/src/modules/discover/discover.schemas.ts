import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createNumberParameter, idSchema } from '../../http/schemas.js';
import {
  categoryIdSchema,
  latSchema,
  lngSchema,
  photoSchema,
  placeSummarySchema,
} from '../places/places.schemas.js';

const DEFAULT_RADIUS_KILOMETERS = 25;
const MAX_RADIUS_KILOMETERS = 500;

export const discoverQuerySchema = pageQuerySchema
  .extend({
    sort: z
      .enum(['newest', 'rating'])
      .meta({ id: 'DiscoverSort' })
      .default('newest')
      .describe('Ignored with lat and lng, which list the nearest first'),
    categoryId: categoryIdSchema.optional(),
    lat: createNumberParameter(latSchema).optional(),
    lng: createNumberParameter(lngSchema).optional(),
    radius: createNumberParameter(z.number().positive().max(MAX_RADIUS_KILOMETERS))
      .default(DEFAULT_RADIUS_KILOMETERS)
      .describe('In kilometres'),
  })
  .refine(({ lat, lng }) => lat !== undefined || lng === undefined, {
    path: ['lat'],
    error: 'is required with lng',
  })
  .refine(({ lat, lng }) => lng !== undefined || lat === undefined, {
    path: ['lng'],
    error: 'is required with lat',
  });

const discoverPhotoSchema = photoSchema
  .extend({ locked: placeSummarySchema.shape.locked, placeId: idSchema, place: placeSummarySchema })
  .meta({ id: 'DiscoverPhoto' });

const lockedPhotoSchema = z
  .object({ id: idSchema, locked: z.literal(true), placeId: idSchema, blurhash: z.string() })
  .meta({ id: 'LockedPhoto' });

export const discoverItemSchema = z
  .union([discoverPhotoSchema, lockedPhotoSchema])
  .meta({ id: 'DiscoverItem' });

export const featuredPairSchema = z
  .object({ place: placeSummarySchema, thenPhoto: photoSchema, nowPhoto: photoSchema })
  .meta({ id: 'FeaturedPair' });

export type DiscoverQuery = z.infer<typeof discoverQuerySchema>;
export type DiscoverItem = z.infer<typeof discoverItemSchema>;
export type FeaturedPair = z.infer<typeof featuredPairSchema>;
