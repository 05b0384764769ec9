import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { authorSchema, userSchema } from '../users/users.schemas.js';
import { blockMember, listBlockedMembers, MAX_BLOCK_COUNT, unblockMember } from './blocks.service.js';

export const blockRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/blocks',
    operationId: 'listBlockedMembers',
    summary: 'Lists the blocked members, latest block first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(authorSchema),
    handler: ({ context, viewer, query }) => listBlockedMembers(context, viewer.userId, query),
  }),
  defineRoute({
    method: 'put',
    path: '/me/blocks/:id',
    operationId: 'blockMember',
    summary: `Hides a member's comments, feed items and notifications, for up to ${MAX_BLOCK_COUNT} members`,
    access: 'member',
    params: idParamsSchema,
    response: userSchema,
    handler: ({ context, viewer, params }) => blockMember(context, viewer.userId, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/blocks/:id',
    operationId: 'unblockMember',
    summary: 'Removes a block',
    access: 'member',
    params: idParamsSchema,
    response: userSchema,
    handler: ({ context, viewer, params }) => unblockMember(context, viewer.userId, params.id),
  }),
];
