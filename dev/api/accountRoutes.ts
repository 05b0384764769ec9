import { randomInt } from 'node:crypto';
import { Router } from 'express';
import type { Session, SignInCodeInput, UserChanges, VerifyCodeInput } from '../../src/api/generatedApi';
import { limits } from '../../src/api/generatedLimits';
import { createSession } from '../testing/factories';
import type { ApiState } from './apiState';
import { checkLimits, createFieldError, requireMember } from './requestRules';

export function createAccountRouter(state: ApiState): Router {
  return Router()
    .post('/auth/code', (request, response) => {
      const { email }: SignInCodeInput = request.body;
      state.signInCodes.set(email, String(randomInt(100_000, 1_000_000)));
      response.status(204).end();
    })
    .post('/auth/verify', (request, response) => {
      const { email, code }: VerifyCodeInput = request.body;
      if (state.signInCodes.get(email) !== code) {
        throw createFieldError('code', 'is wrong, expired or already used');
      }
      state.signInCodes.delete(email);
      const knownUser = [...state.sessions.values()].find(user => user.email === email);
      const session: Session = createSession(knownUser ?? { email, termsAccepted: false });
      state.sessions.set(session.token, session.user);
      response.json(session);
    })
    .get('/me', (request, response) => {
      response.json(requireMember(state, request));
    })
    .patch('/me', (request, response) => {
      const user = requireMember(state, request);
      const changes: UserChanges = request.body;
      checkLimits(changes, limits.UserChanges);
      response.json(Object.assign(user, changes));
    });
}
