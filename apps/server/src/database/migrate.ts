import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';
import { StartupError } from '../startup-error';

// Resolved through the package, so that the path is the same from the source and from the bundle.
export const MIGRATIONS_DIRECTORY = path.join(require.resolve('@menu/server/package.json'), '../migrations');

/** Applies pending migrations. An advisory lock serialises replicas that start at the same time. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start PostgreSQL or correct DATABASE_URL.',
    );
  });
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Ending the session releases the lock.
    await client.end();
  }
}
