import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { ENTRY_INSTRUCTION_PATTERN } from '../modules/screening/entryInstructions.js';
import { errorResponseSchema } from './apiError.js';
import type { Route } from './route.js';

const uploadSchema = z.object({ file: z.string().meta({ format: 'binary' }) });

const SECURITY_BY_ACCESS: Record<Route['access'], ZodOpenApiOperationObject['security']> = {
  public: [{}, { sessionToken: [] }],
  anonymous: [{}, { anonymousProToken: [] }],
  member: [{ sessionToken: [] }],
  contributor: [{ sessionToken: [] }],
  reviewer: [{ sessionToken: [] }],
};

function describeSuccess({ response, contentType }: Route): ZodOpenApiResponsesObject {
  if (response) {
    return { 200: { description: 'Success', content: { 'application/json': { schema: response } } } };
  }
  if (contentType) {
    return { 200: { description: 'Success', content: { [contentType]: { schema: z.string() } } } };
  }
  return { 204: { description: 'Success' } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const { operationId, summary, access, params, query, body, upload, acceptsForm } = route;
  const bodyContent = {
    'application/json': { schema: body },
    ...(acceptsForm && { 'application/x-www-form-urlencoded': { schema: body } }),
  };
  return {
    operationId,
    summary,
    security: SECURITY_BY_ACCESS[access],
    'x-access': access,
    ...(access === 'anonymous' && { 'x-anonymous': true }),
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    ...(body && { requestBody: { required: true, content: bodyContent } }),
    ...(upload && {
      requestBody: { required: true, content: { 'multipart/form-data': { schema: uploadSchema } } },
    }),
    responses: {
      ...describeSuccess(route),
      default: { description: 'Error', content: { 'application/json': { schema: errorResponseSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  const bearerScheme = { type: 'http', scheme: 'bearer' } as const;
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Vestige API', version: '1.0.0' },
    components: { securitySchemes: { sessionToken: bearerScheme, anonymousProToken: bearerScheme } },
    'x-entry-instruction-pattern': ENTRY_INSTRUCTION_PATTERN,
    paths,
  });
}
