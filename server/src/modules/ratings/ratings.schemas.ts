import { z } from 'zod';

export const ratingInputSchema = z.object({ stars: z.int().min(1).max(5) }).meta({ id: 'RatingInput' });

export const ratingSummarySchema = z
  .object({ ratingAvg: z.number().nullable(), ratingCount: z.int() })
  .meta({ id: 'RatingSummary' });

export type RatingSummary = z.infer<typeof ratingSummarySchema>;
