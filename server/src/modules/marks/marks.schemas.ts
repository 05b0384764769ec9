import { z } from 'zod';
import { idParamsSchema } from '../../http/schemas.js';

export const markTypeSchema = z.enum(['saved', 'visited']).meta({ id: 'MarkType' });
export const markTypeParamsSchema = z.object({ type: markTypeSchema });
export const placeMarkParamsSchema = idParamsSchema.extend(markTypeParamsSchema.shape);
export const markInputSchema = z.object({ isMarked: z.boolean() }).meta({ id: 'MarkInput' });

export type MarkType = z.infer<typeof markTypeSchema>;
