import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  commentInputSchema,
  commentSchema,
  commentThreadSchema,
  threadQuerySchema,
} from './comments.schemas.js';
import { createComment, deleteComment } from './comments.service.js';
import { listReplies, listThreads } from './threads.service.js';

export const commentRoutes = [
  defineRoute({
    method: 'post',
    path: '/comments',
    operationId: 'createComment',
    summary: 'Posts a comment, a question or a reply',
    access: 'contributor',
    body: commentInputSchema,
    response: commentSchema,
    handler: ({ context, viewer, body }) => createComment(context, viewer, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/comments/:id',
    operationId: 'deleteComment',
    summary: "Deletes the member's comment; its replies stay below a placeholder",
    access: 'member',
    params: idParamsSchema,
    handler: ({ context, viewer, params }) => deleteComment(context, viewer, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/places/:id/comments',
    operationId: 'listComments',
    summary: 'Lists the threads of a place, newest first',
    access: 'public',
    params: idParamsSchema,
    query: threadQuerySchema,
    response: createPageSchema(commentThreadSchema),
    handler: ({ context, viewer, params, query }) => listThreads(context, viewer, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/comments/:id/replies',
    operationId: 'listReplies',
    summary: 'Lists the replies to a comment, newest first',
    access: 'public',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(commentSchema),
    handler: ({ context, viewer, params, query }) => listReplies(context, viewer, params.id, query),
  }),
];
