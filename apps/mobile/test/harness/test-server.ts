import { spawnTestServer, type TestServerProcess } from '../../../../dev/server/spawn-test-server';

/** The real server with the demo data and a database of its own, started once for each test file. */
export const server = {} as TestServerProcess;

beforeAll(async () => {
  Object.assign(server, await spawnTestServer());
});

afterAll(() => server.close?.());
