import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const projectDirectories = ['packages', 'apps', 'dev']
  .flatMap((parent) => readdirSync(parent).map((name) => path.join(parent, name)))
  .concat('.')
  .filter((directory) => existsSync(path.join(directory, 'tsconfig.json')));

for (const directory of projectDirectories) {
  console.log(`tsc --project ${directory}`);
  const nodeArguments = [require.resolve('typescript/bin/tsc'), '--project', directory];
  if (spawnSync(process.execPath, nodeArguments, { stdio: 'inherit' }).status !== 0) process.exitCode = 1;
}
