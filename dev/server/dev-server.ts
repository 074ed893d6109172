import { networkInterfaces } from 'node:os';
import pretty from 'pino-pretty';
import { migrateDatabase } from '../../apps/server/src/database/migrate';
import { createLogger } from '../../apps/server/src/logger';
import { StartupError } from '../../apps/server/src/startup-error';
import { seedDemoData } from '../demo/seed-demo-data';
import { allowPreviewOrigin } from './allow-preview-origin';
import {
  buildDatabaseUrl,
  createEmptyDatabase,
  hasDatabase,
  runWithMaintenanceClient,
} from './local-postgres';
import { startLocalServer, type LocalServer } from './local-server';

const DEFAULT_DATABASE_NAME = 'menu_dev';
const DEFAULT_PORT = '3000';
const ALL_INTERFACES = '0.0.0.0';

/** A phone cannot reach the computer at localhost. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';
}

async function prepareDatabase(): Promise<string> {
  const databaseUrl = process.env.DATABASE_URL || buildDatabaseUrl(DEFAULT_DATABASE_NAME);
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await runWithMaintenanceClient(async (client) => {
    if (!(await hasDatabase(client, databaseName))) await createEmptyDatabase(client, databaseName);
  });
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}

export async function startDevServer(): Promise<LocalServer> {
  const databaseUrl = await prepareDatabase();
  const logger = createLogger('warn', pretty({ ignore: 'pid,hostname', sync: true }));

  const host = process.env.HOST || ALL_INTERFACES;
  const port = process.env.PORT || DEFAULT_PORT;
  const publicUrl = `http://${host === ALL_INTERFACES ? findLanAddress() : host}:${port}`;
  return startLocalServer({
    databaseUrl,
    environment: { PUBLIC_URL: publicUrl, ...process.env, HOST: host, PORT: port },
    overrides: { logger },
    registerPlugins: allowPreviewOrigin,
    printsLinks: true,
    seedData: seedDemoData,
  }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new StartupError(`Port ${port} is in use. Set PORT to a free one.`)
      : error;
  });
}
