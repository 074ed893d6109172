import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

export const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI without network access in `projectDirectory`, which is relative to the repository. */
export async function runExpo(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)('npx', ['expo', ...args], {
    cwd: path.resolve(REPOSITORY_DIRECTORY, projectDirectory),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, NODE_ENV: 'production', ...environment },
    maxBuffer: Infinity,
  });
  return stdout;
}
