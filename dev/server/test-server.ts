import { createLogger } from '../../apps/server/src/logger';
import { AdjustableClock } from './adjustable-clock';
import { startLocalServer, type LocalServer, type LocalServerOptions } from './local-server';
import { createTemporaryDatabase } from './temporary-database';

export type TestServerOptions = Omit<LocalServerOptions, 'databaseUrl'>;

export interface TestServer extends LocalServer {
  databaseUrl: string;
  clock: AdjustableClock;
  /** Every line that the server has logged, as JSON text. */
  logLines: string[];
}

/** Starts a further server on an existing database. Closing it leaves the database in place. */
export async function startTestReplica(
  databaseUrl: string,
  options: TestServerOptions = {},
): Promise<TestServer> {
  const clock = new AdjustableClock();
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const overrides = { clock, logger, ...options.overrides };
  const server = await startLocalServer({ ...options, databaseUrl, overrides });
  return { ...server, databaseUrl, clock, logLines };
}

/** Starts a server on an ephemeral port with an empty database of its own. Closing it drops the database. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = await createTemporaryDatabase();
  const server = await startTestReplica(database.url, options).catch(async (error: unknown) => {
    await database.drop();
    throw error;
  });
  return { ...server, close: () => server.close().finally(() => database.drop()) };
}
