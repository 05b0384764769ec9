import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../context.js';
import type { Access, ViewerByAccess } from '../modules/auth/viewer.js';

export type Schema = z.ZodType | undefined;
export type ObjectSchema = z.ZodObject | undefined;
export type Parsed<Input extends Schema> = Input extends z.ZodType ? z.output<Input> : undefined;

/** What openapi.json and the router need to know about a route. */
export interface RouteDeclaration<
  RouteAccess extends Access = Access,
  Params extends ObjectSchema = ObjectSchema,
  Query extends ObjectSchema = ObjectSchema,
  Body extends Schema = Schema,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  operationId: string;
  summary: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Also reads `body` from an HTML form. */
  acceptsForm?: true;
  /** Accepts a multipart request with one field, `file`. The handler calls `runIdempotently` itself. */
  upload?: { maxBytes: number };
  /** Without `response` and `contentType` the reply is 204. */
  response?: z.ZodType;
  contentType?: string;
}

export interface RouteInput<
  RouteAccess extends Access,
  Params extends ObjectSchema,
  Query extends ObjectSchema,
  Body extends Schema,
> {
  context: Context;
  viewer: ViewerByAccess[RouteAccess];
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  /** For headers, the client address and the uploaded `file`. */
  request: Request;
}

export interface FileReply {
  body: Buffer | string;
  status?: number;
  /** Overrides the declared `contentType`. */
  contentType?: string;
  headers?: Record<string, string>;
}

export interface Route extends RouteDeclaration {
  handleRequest(context: Context, request: Request, response: Response): Promise<void>;
}
