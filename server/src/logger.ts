import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.js';

/** Keeps an allowlist of properties, because driver errors carry row values and addresses in others. */
function serializeError(error: Error & { code?: unknown }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
