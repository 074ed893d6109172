import closeWithGrace from 'close-with-grace';
import { exitWithError } from '../apps/server/src/startup-error';
import { printDemoGuide } from './demo/print-demo-guide';
import { startDevServer } from './server/dev-server';

async function runDevServer(): Promise<void> {
  const server = await startDevServer();
  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await server.close();
  });
  await printDemoGuide(server.context.settings.PUBLIC_URL);
}

runDevServer().catch(exitWithError);
