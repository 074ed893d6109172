import closeWithGrace from 'close-with-grace';
import { buildServer } from './app';
import { closeContext, createContext } from './context';
import { migrateDatabase } from './database/migrate';
import { buildMetricsServer } from './operation/metrics';
import { parseSettings } from './settings';
import { exitWithError } from './startup-error';
import { startWorkers } from './workers';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startProcess(): Promise<void> {
  const settings = parseSettings(process.env);
  await migrateDatabase(settings.DATABASE_URL);
  const context = await createContext(settings);
  const workers = settings.PROCESS_ROLE === 'api' ? undefined : await startWorkers(context);
  const apiServer = settings.PROCESS_ROLE === 'worker' ? undefined : await buildServer(context);
  const metricsServer = settings.METRICS_PORT === undefined ? undefined : buildMetricsServer(context.metrics);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: context.logger }, async ({ err, signal }) => {
    if (err) context.logger.fatal({ err }, 'shutting down after an uncaught error');
    else context.logger.info({ signal }, 'shutting down');
    await Promise.all([apiServer?.close(), workers?.stop(), metricsServer?.close()]);
    await closeContext(context);
  });

  await metricsServer?.listen({ host: settings.METRICS_HOST, port: settings.METRICS_PORT });
  await apiServer?.listen({ host: settings.HOST, port: settings.PORT });
  context.logger.info({ role: settings.PROCESS_ROLE }, 'process ready');
}

startProcess().catch(exitWithError);
