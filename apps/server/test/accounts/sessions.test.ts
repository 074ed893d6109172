import { randomUUID } from 'node:crypto';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createTestAccount } from '../../../../dev/accounts/create-test-account';
import { createFakeTokenIssuer, FAKE_ISSUER_SECRET } from '../../../../dev/accounts/fake-token-issuer';
import { sendRequest } from '../../../../dev/server/send-request';
import { startTestReplica, startTestServer } from '../../../../dev/server/test-server';
import { REFRESH_GRACE_PERIOD_MS, SESSION_IDLE_TIMEOUT_MS } from '../../src/accounts/sessions';
import { ACCESS_TOKEN_LIFETIME_MS } from '../../src/accounts/token-issuer';
import { findUserByEmail } from '../../src/accounts/users';
import { parseSettings } from '../../src/settings';
import { isTokenAccepted, NEW_PASSWORD, refreshSession, signIn } from './account-requests';
import { findRowsContaining } from './dump-database';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function signUp(fields = {}) {
  const body = {
    email: `${randomUUID()}@example.test`,
    password: NEW_PASSWORD,
    displayName: 'Diner',
    ...fields,
  };
  return sendRequest(server, 'POST', '/auth/signup', { body });
}

describe('sign-up', () => {
  it('issues a token that carries uid and role', async () => {
    const { body } = await signUp();
    expect(decodeJwt(body.token)).toMatchObject({ uid: body.user.id, role: 'diner' });
  });

  it('takes no role or confirmation from the request', async () => {
    const { body } = await signUp({ role: 'staff', canManageRestaurant: true, isEmailConfirmed: true });
    expect(body.user).toMatchObject({ role: 'diner', canManageRestaurant: false, isEmailConfirmed: false });
  });

  it('hashes the password with Argon2id', async () => {
    const { body } = await signUp();
    const { passwordHash } = await findUserByEmail(server.context.database, body.user.email);
    expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it('stores neither the password nor a part of the refresh token', async () => {
    const { body } = await signUp();
    expect(await findRowsContaining(server, [NEW_PASSWORD, ...body.refreshToken.split('.')])).toEqual([]);
  });

  it.each([
    'password',
    'Password1',
    '12345678',
    'qwertyuiop',
    'iloveyou',
    'xyzxyzxyzxyz',
    'own@example.test',
  ])('refuses the guessable password %s', async (password) => {
    expect((await signUp({ email: 'own@example.test', password })).body.code).toBe('password_too_common');
  });

  it.each([
    { password: 'k7#pq2x' },
    { password: 'k7#pq'.repeat(60) },
    { email: 'no-at-sign' },
    { displayName: ' ' },
    { displayName: 'a\nb' },
  ])('refuses invalid fields %#', async (fields) => {
    expect((await signUp(fields)).body.code).toBe('invalid_request');
  });

  it('creates one account for parallel requests with one address in different cases', async () => {
    const responses = await Promise.all(
      ['same@example.test', ' SAME@example.test'].map((email) => signUp({ email })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('sign-in', () => {
  it('accepts a long passphrase in any script', async () => {
    const password = ` ${'そばアレルギー 🥜 '.repeat(10)}`;
    const { body } = await signUp({ password });
    expect((await signIn(server, body.user.email.toUpperCase(), password)).status).toBe(200);
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { user } = await createTestAccount(server);
    const known = await signIn(server, user.email, 'wrong password');
    const unknown = await signIn(server, 'unknown@example.test', 'wrong password');
    expect(known.status).toBe(401);
    expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
  });
});

describe('an access token', () => {
  it('expires', async () => {
    const { token } = await createTestAccount(server);
    server.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS + 1000);
    expect(await isTokenAccepted(server, token)).toBe(false);
  });

  it('expires after having been accepted', async () => {
    const { token } = await createTestAccount(server);
    await isTokenAccepted(server, token);
    server.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS + 1000);
    expect(await isTokenAccepted(server, token)).toBe(false);
  });

  it('is refused without a signature', async () => {
    const { token } = await createTestAccount(server);
    expect(await isTokenAccepted(server, new UnsecuredJWT(decodeJwt(token)).encode())).toBe(false);
  });

  it("gives the database's role, not the role that it carries", async () => {
    const claims = decodeJwt((await createTestAccount(server)).token);
    const token = await server.context.tokenIssuer.issueToken({ ...claims, role: 'staff' });
    expect(
      (await sendRequest(server, 'POST', '/stamps/lookup', { token, body: { token: 'x' } })).status,
    ).toBe(403);
  });
});

describe("the fake issuer's token", () => {
  async function issueFakeToken() {
    const { token } = await createTestAccount(server);
    return (await createFakeTokenIssuer()).issueToken(decodeJwt(token));
  }

  beforeAll(() => server.clock.resetTime());

  it('is accepted by a server that was given the fake issuer', async () => {
    const replica = await startTestReplica(server.databaseUrl, {
      overrides: { tokenIssuer: await createFakeTokenIssuer() },
    });
    onTestFinished(() => replica.close());
    expect(await isTokenAccepted(replica, await issueFakeToken())).toBe(true);
  });

  it('is refused by the production issuer', async () => {
    expect(await isTokenAccepted(server, await issueFakeToken())).toBe(false);
  });

  it('has a secret that the settings refuse', () => {
    expect(() => parseSettings({ SESSION_SECRET: FAKE_ISSUER_SECRET })).toThrow('SESSION_SECRET: must have');
  });
});

describe('refresh', () => {
  it('gives a working access token after the first has expired', async () => {
    const { refreshToken } = await createTestAccount(server);
    server.clock.advanceTime(2 * ACCESS_TOKEN_LIFETIME_MS);
    const { body } = await refreshSession(server, refreshToken);
    expect(await isTokenAccepted(server, body.token)).toBe(true);
  });

  it('gives parallel requests one new refresh token', async () => {
    const { refreshToken } = await createTestAccount(server);
    const responses = await Promise.all(
      Array.from({ length: 10 }, () => refreshSession(server, refreshToken)),
    );
    const newTokens = [...new Set(responses.map(({ body }) => body.refreshToken))];
    expect(newTokens).toEqual([expect.any(String)]);
    expect(newTokens).not.toContain(refreshToken);
  });

  it('ends the session when a rotated token is reused after the grace period', async () => {
    const { refreshToken } = await createTestAccount(server);
    const { body: rotated } = await refreshSession(server, refreshToken);
    server.clock.advanceTime(REFRESH_GRACE_PERIOD_MS);
    expect((await refreshSession(server, refreshToken)).status).toBe(401);
    expect(await isTokenAccepted(server, rotated.token)).toBe(false);
  });

  it('is refused after the idle timeout', async () => {
    const { refreshToken } = await createTestAccount(server);
    server.clock.advanceTime(SESSION_IDLE_TIMEOUT_MS);
    expect((await refreshSession(server, refreshToken)).status).toBe(401);
  });
});

describe('sign-out', () => {
  it('invalidates both tokens at once', async () => {
    const { token, refreshToken } = await createTestAccount(server);
    await sendRequest(server, 'POST', '/auth/signout', { token });
    expect(await isTokenAccepted(server, token)).toBe(false);
    expect((await refreshSession(server, refreshToken)).status).toBe(401);
  });

  it("keeps the user's other sessions", async () => {
    const { token, user } = await createTestAccount(server);
    const { body: otherSession } = await signIn(server, user.email);
    await sendRequest(server, 'POST', '/auth/signout', { token });
    expect(await isTokenAccepted(server, otherSession.token)).toBe(true);
  });

  it('works with the refresh token alone', async () => {
    const { token, refreshToken } = await createTestAccount(server);
    await sendRequest(server, 'POST', '/auth/revoke', { body: { refreshToken } });
    expect(await isTokenAccepted(server, token)).toBe(false);
  });
});
