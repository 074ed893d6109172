import concurrently from 'concurrently';
import getPort from 'get-port';
import { exitWithError } from '../apps/server/src/startup-error';
import { printDemoGuide } from './demo/print-demo-guide';
import { startDevServer } from './server/dev-server';

const PREFERRED_METRO_PORT = 8081;
const PREFERRED_PREVIEW_PORT = 8082;

async function runDevEnvironment(): Promise<void> {
  const server = await startDevServer();
  const publicUrl = server.context.settings.PUBLIC_URL;
  const { hostname } = new URL(publicUrl);
  const metroPort = await getPort({ port: PREFERRED_METRO_PORT });
  const previewPort = await getPort({ port: PREFERRED_PREVIEW_PORT });
  await printDemoGuide(publicUrl, {
    'Metro (phone)': `http://${hostname}:${metroPort}`,
    'Browser preview': `http://localhost:${previewPort}`,
  });

  const env = {
    EXPO_PUBLIC_API_URL: publicUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  const bundlers = concurrently(
    [
      { name: 'metro', command: `npm start --silent --workspace apps/mobile -- --port ${metroPort}`, env },
      {
        name: 'preview',
        command: `npm start --silent --workspace dev/preview -- --port ${previewPort}`,
        env,
      },
    ],
    { killOthersOn: ['failure'] },
  );
  // concurrently forwards Ctrl+C to the bundlers and prints the cause of a failure.
  await bundlers.result.catch(() => {
    process.exitCode = 1;
  });
  await server.close();
}

runDevEnvironment().catch(exitWithError);
