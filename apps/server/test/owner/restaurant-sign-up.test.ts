import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { parseMenuUrl } from '@menu/contract';
import { describe, expect, it } from 'vitest';
import { createTestAccount } from '../../../../dev/accounts/create-test-account';
import { sendRequest } from '../../../../dev/server/send-request';
import { registerSuiteServer } from '../suite-server';
import { createOwnerClient, RESTAURANT_SETTINGS, takeLinkPath } from './owner-requests';

const server = registerSuiteServer();

const postRestaurant = (target, { token }, fields = {}) =>
  sendRequest(target, 'POST', '/restaurants', { token, body: { ...RESTAURANT_SETTINGS, ...fields } });

async function requestConfirmation() {
  const account = await createTestAccount(server);
  await sendRequest(server, 'POST', '/me/email-confirmation', account);
  return { account, linkPath: await takeLinkPath(server, account.user.email) };
}

describe('e-mail confirmation', () => {
  it('is not given by opening the link alone', async () => {
    const { account, linkPath } = await requestConfirmation();
    await sendRequest(server, 'GET', linkPath);
    expect((await postRestaurant(server, account)).body.code).toBe('email_not_confirmed');
  });

  it('allows sign-up once the page is submitted', async () => {
    const { account, linkPath } = await requestConfirmation();
    await sendRequest(server, 'POST', linkPath);
    expect((await postRestaurant(server, account)).status).toBe(201);
  });
});

describe('sign-up', () => {
  it('gives the restaurant a code that the scanner accepts', async () => {
    const { restaurant } = await createOwnerClient(server);
    expect(parseMenuUrl(restaurant.menuUrl, server.url)).toBe(restaurant.menuCode);
  });

  it('creates one restaurant for parallel requests of one user', async () => {
    const account = await createTestAccount(server, { isEmailConfirmed: true });
    const responses = await Promise.all([postRestaurant(server, account), postRestaurant(server, account)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it.each([
    { name: ' ' },
    { name: 'A\nBcc: x' },
    { stampsForReward: 21 },
    { currency: 'euro' },
    { menuLanguage: 'xx' },
  ])('rejects %j', async (fields) => {
    const account = await createTestAccount(server, { isEmailConfirmed: true });
    expect((await postRestaurant(server, account, fields)).status).toBe(400);
  });
});

describe('closed sign-up', () => {
  const closedServer = registerSuiteServer({ environment: { RESTAURANT_SIGN_UP: 'closed' } });

  it('refuses a new restaurant', async () => {
    const account = await createTestAccount(closedServer, { isEmailConfirmed: true });
    expect((await postRestaurant(closedServer, account)).body.code).toBe('restaurant_sign_up_closed');
  });
});

describe('the restaurants command', () => {
  const runCommand = (...parameters) =>
    promisify(execFile)('npm', ['run', '-s', 'restaurants', '--', ...parameters], {
      env: { ...process.env, DATABASE_URL: server.databaseUrl },
    });

  async function createSuspendedOwner() {
    const owner = await createOwnerClient(server);
    await owner.publishDraft();
    await runCommand('suspend', owner.restaurant.menuCode);
    return owner;
  }

  it('suspends the menu and the owner routes', async () => {
    const owner = await createSuspendedOwner();
    expect((await owner.getPublicMenu()).status).toBe(404);
    expect((await owner.getJson('/owner/menu')).code).toBe('restaurant_suspended');
  });

  it('resumes a suspended restaurant', async () => {
    const owner = await createSuspendedOwner();
    await runCommand('resume', owner.restaurant.menuCode);
    expect((await owner.getPublicMenu()).status).toBe(200);
  });

  it('fails for an unknown code', async () => {
    await expect(runCommand('suspend', 'NOSUCH')).rejects.toThrow('No restaurant has the menu code NOSUCH');
  });
});
