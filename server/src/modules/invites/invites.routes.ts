import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { createTextSchema } from '../../http/schemas.js';
import { authorSchema } from '../users/users.schemas.js';
import { acceptInvite, NEW_MEMBER_DAYS } from './invites.service.js';

export const inviteRoutes = [
  defineRoute({
    method: 'post',
    path: '/me/invite',
    operationId: 'acceptInvite',
    summary: `Credits and returns the inviter. Works once, in the first ${NEW_MEMBER_DAYS} days of an account`,
    access: 'contributor',
    body: z.object({ code: createTextSchema(1, 64).toUpperCase() }).meta({ id: 'InviteInput' }),
    response: authorSchema,
    handler: ({ context, viewer, body }) => acceptInvite(context, viewer.userId, body.code),
  }),
];
