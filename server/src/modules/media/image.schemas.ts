import { z } from 'zod';

export const imageSchema = z
  .object({
    url: z.string(),
    thumbnailUrl: z.string(),
    width: z.int(),
    height: z.int(),
    blurhash: z.string(),
  })
  .meta({ id: 'ImageSource' });

export type Image = z.infer<typeof imageSchema>;
