import { z } from 'zod';
import { idParamsSchema, idSchema } from '../../http/schemas.js';

export const markTypeSchema = z.enum(['saved', 'visited']).meta({ id: 'MarkType' });
export const markTypeParamsSchema = z.object({ type: markTypeSchema });
export const placeMarkParamsSchema = idParamsSchema.extend(markTypeParamsSchema.shape);
export const markInputSchema = z.object({ isMarked: z.boolean() }).meta({ id: 'MarkInput' });

export const ownPlaceFieldsSchema = z
  .object({
    savedPlaceIds: z.array(idSchema),
    visitedPlaceIds: z.array(idSchema),
    ratings: z.array(z.object({ placeId: idSchema, stars: z.int() })),
  })
  .meta({ id: 'OwnPlaceFields' });

export type OwnPlaceFields = z.infer<typeof ownPlaceFieldsSchema>;
export type MarkType = z.infer<typeof markTypeSchema>;
