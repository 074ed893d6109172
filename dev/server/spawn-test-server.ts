import { fork } from 'node:child_process';
import { on, once } from 'node:events';
import path from 'node:path';
import type { Environment } from '../../apps/server/src/settings';
import type { CommandResponse, TestServerCommands } from './test-server-commands';

type CommandName = keyof TestServerCommands;
type CommandArguments<Name extends CommandName> =
  Parameters<TestServerCommands[Name]> extends [unknown, ...infer Rest] ? Rest : [];
type CommandResult<Name extends CommandName> = Awaited<ReturnType<TestServerCommands[Name]>>;

export interface TestServerProcess {
  url: string;
  databaseUrl: string;
  runCommand<Name extends CommandName>(
    name: Name,
    ...args: CommandArguments<Name>
  ): Promise<CommandResult<Name>>;
  close(): Promise<void>;
}

/** Starts a test server with the demo data in a child process, for tests under the React Native presets. */
export async function spawnTestServer(environment: Environment = {}): Promise<TestServerProcess> {
  const child = fork(path.join(__dirname, 'test-server-child.ts'), [JSON.stringify(environment)], {
    cwd: __dirname,
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  const addresses = await new Promise<{ url: string; databaseUrl: string }>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`The test server exited with code ${exitCode}`)));
  });
  let commandCount = 0;

  async function runCommand<Name extends CommandName>(
    name: Name,
    ...args: CommandArguments<Name>
  ): Promise<CommandResult<Name>> {
    const id = commandCount++;
    child.send({ id, name, args });
    for await (const [message] of on(child, 'message', { close: ['exit'] })) {
      const response: CommandResponse = message;
      if (response.id !== id) continue;
      if (response.errorMessage) throw new Error(`Command ${name} failed: ${response.errorMessage}`);
      return response.result as CommandResult<Name>;
    }
    throw new Error(`The test server exited during command ${name}`);
  }

  async function closeProcess(): Promise<void> {
    if (child.connected) child.disconnect();
    await exit;
  }

  return { ...addresses, runCommand, close: closeProcess };
}
