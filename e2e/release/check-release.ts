// Checks what can be checked of a store build without either platform's SDK.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { exitWithError } from '../../apps/server/src/startup-error';
import { OFFLINE_ENVIRONMENT, REPOSITORY_DIRECTORY } from '../harness/run-expo';
import { runInBuildDirectory } from '../harness/run-in-build-directory';
import { checkBundles } from './check-bundles';
import { checkNativeProjects } from './check-native-projects';

const SERVER_URL = 'https://menu.example.test';

function runExpoDoctor(): void {
  execFileSync('npx', ['expo-doctor'], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'apps/mobile'),
    env: {
      ...process.env,
      ...OFFLINE_ENVIRONMENT,
      EXPO_DOCTOR_WARN_ON_NETWORK_ERRORS: '1',
      EXPO_DOCTOR_ENABLE_DIRECTORY_CHECK: '0',
      // expo-doctor parses npm's error output, which `npm run --silent` would suppress.
      npm_config_loglevel: 'error',
    },
    stdio: 'inherit',
  });
}

runInBuildDirectory(async (directory) => {
  runExpoDoctor();
  await checkNativeProjects(path.join(directory, 'native'), SERVER_URL);
  console.log('The native projects have the expected permissions and app links.');
  await checkBundles(path.join(directory, 'bundles'), SERVER_URL);
  console.log('The iOS and Android bundles contain no development code.');
}).catch(exitWithError);
