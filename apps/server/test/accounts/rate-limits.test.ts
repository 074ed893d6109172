import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createTestAccount } from '../../../../dev/accounts/create-test-account';
import { DEMO_PASSWORD } from '../../../../dev/demo/seed-demo-accounts';
import { sendRequest } from '../../../../dev/server/send-request';
import { startTestReplica, startTestServer } from '../../../../dev/server/test-server';
import {
  ACCOUNT_LIMIT_WINDOW_MS,
  RESET_LIMIT_PER_EMAIL,
  RESET_LIMIT_PER_NETWORK,
} from '../../src/accounts/rate-limits';
import { NEW_PASSWORD, requestResetPath, signIn } from './account-requests';

// Documentation addresses (RFC 5737 and 3849). They appear only in the X-Forwarded-For header.
const CLIENT_ADDRESS = '192.0.2.1';
const OTHER_CLIENT_ADDRESS = '198.51.100.1';
const environment = { TRUSTED_PROXIES: '127.0.0.1' };

let server;
let replica;
let email;

beforeAll(async () => {
  server = await startTestServer({ environment });
  // Either replica's worker may send a mail, so both use one mail catcher.
  replica = await startTestReplica(server.databaseUrl, {
    environment: { ...environment, ...server.standIns.environment },
  });
});
beforeEach(async () => {
  server.clock.resetTime();
  email = (await createTestAccount(server)).user.email;
});
afterAll(async () => {
  await replica.close();
  await server.close();
});

function signInFrom(address, password = DEMO_PASSWORD, targetServer = server) {
  return signIn(targetServer, email, password, { 'x-forwarded-for': address });
}

/** Spreads ten wrong passwords over both replicas. */
async function exhaustAttempts(address) {
  await Promise.all(
    Array.from({ length: 10 }, (_, index) => signInFrom(address, 'wrong', index % 2 ? server : replica)),
  );
}

async function countRefusedResets(emails, address) {
  const headers = { 'x-forwarded-for': address };
  const responses = await Promise.all(
    emails.map((email) => sendRequest(server, 'POST', '/auth/reset', { body: { email }, headers })),
  );
  return responses.filter(({ status }) => status === 429).length;
}

it('counts wrong passwords across replicas', async () => {
  await exhaustAttempts(CLIENT_ADDRESS);
  const { status, headers } = await signInFrom(CLIENT_ADDRESS);
  expect(status).toBe(429);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
});

it('does not count successful sign-ins', async () => {
  for (let index = 0; index < 10; index += 1) await signInFrom(CLIENT_ADDRESS);
  expect((await signInFrom(CLIENT_ADDRESS)).status).toBe(200);
});

it('limits an unknown address like a known one', async () => {
  email = 'unknown@example.test';
  await exhaustAttempts(CLIENT_ADDRESS);
  expect((await signInFrom(CLIENT_ADDRESS)).status).toBe(429);
});

it('treats an IPv6 /64 as one network', async () => {
  await exhaustAttempts('2001:db8::1');
  expect((await signInFrom('2001:db8::2')).status).toBe(429);
});

it("admits the account's owner during guessing from many other networks", async () => {
  for (let index = 1; index <= 6; index += 1) await exhaustAttempts(`192.0.2.${index}`);
  expect((await signInFrom(OTHER_CLIENT_ADDRESS)).status).toBe(200);
});

it('gives each network two attempts during guessing from many networks', async () => {
  for (let index = 1; index <= 5; index += 1) await exhaustAttempts(`192.0.2.${index}`);
  const statuses = [];
  for (let index = 0; index < 3; index += 1)
    statuses.push((await signInFrom(OTHER_CLIENT_ADDRESS, 'wrong')).status);
  expect(statuses).toEqual([401, 401, 429]);
});

it('lifts the limit after a password reset', async () => {
  await exhaustAttempts('127.0.0.1');
  await sendRequest(server, 'POST', await requestResetPath(server, email), {
    body: { password: NEW_PASSWORD },
  });
  expect((await signInFrom('127.0.0.1', NEW_PASSWORD)).status).toBe(200);
});

it('limits reset mails to one address', async () => {
  const emails = Array(RESET_LIMIT_PER_EMAIL.maxAttempts + 2).fill(email);
  expect(await countRefusedResets(emails, CLIENT_ADDRESS)).toBe(2);
});

it('limits reset requests from one network', async () => {
  const emails = Array.from(
    { length: RESET_LIMIT_PER_NETWORK.maxAttempts + 2 },
    (_, index) => `${index}@example.test`,
  );
  expect(await countRefusedResets(emails, OTHER_CLIENT_ADDRESS)).toBe(2);
});

it('ends the window on time despite further attempts', async () => {
  await exhaustAttempts(CLIENT_ADDRESS);
  server.clock.advanceTime(ACCOUNT_LIMIT_WINDOW_MS / 2);
  await signInFrom(CLIENT_ADDRESS, 'wrong');
  server.clock.advanceTime(ACCOUNT_LIMIT_WINDOW_MS / 2);
  expect((await signInFrom(CLIENT_ADDRESS)).status).toBe(200);
});
