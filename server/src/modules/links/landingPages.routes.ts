import { z } from 'zod';
import { defineFileRoute } from '../../http/defineRoute.js';
import { createPageReply, getPageLanguage } from '../pages/page.js';
import { getCodePage, getPlacePage } from './landingPages.service.js';

// The parameters accept any text, so that a damaged link gets a page instead of a JSON error.
const codeParamsSchema = z.object({ code: z.string() });

export const landingPageRoutes = [
  defineFileRoute({
    method: 'get',
    path: '/p/:id',
    operationId: 'getPlaceLandingPage',
    summary: 'Returns the web page of a shared place',
    access: 'public',
    params: z.object({ id: z.string() }),
    contentType: 'text/html',
    handler: async ({ context, params, request }) =>
      createPageReply(await getPlacePage(context, getPageLanguage(request), params.id)),
  }),
  defineFileRoute({
    method: 'get',
    path: '/t/:code',
    operationId: 'getTourLandingPage',
    summary: 'Returns the web page of a tour link',
    access: 'public',
    params: codeParamsSchema,
    contentType: 'text/html',
    handler: async ({ context, params, request }) =>
      createPageReply(getCodePage(context.config, getPageLanguage(request), 'tour', params.code)),
  }),
  defineFileRoute({
    method: 'get',
    path: '/i/:code',
    operationId: 'getInviteLandingPage',
    summary: 'Returns the web page of an invite link',
    access: 'public',
    params: codeParamsSchema,
    contentType: 'text/html',
    handler: async ({ context, params, request }) =>
      createPageReply(getCodePage(context.config, getPageLanguage(request), 'invite', params.code)),
  }),
];
