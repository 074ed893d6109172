import closeWithGrace from 'close-with-grace';
import { buildServer } from './app';
import { closeContext, createContext } from './context';
import { migrateDatabase } from './database/migrate';
import { startWorkers } from './workers';
import { parseSettings } from './settings';
import { exitWithError } from './startup-error';

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  await migrateDatabase(settings.DATABASE_URL);
  const context = await createContext(settings);
  const workers = await startWorkers(context);
  const app = await buildServer(context);
  await app.listen({ host: settings.HOST, port: settings.PORT });
  closeWithGrace(async () => {
    await Promise.all([app.close(), workers.stop()]);
    await closeContext(context);
  });
}

startServer().catch(exitWithError);
