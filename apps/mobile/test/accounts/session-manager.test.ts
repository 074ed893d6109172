import { createApiClient, createRequestSender } from '../../src/api/api-client';
import { SessionManager } from '../../src/features/session/session-manager';
import { GUEST_STATE, sessionStateSchema } from '../../src/features/session/session-state';
import { createTokenStore } from '../../src/features/session/token-store';
import { loadStorage } from '../../src/storage/app-storage';
import { loadPersistedStore } from '../../src/storage/persisted-store';
import { createJsonResponse, createTestDevice, server } from '../harness';
import { callServer, createSignedInDevice, listRequests } from './account-steps';

async function loadSessionManager({ services }) {
  const { keyValueStore } = (await loadStorage(services)).storage;
  const stateStore = await loadPersistedStore(keyValueStore, {
    key: 'session',
    schema: sessionStateSchema,
    initialValue: GUEST_STATE,
  });
  return new SessionManager(
    stateStore,
    createTokenStore(services.secureStore),
    createApiClient(createRequestSender(services)),
  );
}

/** A signed-in device whose access token has expired. */
async function createExpiredTokenFixture() {
  const session = await server.runCommand('createAccount');
  const device = await createSignedInDevice(session);
  const manager = await loadSessionManager(device);
  const client = manager.createClient(session.user.id);
  await server.runCommand('advanceTime', 16 * 60_000);
  return { session, device, manager, requestCards: () => client.sendRequest({ path: '/me/cards' }) };
}

function countRefreshes(device) {
  return listRequests(device, 'POST', '/auth/refresh').length;
}

test('20 requests that receive a 401 at once share one refresh', async () => {
  const { device, requestCards } = await createExpiredTokenFixture();
  await Promise.all(Array.from({ length: 20 }, requestCards));
  expect(countRefreshes(device)).toBe(1);
});

test('a 401 that arrives after the refresh causes no second one', async () => {
  const { device, requestCards } = await createExpiredTokenFixture();
  device.network.interceptRequests(async (_request, forwardRequest) => {
    device.network.interceptRequests(undefined);
    await requestCards();
    return forwardRequest();
  });
  await requestCards();
  expect(countRefreshes(device)).toBe(1);
});

test('a second 401 is returned without another refresh', async () => {
  const { device, requestCards } = await createExpiredTokenFixture();
  device.network.interceptRequests(({ path }, forwardRequest) =>
    path === '/me/cards' ? createJsonResponse({}, { status: 401 }) : forwardRequest(),
  );
  await expect(requestCards()).rejects.toMatchObject({ status: 401 });
  expect(countRefreshes(device)).toBe(1);
});

test('the session survives a lost reply to the refresh', async () => {
  const { device, requestCards } = await createExpiredTokenFixture();
  device.network.interceptRequests(async ({ path }, forwardRequest) => {
    const response = await forwardRequest();
    if (path === '/auth/refresh') throw new Error('Reply dropped');
    return response;
  });
  await expect(requestCards()).rejects.toMatchObject({ kind: 'network' });
  device.network.interceptRequests(undefined);
  expect((await requestCards()).status).toBe(200);
});

test('refreshed tokens survive a restart', async () => {
  const { session, device, requestCards } = await createExpiredTokenFixture();
  await requestCards();
  await (await loadSessionManager(device)).reloadUser(session.user.id);
  expect(countRefreshes(device)).toBe(1);
});

test('a refused refresh expires the session', async () => {
  const { session, manager, requestCards } = await createExpiredTokenFixture();
  await callServer({}, 'POST', '/auth/revoke', session);
  await expect(requestCards()).rejects.toMatchObject({ status: 401 });
  expect(manager.getState().status).toBe('expired');
});

test("one account's client sends nothing after another account signs in", async () => {
  const { device, manager, requestCards } = await createExpiredTokenFixture();
  await manager.startSession(await server.runCommand('createAccount'));
  await expect(requestCards()).rejects.toMatchObject({ status: 401 });
  expect(device.network.requests).toEqual([]);
});

test('tokens that outlive a reinstall are revoked, not used', async () => {
  const session = await server.runCommand('createAccount');
  const device = await createTestDevice({ isFreshInstall: true });
  await createTokenStore(device.services.secureStore).writeTokens(session);
  const manager = await loadSessionManager(device);
  await manager.revokeUnusedTokens();
  expect(manager.getState().status).toBe('guest');
  expect((await callServer(session, 'GET', '/me')).status).toBe(401);
});
