import type { z } from 'zod';
import type { Context } from '../context.js';
import type { Access } from '../modules/auth/viewer.js';
import { runIdempotently } from './idempotency.js';
import { readInput } from './readInput.js';
import type { FileReply, ObjectSchema, Route, RouteDeclaration, RouteInput, Schema } from './route.js';

/**
 * Declares a JSON route. The result is parsed through `response`, which removes undeclared fields.
 * A write with an `Idempotency-Key` runs in one transaction with the record of its result.
 */
export function defineRoute<
  RouteAccess extends Access,
  Params extends ObjectSchema = undefined,
  Query extends ObjectSchema = undefined,
  Body extends Schema = undefined,
  Result extends Schema = undefined,
>(
  route: RouteDeclaration<RouteAccess, Params, Query, Body> & {
    response?: Result;
    handler(
      input: RouteInput<RouteAccess, Params, Query, Body>,
    ): Promise<Result extends z.ZodType ? z.input<Result> : void>;
  },
): Route {
  return {
    ...route,
    async handleRequest(context, request, response) {
      const input = await readInput(route, context, request, response);
      const runHandler = async (handlerContext: Context): Promise<unknown> => {
        const result = await route.handler({ ...input, context: handlerContext });
        return route.response?.parse(result);
      };
      const result =
        route.method === 'get' || route.upload
          ? await runHandler(context)
          : await runIdempotently(context, input.viewer.userId, request, runHandler);
      response.set('Cache-Control', 'no-store');
      if (route.response) {
        response.json(result);
      } else {
        response.status(204).end();
      }
    },
  };
}

/** Declares a route that replies with an image, a page or a download. */
export function defineFileRoute<
  RouteAccess extends Access,
  Params extends ObjectSchema = undefined,
  Query extends ObjectSchema = undefined,
  Body extends Schema = undefined,
>(
  route: RouteDeclaration<RouteAccess, Params, Query, Body> & {
    contentType: string;
    handler(input: RouteInput<RouteAccess, Params, Query, Body>): Promise<FileReply>;
  },
): Route {
  return {
    ...route,
    async handleRequest(context, request, response) {
      const reply = await route.handler(await readInput(route, context, request, response));
      response
        .status(reply.status ?? 200)
        .type(reply.contentType ?? route.contentType)
        .set({ 'Cache-Control': 'no-store', ...reply.headers })
        .send(reply.body);
    },
  };
}
