import path from 'node:path';
import getPort from 'get-port';
import { buildServer, type ServerOptions } from '../../apps/server/src/app';
import {
  closeContext,
  createContext,
  type ContextOverrides,
  type ServerContext,
} from '../../apps/server/src/context';
import type { AppInstance } from '../../apps/server/src/http/app-instance';
import { parseSettings, type Environment } from '../../apps/server/src/settings';
import type { WorkerScript } from '../../apps/server/src/worker-process';
import { startWorkers } from '../../apps/server/src/workers';
import { startAccountStandIns, type AccountStandIns } from '../accounts/stand-ins';

/** Runs a worker from its TypeScript source, so that no build is needed. */
function locateSourceWorker(name: string): WorkerScript {
  return {
    path: path.join(__dirname, `../../apps/server/src/${name}.ts`),
    nodeArguments: ['--require', require.resolve('tsx/cjs')],
  };
}

export interface LocalServerOptions extends ServerOptions {
  /** A migrated database. */
  databaseUrl: string;
  environment?: Environment;
  overrides?: ContextOverrides;
  printsLinks?: boolean;
  /** Runs before the server listens, so that /health answers only once the data is complete. */
  seedData?: (server: LocalServer) => Promise<void>;
}

export interface LocalServer {
  /** The loopback origin. */
  url: string;
  app: AppInstance;
  context: ServerContext;
  standIns: AccountStandIns;
  close(): Promise<void>;
}

/** Starts the real API and workers with stand-ins for external services, for development and for tests. */
export async function startLocalServer(options: LocalServerOptions): Promise<LocalServer> {
  const standIns = await startAccountStandIns({ printsLinks: options.printsLinks ?? false });
  const port = options.environment?.PORT || String(await getPort());
  const url = `http://127.0.0.1:${port}`;
  const settings = parseSettings({
    HOST: '127.0.0.1',
    PUBLIC_URL: url,
    ...standIns.environment,
    ...options.environment,
    PORT: port,
    DATABASE_URL: options.databaseUrl,
  });
  const context = await createContext(settings, {
    ocrWorkerScript: locateSourceWorker('ocr-worker'),
    importWorkerScript: locateSourceWorker('import-worker'),
    ...options.overrides,
  });
  const workers = await startWorkers(context);
  const app = await buildServer(context, options);

  async function closeServer(): Promise<void> {
    await Promise.all([app.close(), workers.stop()]);
    await closeContext(context);
    await standIns.close();
  }

  const server = { url, app, context, standIns, close: closeServer };
  await options.seedData?.(server);
  await app.listen({ host: settings.HOST, port: settings.PORT });
  return server;
}
