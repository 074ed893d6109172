import { createHash, randomBytes } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { Client } from 'pg';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../apps/server/src/database/migrate';
import {
  buildDatabaseUrl,
  createEmptyDatabase,
  dropDatabase,
  hasDatabase,
  runWithMaintenanceClient,
} from './local-postgres';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** The name includes a hash of the migrations, so that a schema change never reuses an older template. */
function getTemplateName(): string {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  return `menu_template_${createHash('sha256').update(JSON.stringify(migrations)).digest('hex').slice(0, 12)}`;
}

async function ensureTemplate(client: Client, templateName: string): Promise<void> {
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [templateName]);
  if (!(await hasDatabase(client, templateName))) {
    // Renamed only when complete, so that an interrupted run leaves no partly migrated template.
    const stagingName = `${templateName}_staging`;
    await dropDatabase(client, stagingName);
    await createEmptyDatabase(client, stagingName);
    await migrateDatabase(buildDatabaseUrl(stagingName));
    await client.query(`ALTER DATABASE ${stagingName} RENAME TO ${templateName}`);
  }
  await client.query('SELECT pg_advisory_unlock(hashtext($1))', [templateName]);
}

/** Creates a migrated, empty database by cloning a template that is migrated once. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `menu_test_${randomBytes(6).toString('hex')}`;
  const templateName = getTemplateName();
  await runWithMaintenanceClient(async (client) => {
    await ensureTemplate(client, templateName);
    await client.query(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
  });
  return {
    url: buildDatabaseUrl(databaseName),
    drop: () => runWithMaintenanceClient((client) => dropDatabase(client, databaseName)),
  };
}
