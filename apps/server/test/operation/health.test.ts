import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendRequest } from '../../../../dev/server/send-request';
import { startTestServer } from '../../../../dev/server/test-server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test.each(['/health', '/health/live'])('%s answers 200 without a token', async (path) => {
  expect(await sendRequest(server, 'GET', path)).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test('an unknown path answers 404 with an error code', async () => {
  expect(await sendRequest(server, 'GET', '/unknown')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});
