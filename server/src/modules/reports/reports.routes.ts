import { defineRoute } from '../../http/defineRoute.js';
import { reportInputSchema, reportSchema } from './reports.schemas.js';
import { submitReport } from './reports.service.js';

export const reportRoutes = [
  defineRoute({
    method: 'post',
    path: '/reports',
    operationId: 'submitReport',
    summary: "Reports a place, photo, comment or member; a repeat replaces the member's open report",
    access: 'contributor',
    body: reportInputSchema,
    response: reportSchema,
    handler: ({ context, viewer, body }) => submitReport(context, viewer, body),
  }),
];
