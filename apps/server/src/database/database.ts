import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../settings';

const CONNECTION_TIMEOUT_MS = 5000;
/** Bounds the wait for an unreachable database, and the time for which a stalled replica can hold a lock. */
const STALL_TIMEOUT_MS = 60_000;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** Either the database or an open transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>,
  logger: Logger,
): Database {
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: STALL_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STALL_TIMEOUT_MS,
    keepAlive: true,
  });
  // An 'error' event without a listener ends the process. A lost connection emits one on its client, and,
  // if the client was idle, on the pool too.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
  });
  pool.on('error', () => logger.debug('idle database connection removed from the pool'));
  return drizzle({ client: pool, casing: 'snake_case' });
}
