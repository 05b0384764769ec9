import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { imageSchema } from './image.schemas.js';

export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;

export const mediaSchema = imageSchema.extend({ id: idSchema }).meta({ id: 'Media' });

export const mediaKeyParamsSchema = z.object({
  key: z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}-(display|thumbnail)\.jpg$/),
});

export const mediaQuerySchema = z.object({
  token: z.string().optional().describe('Part of the URL of a hidden photo; valid for one to two hours'),
});

export type Media = z.infer<typeof mediaSchema>;
