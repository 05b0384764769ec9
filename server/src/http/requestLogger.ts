import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern instead of the URL: queries hold coordinates and tokens, and tile paths a position. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}
