import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import type { Context } from '../context.js';
import { authorizeViewer } from '../modules/auth/authorization.service.js';
import type { Access } from '../modules/auth/viewer.js';
import { ApiError, createFieldError } from './apiError.js';
import type { ObjectSchema, Parsed, RouteDeclaration, RouteInput, Schema } from './route.js';

const readForm = promisify(express.urlencoded({ limit: '4kb' }));

function parseInput<Input extends Schema>(schema: Input | undefined, value: unknown): Parsed<Input> {
  const result = schema?.safeParse(value);
  if (result?.error) {
    const causes = result.error.issues
      .slice(0, 20)
      .map(issue => [issue.path.join('.') || 'body', issue.message]);
    throw new ApiError('validation', causes.map(cause => cause.join(': ')).join('; '), {
      fields: Object.fromEntries(causes),
    });
  }
  return result?.data as Parsed<Input>;
}

async function readUpload(request: Request, response: Response, maxBytes: number): Promise<void> {
  const parseMultipart = promisify(multer({ limits: { fileSize: maxBytes, fields: 10 } }).single('file'));
  await parseMultipart(request, response).catch((error: Error) => {
    // A truncated or malformed multipart body arrives as a plain error.
    throw error instanceof MulterError ? error : createFieldError('file', error.message);
  });
}

/** Authorizes first, so that an unauthorized upload is refused before its body is read. */
export async function readInput<
  RouteAccess extends Access,
  Params extends ObjectSchema,
  Query extends ObjectSchema,
  Body extends Schema,
>(
  route: RouteDeclaration<RouteAccess, Params, Query, Body>,
  context: Context,
  request: Request,
  response: Response,
): Promise<RouteInput<RouteAccess, Params, Query, Body>> {
  const bearerToken = request.get('Authorization')?.replace(/^Bearer\s*/i, '');
  const viewer = await authorizeViewer(context, route.access, bearerToken);
  if (route.upload) {
    await readUpload(request, response, route.upload.maxBytes);
  }
  if (route.acceptsForm) {
    await readForm(request, response);
  }
  return {
    context,
    viewer,
    request,
    params: parseInput(route.params, request.params),
    query: parseInput(route.query, request.query),
    body: parseInput(route.body, request.body ?? {}),
  };
}
