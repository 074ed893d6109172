import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from './run-expo';

/** Gives `runTask` a temporary directory inside the app, from which the app's dependencies resolve. */
export async function runInBuildDirectory<Result>(
  runTask: (directory: string) => Promise<Result>,
): Promise<Result> {
  const parentDirectory = path.join(REPOSITORY_DIRECTORY, 'apps/mobile/dist');
  mkdirSync(parentDirectory, { recursive: true });
  const directory = mkdtempSync(path.join(parentDirectory, 'build-'));
  try {
    return await runTask(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
