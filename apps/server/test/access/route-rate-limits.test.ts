import { expect, test } from 'vitest';
import { createTestAccount } from '../../../../dev/accounts/create-test-account';
import { sendRequest } from '../../../../dev/server/send-request';
import { REQUEST_LIMIT_PER_USER } from '../../src/accounts/rate-limits';
import { exhaustRateLimits } from '../exhaust-rate-limits';
import { registerSuiteServer } from '../suite-server';

const routes = [];
const server = registerSuiteServer({
  registerPlugins(app) {
    app.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD') routes.push({ method, url });
    });
  },
});

function requestRoute({ method, url }, token) {
  return sendRequest(server, method, url.replace(/:\w+/g, 'UNKNOWN'), { token });
}

async function createRateLimitedAccount() {
  const { token } = await createTestAccount(server);
  await sendRequest(server, 'GET', '/me', { token });
  await exhaustRateLimits(server, REQUEST_LIMIT_PER_USER);
  return { token };
}

test('only the probes and static documents have no rate limit', async () => {
  const unlimitedUrls = [];
  for (const route of routes) {
    const { token } = await createRateLimitedAccount();
    await requestRoute(route, token);
    await exhaustRateLimits(server, { maxAttempts: 1_000_000 });
    if ((await requestRoute(route, token)).status !== 429) unlimitedUrls.push(route.url);
  }
  expect(unlimitedUrls.sort()).toEqual([
    '/.well-known/apple-app-site-association',
    '/.well-known/assetlinks.json',
    '/health',
    '/health/live',
    '/openapi.json',
  ]);
});

test('a user past the limit does not affect another user on the same network', async () => {
  await createRateLimitedAccount();
  const { token } = await createTestAccount(server);
  expect((await sendRequest(server, 'GET', '/me', { token })).status).toBe(200);
});
