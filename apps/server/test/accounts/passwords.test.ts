import getPort from 'get-port';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createTestAccount } from '../../../../dev/accounts/create-test-account';
import { startMailCatcher } from '../../../../dev/accounts/mail-catcher';
import { DEMO_PASSWORD } from '../../../../dev/demo/seed-demo-accounts';
import { sendRequest } from '../../../../dev/server/send-request';
import { startTestServer } from '../../../../dev/server/test-server';
import { PASSWORD_RESET_LINK } from '../../src/accounts/password-reset-routes';
import { isTokenAccepted, NEW_PASSWORD, refreshSession, requestResetPath, signIn } from './account-requests';
import { findRowsContaining } from './dump-database';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function changePassword({ token }, fields = {}) {
  const body = { currentPassword: DEMO_PASSWORD, newPassword: NEW_PASSWORD, ...fields };
  return sendRequest(server, 'POST', '/me/password', { token, body });
}

function requestReset(targetServer, email) {
  return sendRequest(targetServer, 'POST', '/auth/reset', { body: { email } });
}

async function startReset(fields?) {
  const session = await createTestAccount(server, fields);
  return { ...session, path: await requestResetPath(server, session.user.email) };
}

function submitResetForm(path, password = NEW_PASSWORD) {
  return fetch(server.url + path, { method: 'POST', body: new URLSearchParams({ password }) });
}

describe('changing the password', () => {
  it('replaces the old one', async () => {
    const session = await createTestAccount(server);
    await changePassword(session);
    expect((await signIn(server, session.user.email, NEW_PASSWORD)).status).toBe(200);
    expect((await signIn(server, session.user.email, DEMO_PASSWORD)).status).toBe(401);
  });

  it('requires the current one', async () => {
    const response = await changePassword(await createTestAccount(server), { currentPassword: 'wrong' });
    expect(response.body.code).toBe('wrong_password');
  });

  it('refuses a common one', async () => {
    const response = await changePassword(await createTestAccount(server), { newPassword: 'password123' });
    expect(response.body.code).toBe('password_too_common');
  });

  it('ends every session but the current one', async () => {
    const session = await createTestAccount(server);
    const { body: otherSession } = await signIn(server, session.user.email);
    await changePassword(session);
    expect(await isTokenAccepted(server, session.token)).toBe(true);
    expect(await isTokenAccepted(server, otherSession.token)).toBe(false);
  });

  it('revokes an unused reset link', async () => {
    const reset = await startReset();
    await changePassword(reset);
    expect((await submitResetForm(reset.path)).status).toBe(410);
  });
});

describe('requesting a reset', () => {
  it('answers known and unknown addresses alike', async () => {
    const { user } = await createTestAccount(server);
    for (const email of [user.email, 'unknown@example.test']) {
      expect(await requestReset(server, email)).toMatchObject({ status: 204, body: '' });
    }
  });

  it('mails nothing to an unknown address', async () => {
    await requestReset(server, 'nobody@example.test');
    await startReset(); // Mail is sent in order, so any earlier one has arrived by now.
    expect(server.standIns.mailCatcher.mails.map(({ to }) => to)).not.toContain('nobody@example.test');
  });

  it("mails in the user's language", async () => {
    const { user } = await createTestAccount(server, { uiLanguage: 'fr' });
    await requestReset(server, user.email);
    const { subject } = await server.standIns.mailCatcher.takeMail(user.email);
    expect(subject).toContain('mot de passe');
  });

  it('mails in the language of the requesting app, if it states one', async () => {
    const { user } = await createTestAccount(server, { uiLanguage: 'en' });
    await sendRequest(server, 'POST', '/auth/reset', { body: { email: user.email, uiLanguage: 'fr' } });
    expect((await server.standIns.mailCatcher.takeMail(user.email)).subject).toContain('mot de passe');
  });

  it('delivers a working link once the SMTP server is back', async () => {
    const port = await getPort();
    const ownServer = await startTestServer({ environment: { SMTP_URL: `smtp://127.0.0.1:${port}` } });
    onTestFinished(() => ownServer.close());
    const { user } = await createTestAccount(ownServer);
    await requestReset(ownServer, user.email);
    await expect.poll(() => ownServer.logLines.join(), { timeout: 20_000 }).toContain('job failed');

    const mailCatcher = await startMailCatcher({ port });
    onTestFinished(() => mailCatcher.close());
    const { link } = await mailCatcher.takeMail(user.email);
    expect((await fetch(link)).status).toBe(200);
  });
});

describe('a reset link', () => {
  it("opens a form in the user's language", async () => {
    const { path } = await startReset({ uiLanguage: 'fr' });
    expect((await sendRequest(server, 'GET', path)).body).toMatch(/<html lang="fr".*<form/s);
  });

  it('sets the password after having been opened', async () => {
    const { path, user } = await startReset();
    await sendRequest(server, 'GET', path);
    await submitResetForm(path);
    expect((await signIn(server, user.email, NEW_PASSWORD)).status).toBe(200);
  });

  it('works once, also for parallel requests', async () => {
    const { path } = await startReset();
    const responses = await Promise.all([1, 2, 3].map(() => submitResetForm(path)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410, 410]);
  });

  it('expires', async () => {
    const { path } = await startReset();
    server.clock.advanceTime(PASSWORD_RESET_LINK.lifetimeMs);
    expect((await submitResetForm(path)).status).toBe(410);
  });

  it('ends all sessions', async () => {
    const { path, token, refreshToken } = await startReset();
    await submitResetForm(path);
    expect(await isTokenAccepted(server, token)).toBe(false);
    expect((await refreshSession(server, refreshToken)).status).toBe(401);
  });

  it.each([
    ['short', 'Use 8 to 256 characters.'],
    ['password123', 'too easy to guess'],
  ])('explains why it refuses the password %s', async (password, expectedText) => {
    const response = await submitResetForm((await startReset()).path, password);
    expect(await response.text()).toContain(expectedText);
  });

  it('stays usable after a refused password', async () => {
    const { path } = await startReset();
    await submitResetForm(path, 'password123');
    expect((await submitResetForm(path)).status).toBe(200);
  });

  it('has a token that is neither stored nor logged', async () => {
    const { path } = await startReset();
    await sendRequest(server, 'GET', path);
    const token = new URL(path, server.url).searchParams.get('token');
    expect(await findRowsContaining(server, [token])).toEqual([]);
    expect(server.logLines.join()).not.toContain(token);
  });

  it.each(['', '?token=unknown', '?token=a&token=b'])(
    'shows an explanation for the query "%s"',
    async (query) => {
      expect((await sendRequest(server, 'GET', `/reset-password${query}`)).body).toContain('no longer works');
    },
  );
});
