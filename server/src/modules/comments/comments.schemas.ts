import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '../../http/schemas.js';
import { languageSchema } from '../../i18n/language.js';
import { authorSchema } from '../users/users.schemas.js';

const commentKindSchema = z.enum(['comment', 'question']).meta({ id: 'CommentKind' });

export const commentInputSchema = z
  .object({
    placeId: idSchema,
    body: createTextSchema(1, 2000),
    parentId: idSchema.nullish().describe("A reply to a reply joins that reply's thread"),
    kind: commentKindSchema.optional().describe('A reply is never a question'),
  })
  .meta({ id: 'CommentInput' });

export const commentSchema = z
  .object({
    id: idSchema,
    placeId: idSchema,
    parentId: idSchema.nullable(),
    userId: idSchema.nullable(),
    author: authorSchema.nullable().describe('Null in a placeholder'),
    kind: commentKindSchema,
    body: z.string().describe('Empty in a placeholder'),
    lang: languageSchema,
    hidden: z.boolean(),
    isDeleted: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Comment' });

export const commentThreadSchema = commentSchema
  .extend({
    replyCount: z.int(),
    replies: z.array(commentSchema).describe('The latest replies and the requested commentId, oldest first'),
  })
  .meta({ id: 'CommentThread' });

export const threadQuerySchema = pageQuerySchema.extend({
  commentId: idSchema.optional().describe("Moves this comment's thread to the start of the first page"),
});

export type CommentInput = z.infer<typeof commentInputSchema>;
export type Comment = z.infer<typeof commentSchema>;
export type CommentThread = z.infer<typeof commentThreadSchema>;
export type ThreadQuery = z.infer<typeof threadQuerySchema>;
