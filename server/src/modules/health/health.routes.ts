import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { checkHealth } from './health.service.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Succeeds when the database answers',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    handler: ({ context }) => checkHealth(context),
  }),
];
