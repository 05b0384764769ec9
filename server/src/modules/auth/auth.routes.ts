import { defineRoute } from '../../http/defineRoute.js';
import { sessionSchema, signInCodeInputSchema, verifyCodeInputSchema } from './auth.schemas.js';
import { sendCode, signOutMember, verifySignInCode } from './auth.service.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'sendSignInCode',
    summary: 'Mails a one-time code, whether or not the account exists',
    access: 'public',
    body: signInCodeInputSchema,
    handler: ({ context, body, request }) => sendCode(context, 'signIn', body, request.ip ?? ''),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchanges a code for a session, and creates the account on first use',
    access: 'public',
    body: verifyCodeInputSchema,
    response: sessionSchema,
    handler: ({ context, body }) => verifySignInCode(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Revokes the session and closes its sockets',
    access: 'member',
    handler: ({ context, viewer }) => signOutMember(context, viewer),
  }),
];
