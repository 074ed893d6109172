import { expect, test } from 'vitest';
import { sendRequest } from '../../../../dev/server/send-request';
import { registerSuiteServer } from '../suite-server';

const server = registerSuiteServer();

test.each(['/health', '/health/live'])('%s answers 200 without a token', async (path) => {
  expect(await sendRequest(server, 'GET', path)).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test('an unknown path answers 404 with an error code', async () => {
  expect(await sendRequest(server, 'GET', '/unknown')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});
