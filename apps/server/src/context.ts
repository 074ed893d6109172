import { loadModels, type Models } from '@menu/models';
import type { Logger } from 'pino';
import type { Registry } from 'prom-client';
import { createAccountDependencies, type AccountDependencies } from './accounts/dependencies';
import { systemClock, type Clock } from './clock';
import { createDatabase, type Database } from './database/database';
import { createLogger } from './logger';
import { createMetricsRegistry } from './operation/metrics';
import type { Settings } from './settings';
import { locateBundledWorker, type WorkerScript } from './worker-process';

export interface CoreDependencies {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  database: Database;
  metrics: Registry;
  models: Models;
  ocrWorkerScript: WorkerScript;
  importWorkerScript: WorkerScript;
}

export type ServerContext = CoreDependencies & AccountDependencies;
export type ContextOverrides = Partial<Omit<ServerContext, 'settings' | 'database'>>;

/** Builds the production dependencies from `settings`, except for those in `overrides`. */
export async function createContext(
  settings: Settings,
  overrides: ContextOverrides = {},
): Promise<ServerContext> {
  const logger = overrides.logger ?? createLogger(settings.LOG_LEVEL);
  const database = createDatabase(settings, logger);
  const core: CoreDependencies = {
    settings,
    logger,
    clock: overrides.clock ?? systemClock,
    database,
    metrics: createMetricsRegistry(database),
    models: overrides.models ?? (await loadModels()),
    ocrWorkerScript: locateBundledWorker('ocr-worker'),
    importWorkerScript: locateBundledWorker('import-worker'),
  };
  return { ...core, ...(await createAccountDependencies(core)), ...overrides };
}

export async function closeContext(context: ServerContext): Promise<void> {
  await context.jobQueue.close();
  await context.database.$client.end();
}
