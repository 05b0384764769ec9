import { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../src/context.js';
import type { Session } from '../src/modules/auth/auth.schemas.js';
import { createSession } from '../src/modules/auth/auth.service.js';
import { grantPro } from '../src/modules/subscriptions/subscriptions.service.js';
import { emailSchema } from '../src/modules/users/users.schemas.js';
import { changeUser, ensureUser, getUser, setUserRole } from '../src/modules/users/users.service.js';
import { DAY_SECONDS } from '../src/utils/duration.js';

const PRO_DURATION_MS = 30 * DAY_SECONDS * 1000;

const sessionInputSchema = z.object({ email: emailSchema });
const accountInputSchema = sessionInputSchema.extend({
  type: z.enum(['member', 'pro', 'reviewer']),
  displayName: z.string(),
});

async function signInWithoutCode(context: Context, email: string): Promise<Session> {
  const userId = await ensureUser(context.database, email);
  return { token: await createSession(context.database, userId), user: await getUser(context, userId) };
}

/** Sessions for the preview's account buttons and for tests, outside the rate limit of sign-in codes. */
export function createTestAccountRouter(context: Context): Router {
  const { database } = context;
  return Router()
    .post('/sessions', async (request, response) => {
      response.json(await signInWithoutCode(context, sessionInputSchema.parse(request.body).email));
    })
    .post('/accounts', async (request, response) => {
      const { email, type, displayName } = accountInputSchema.parse(request.body);
      await changeUser(context, await ensureUser(database, email), { displayName, termsAccepted: true });
      if (type === 'pro') {
        await grantPro(database, email, new Date(Date.now() + PRO_DURATION_MS).toISOString());
      }
      if (type === 'reviewer') {
        await setUserRole(database, email, 'reviewer');
      }
      response.json(await signInWithoutCode(context, email));
    });
}
