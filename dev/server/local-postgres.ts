import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import { StartupError } from '../../apps/server/src/startup-error';

/** The PostgreSQL server of DATABASE_URL, or else the local one as the operating system's user. */
function getMaintenanceUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:${process.env.PGPORT ?? 5432}/postgres`;
}

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getMaintenanceUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runWithMaintenanceClient<Result>(
  runQueries: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: buildDatabaseUrl('postgres') });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to a server on which you may create databases.',
    );
  });
  try {
    return await runQueries(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client: Client, databaseName: string): Promise<boolean> {
  const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  return rowCount === 1;
}

/** Uses template0 because the default template of a cluster that was created without a locale is not UTF-8. */
export async function createEmptyDatabase(client: Client, databaseName: string): Promise<void> {
  await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`);
}

export async function dropDatabase(client: Client, databaseName: string): Promise<void> {
  await client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
}
