import { z } from 'zod';
import { defineFileRoute } from '../../http/defineRoute.js';
import { getPageLanguage } from '../pages/page.js';
import { createLegalPage, LEGAL_DOCUMENTS } from './legalPage.js';

export const legalRoutes = [
  defineFileRoute({
    method: 'get',
    path: '/legal/:document',
    operationId: 'getLegalPage',
    summary: 'The terms, the privacy policy or the contact details, as a web page for the store listings',
    access: 'public',
    params: z.object({ document: z.enum(LEGAL_DOCUMENTS) }),
    contentType: 'text/html',
    handler: async ({ context, params, request }) =>
      createLegalPage(context.config, getPageLanguage(request), params.document),
  }),
];
