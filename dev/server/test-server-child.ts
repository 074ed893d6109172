import { exitWithError } from '../../apps/server/src/startup-error';
import { seedDemoData } from '../demo/seed-demo-data';
import { allowPreviewOrigin } from './allow-preview-origin';
import { startTestServer, type TestServer } from './test-server';
import { testServerCommands, type CommandRequest, type CommandResponse } from './test-server-commands';

async function executeCommand(
  server: TestServer,
  { id, name, args }: CommandRequest,
): Promise<CommandResponse> {
  try {
    return { id, result: await Reflect.apply(testServerCommands[name], undefined, [server, ...args]) };
  } catch (error) {
    return { id, errorMessage: String(error) };
  }
}

/** The entry point of the process that `spawnTestServer` starts. It ends when its parent disconnects. */
async function serveParentProcess(): Promise<void> {
  const disconnection = new Promise((resolve) => process.once('disconnect', resolve));
  const server = await startTestServer({
    environment: JSON.parse(process.argv[2] ?? '{}'),
    registerPlugins: allowPreviewOrigin,
  });
  try {
    await seedDemoData(server);
    process.on('message', async (request: CommandRequest) =>
      process.send?.(await executeCommand(server, request)),
    );
    process.send?.({ url: server.url, databaseUrl: server.databaseUrl });
    await disconnection;
  } finally {
    await server.close();
  }
}

serveParentProcess().catch(exitWithError);
