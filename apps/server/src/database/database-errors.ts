import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const UNIQUE_VIOLATION_SQLSTATE = '23505';
/** Connection exception, transaction rollback, insufficient resources and operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
const NETWORK_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'EHOSTUNREACH', 'EAI_AGAIN'];
/** node-postgres gives its own connection errors no code. */
const CONNECTION_MESSAGE_PATTERN = /^Connection terminated|^timeout exceeded when trying|is not queryable$/;

function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isUniqueViolation(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError && cause.code === UNIQUE_VIOLATION_SQLSTATE;
}

/** Whether the same request may succeed when it is retried. */
export function isTransientDatabaseError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(cause.code ?? '');
  if (!(cause instanceof Error)) return false;
  return 'code' in cause
    ? NETWORK_ERROR_CODES.includes(String(cause.code))
    : CONNECTION_MESSAGE_PATTERN.test(cause.message);
}
