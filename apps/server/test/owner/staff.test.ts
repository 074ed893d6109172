import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it } from 'vitest';
import { createTestAccount } from '../../../../dev/accounts/create-test-account';
import { DEMO_PASSWORD } from '../../../../dev/demo/seed-demo-accounts';
import { sendRequest } from '../../../../dev/server/send-request';
import { registerSuiteServer } from '../suite-server';
import { createOwnerClient, INVITATION_FORM } from './owner-requests';

const server = registerSuiteServer();
afterEach(() => server.clock.resetTime());

const submitInvitation = (linkPath, fields = {}) =>
  sendRequest(server, 'POST', linkPath, { body: { ...INVITATION_FORM, ...fields } });

async function createInvitation({ email = `${randomUUID()}@example.test`, settings = {}, ...fields } = {}) {
  const owner = await createOwnerClient(server, settings);
  return { owner, email, linkPath: await owner.inviteStaff(email, fields) };
}

describe('an invitation', () => {
  it.each([false, true])(
    'creates a staff account with canManageRestaurant %s',
    async (canManageRestaurant) => {
      const { owner, email, linkPath } = await createInvitation({ canManageRestaurant });
      await submitInvitation(linkPath);
      const { body } = await sendRequest(server, 'POST', '/auth/signin', {
        body: { email, password: INVITATION_FORM.password },
      });
      expect(body.user).toMatchObject({
        role: 'staff',
        restaurantId: owner.restaurant.id,
        canManageRestaurant,
      });
    },
  );

  it.each([
    [DEMO_PASSWORD, 'staff'],
    ['not-the-password', 'diner'],
  ])('submitted with password %s leaves an existing account with role %s', async (password, role) => {
    const account = await createTestAccount(server);
    const { linkPath } = await createInvitation({ email: account.user.email });
    await submitInvitation(linkPath, { password });
    expect((await sendRequest(server, 'GET', '/me', account)).body.role).toBe(role);
  });

  it('does not take an owner away from their restaurant', async () => {
    const otherOwner = await createOwnerClient(server);
    const { linkPath } = await createInvitation({ email: otherOwner.user.email });
    await submitInvitation(linkPath, { password: DEMO_PASSWORD });
    expect((await otherOwner.getJson('/me')).restaurantId).toBe(otherOwner.restaurant.id);
  });

  it('stays usable after a refused password', async () => {
    const { linkPath } = await createInvitation();
    expect((await submitInvitation(linkPath, { password: 'password' })).status).toBe(400);
    expect((await submitInvitation(linkPath)).status).toBe(200);
  });

  it('works once', async () => {
    const { linkPath } = await createInvitation();
    await submitInvitation(linkPath);
    expect((await submitInvitation(linkPath)).status).toBe(410);
  });

  it('expires after 7 days', async () => {
    const { linkPath } = await createInvitation();
    server.clock.advanceTime(7 * 24 * 3_600_000 + 1);
    expect((await submitInvitation(linkPath)).status).toBe(410);
  });

  it('stops working when cancelled', async () => {
    const { owner, linkPath } = await createInvitation();
    const { invitations } = await owner.getJson('/owner/staff');
    await owner.sendRequest('DELETE', `/owner/invitations/${invitations[0].id}`);
    expect((await submitInvitation(linkPath)).status).toBe(410);
  });

  it("opens a page in the restaurant's language, with its name escaped", async () => {
    const { linkPath } = await createInvitation({ settings: { name: '<b>Sole', menuLanguage: 'it' } });
    expect((await sendRequest(server, 'GET', linkPath)).body).toContain('Unisciti al team di &lt;b&gt;Sole');
  });
});

describe('removal', () => {
  it("takes effect on the member's next request", async () => {
    const owner = await createOwnerClient(server);
    const { token, user } = await createTestAccount(server, { restaurantId: owner.restaurant.id });
    await owner.sendRequest('DELETE', `/owner/staff/${user.id}`);
    expect(
      (await sendRequest(server, 'POST', '/stamps/lookup', { token, body: { token: 'ABCDEFGH' } })).status,
    ).toBe(403);
  });

  it('keeps one of two owners who remove each other at once', async () => {
    const owner = await createOwnerClient(server);
    const partner = await createTestAccount(server, {
      restaurantId: owner.restaurant.id,
      canManageRestaurant: true,
    });
    const responses = await Promise.all([
      owner.sendRequest('DELETE', `/owner/staff/${partner.user.id}`),
      sendRequest(server, 'DELETE', `/owner/staff/${owner.user.id}`, partner),
    ]);
    expect(responses.filter(({ status }) => status === 204)).toHaveLength(1);
  });
});
