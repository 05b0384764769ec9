import type { Request } from 'express';
import { defineRoute } from '../../http/defineRoute.js';
import type { Viewer } from '../auth/viewer.js';
import {
  translationBatchQuerySchema,
  translationBatchSchema,
  translationQuerySchema,
  translationSchema,
} from './translations.schemas.js';
import { getTranslation, listTranslations } from './translations.service.js';

function getClientKey(viewer: Viewer, request: Request): string {
  return viewer.userId ?? String(request.ip);
}

export const translationRoutes = [
  defineRoute({
    method: 'get',
    path: '/translations',
    operationId: 'getTranslation',
    summary: 'Translates a text, or returns the original if that fails',
    access: 'public',
    query: translationQuerySchema,
    response: translationSchema,
    handler: ({ context, viewer, query, request }) =>
      getTranslation(context, viewer, query, getClientKey(viewer, request)),
  }),
  defineRoute({
    method: 'get',
    path: '/translations/batch',
    operationId: 'listTranslations',
    summary: 'Translates one field of several sources, and omits those that the viewer may not read',
    access: 'public',
    query: translationBatchQuerySchema,
    response: translationBatchSchema,
    handler: ({ context, viewer, query, request }) =>
      listTranslations(context, viewer, query, getClientKey(viewer, request)),
  }),
];
