import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import pino, { type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** The messages of query errors quote parameters and row values, which may be diet data or tokens. */
function getLoggableMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  if (error instanceof DatabaseError) return `SQLSTATE ${error.code} in ${error.constraint ?? error.routine}`;
  return error.message;
}

/** An allow-list: pino's default serialiser copies every enumerable property of an error. */
function serialiseError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    message: getLoggableMessage(error),
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, ''),
    cause: error.cause === undefined ? undefined : serialiseError(error.cause),
  };
}

export function createLogger(
  level: Settings['LOG_LEVEL'],
  destination: DestinationStream = pino.destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { err: serialiseError } }, destination);
}
