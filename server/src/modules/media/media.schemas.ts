import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { imageSchema } from './image.schemas.js';

export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;

export const mediaSchema = imageSchema.extend({ id: idSchema }).meta({ id: 'Media' });

export const mediaKeyParamsSchema = z.object({
  key: z.string().regex(/^[0-9a-f-]{36}-(display|thumbnail)\.jpg$/),
});

export type Media = z.infer<typeof mediaSchema>;
