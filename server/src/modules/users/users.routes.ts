import { defineRoute } from '../../http/defineRoute.js';
import { userChangesSchema, userSchema } from './users.schemas.js';
import { changeUser, getUser } from './users.service.js';

export const userRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getMe',
    summary: 'Returns the signed-in user',
    access: 'member',
    response: userSchema,
    handler: ({ context, viewer }) => getUser(context, viewer.userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateMe',
    summary: 'Changes the profile of the signed-in user',
    access: 'member',
    body: userChangesSchema,
    response: userSchema,
    handler: ({ context, viewer, body }) => changeUser(context, viewer.userId, body),
  }),
];
