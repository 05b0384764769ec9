import { z } from 'zod';
import { ApiError } from '../../http/apiError.js';
import { defineFileRoute } from '../../http/defineRoute.js';
import { signInCodeInputSchema, verifyCodeInputSchema } from '../auth/auth.schemas.js';
import { sendCode } from '../auth/auth.service.js';
import { getPageLanguage } from '../pages/page.js';
import { deleteAccountByCode } from './deletion.service.js';
import {
  createCodePage,
  createEmailPage,
  createResultPage,
  DELETION_CODE_PATH,
  DELETION_PATH,
  type FormState,
} from './deletionPages.js';

// The handlers validate the values, so that a mistake shows the form again and not a JSON error.
const fieldSchema = z.string().default('');

/** Rethrows an error that the form cannot explain. */
function toProblem(error: unknown, field: 'email' | 'code'): FormState['problem'] {
  if (error instanceof ApiError && error.code === 'rate_limited') {
    return { key: 'rateLimited', status: error.status, retryAfterSeconds: error.retryAfterSeconds };
  }
  if (error instanceof ApiError && error.code === 'unavailable') {
    return { key: 'mailUnavailable', status: error.status };
  }
  if (error instanceof z.ZodError || (error instanceof ApiError && error.code === 'validation')) {
    return { key: field, status: 400 };
  }
  throw error;
}

export const deletionPageRoutes = [
  defineFileRoute({
    method: 'get',
    path: DELETION_PATH,
    operationId: 'getDeletionPage',
    summary: 'The web page for deleting an account without the app',
    access: 'public',
    contentType: 'text/html',
    handler: async ({ request }) => createEmailPage({ language: getPageLanguage(request) }),
  }),
  defineFileRoute({
    method: 'post',
    path: DELETION_CODE_PATH,
    operationId: 'submitDeletionEmail',
    summary: 'Mails a deletion code, whether or not the account exists',
    access: 'public',
    acceptsForm: true,
    body: z.object({ email: fieldSchema }),
    contentType: 'text/html',
    async handler({ context, body: { email }, request }) {
      const state = { email, language: getPageLanguage(request) };
      try {
        await sendCode(context, 'deleteAccount', signInCodeInputSchema.parse(state), request.ip ?? '');
        return createCodePage(state);
      } catch (error) {
        return createEmailPage({ ...state, problem: toProblem(error, 'email') });
      }
    },
  }),
  defineFileRoute({
    method: 'post',
    path: DELETION_PATH,
    operationId: 'submitDeletionCode',
    summary: 'Deletes the account of the address that received the code',
    access: 'public',
    acceptsForm: true,
    body: z.object({ email: fieldSchema, code: fieldSchema }),
    contentType: 'text/html',
    async handler({ context, body, request }) {
      const language = getPageLanguage(request);
      try {
        return createResultPage(
          language,
          await deleteAccountByCode(context, verifyCodeInputSchema.parse(body)),
        );
      } catch (error) {
        return createCodePage({ language, email: body.email, problem: toProblem(error, 'code') });
      }
    },
  }),
];
