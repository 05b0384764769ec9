import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/schemas.js';
import { commentSchema } from '../comments/comments.schemas.js';
import { photoSchema, placeSummarySchema } from '../places/places.schemas.js';
import { authorSchema } from '../users/users.schemas.js';

const feedItemTypeSchema = z.enum(['comment', 'question', 'place', 'photos']).meta({ id: 'FeedItemType' });

export const feedItemSchema = z
  .object({
    id: idSchema,
    type: feedItemTypeSchema,
    author: authorSchema,
    place: placeSummarySchema,
    comment: commentSchema.nullable().describe('Set for a comment or a question'),
    photos: z.array(photoSchema).describe('The first three of photoCount'),
    photoCount: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'FeedItem' });

export const feedQuerySchema = pageQuerySchema.extend({ type: feedItemTypeSchema.optional() });

export type FeedItemType = z.infer<typeof feedItemTypeSchema>;
export type FeedItem = z.infer<typeof feedItemSchema>;
export type FeedQuery = z.infer<typeof feedQuerySchema>;
