import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { exitWithError, StartupError } from '../apps/server/src/startup-error';
import { seedDemoActivity } from './demo/seed-demo-activity';
import { sendRequest } from './server/send-request';
import { startTestServer } from './server/test-server';

const FIXTURE_DIRECTORY = path.join(__dirname, '../apps/server/test/compatibility/fixtures');

/** Dumps a database of the current version, for the tests of every later version to open. */
async function writeDatabaseFixture(fixtureName: string | undefined): Promise<void> {
  if (!fixtureName) throw new StartupError('Usage: npm run fixture:server -- NAME');
  const server = await startTestServer();
  try {
    await seedDemoActivity(server);
    await sendRequest(server, 'GET', '/menus/by-code/SOLE?language=en');
    const dumpArguments = ['--inserts', '--no-owner', '--no-privileges', server.databaseUrl];
    // Lines that start with a backslash are commands for psql, which the tests do not use.
    const dump = execFileSync('pg_dump', dumpArguments, { encoding: 'utf8' }).replace(/^\\.*$/gm, '');
    writeFileSync(path.join(FIXTURE_DIRECTORY, `${fixtureName}.sql.gz`), gzipSync(dump), { flag: 'wx' });
  } finally {
    await server.close();
  }
}

writeDatabaseFixture(process.argv[2]).catch(exitWithError);
