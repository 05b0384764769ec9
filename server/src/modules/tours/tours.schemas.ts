import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createTextSchema, idParamsSchema, idSchema, timestampSchema } from '../../http/schemas.js';
import { listedPlaceSchema } from '../places/places.schemas.js';
import { authorSchema } from '../users/users.schemas.js';

export const TOUR_CODE_LENGTH = 6;
export const MAX_TOUR_PLACE_COUNT = 100;

export const tourInputSchema = z
  .object({ title: createTextSchema(3, 60), theme: createTextSchema(1, 40) })
  .meta({ id: 'TourInput' });
export const tourChangesSchema = tourInputSchema.partial().meta({ id: 'TourChanges' });
export const tourPlaceInputSchema = z.object({ placeId: idSchema }).meta({ id: 'TourPlaceInput' });
export const tourPlaceParamsSchema = idParamsSchema.extend(tourPlaceInputSchema.shape);
export const tourOrderSchema = z
  .object({ placeIds: z.array(idSchema).max(MAX_TOUR_PLACE_COUNT) })
  .meta({ id: 'TourOrder' });

export const tourCodeInputSchema = z
  .object({
    code: z
      .string()
      .trim()
      .toUpperCase()
      .length(TOUR_CODE_LENGTH)
      .regex(/^[A-Z\d]+$/),
  })
  .meta({ id: 'TourCodeInput' });

export const tourListQuerySchema = pageQuerySchema.extend({
  role: z.enum(['owner', 'member']).optional().describe('Both by default'),
});

export const tourSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    title: z.string(),
    theme: z.string(),
    inviteCode: z.string(),
    places: z.array(listedPlaceSchema),
    members: z.array(authorSchema).describe('The owner first'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Tour' });

export const tourSummarySchema = tourSchema
  .omit({ places: true, members: true })
  .extend({
    placeIds: z.array(idSchema),
    firstPlaces: z.array(listedPlaceSchema),
    memberCount: z.int().describe('Includes the owner'),
    firstMembers: z.array(authorSchema),
  })
  .meta({ id: 'TourSummary' });

export const tourCountsSchema = z
  .object({ ownCount: z.int(), joinedCount: z.int(), freeTourLimit: z.int() })
  .meta({ id: 'TourCounts' });

export type TourInput = z.infer<typeof tourInputSchema>;
export type TourListQuery = z.infer<typeof tourListQuerySchema>;
export type Tour = z.infer<typeof tourSchema>;
export type TourSummary = z.infer<typeof tourSummarySchema>;
export type TourCounts = z.infer<typeof tourCountsSchema>;
