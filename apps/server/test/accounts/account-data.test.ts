import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestAccount } from '../../../../dev/accounts/create-test-account';
import { sendRequest } from '../../../../dev/server/send-request';
import { startTestServer } from '../../../../dev/server/test-server';
import { SESSION_IDLE_TIMEOUT_MS } from '../../src/accounts/sessions';
import { deleteExpiredRows } from '../../src/jobs/delete-expired-rows';
import { createAccessFixture, PROFILE_MARKER } from '../access/access-fixture';
import { listCards, stampCard } from '../loyalty/loyalty-requests';
import { buildProfile } from '../profile/profile-requests';
import { isTokenAccepted, requestResetPath, signIn } from './account-requests';
import { dumpDatabaseWithoutCounters, findRowsContaining } from './dump-database';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Both diners have stamps from `staff`, and `actor` has a unique name, a reset link and a failed sign-in. */
async function createActiveFixture(actor = 'diner') {
  const fixture = await createAccessFixture(server);
  const { token, user } = fixture[actor];
  const displayName = randomUUID();
  const { cardId } = await stampCard(fixture, [5, 2]);
  await stampCard({ ...fixture, diner: fixture.otherDiner }, [3]);
  await sendRequest(server, 'PATCH', '/me', { token, body: { displayName } });
  await requestResetPath(server, user.email);
  await signIn(server, user.email, 'wrong password');
  return { ...fixture, cardId, identifiers: [user.id, user.email, displayName] };
}

function deleteAccount({ token }) {
  return sendRequest(server, 'DELETE', '/me', { token });
}

async function dumpTables(pattern) {
  return (await dumpDatabaseWithoutCounters(server)).filter((line) => pattern.test(line)).sort();
}

describe('PATCH /me', () => {
  it('changes only the name and the language', async () => {
    const { token, user } = await createTestAccount(server);
    const changes = { displayName: 'Renamed', uiLanguage: 'ja' };
    await sendRequest(server, 'PATCH', '/me', {
      token,
      body: { ...changes, role: 'staff', email: 'x@example.test' },
    });
    expect((await sendRequest(server, 'GET', '/me', { token })).body).toEqual({ ...user, ...changes });
  });
});

describe('GET /me/export', () => {
  it('returns the account, profile, cards with their events, and sessions', async () => {
    const { diner } = await createActiveFixture();
    expect((await sendRequest(server, 'GET', '/me/export', { token: diner.token })).body).toMatchObject({
      user: { email: diner.user.email },
      dietProfile: { profile: buildProfile([PROFILE_MARKER]) },
      cards: [{ stamps: 7, events: [{ delta: 2 }, { delta: 5 }] }],
      sessions: [{ createdAt: expect.any(String) }],
    });
  });
});

describe('DELETE /me', () => {
  it.each(['diner', 'staff', 'owner'])('leaves no row that names the %s', async (actor) => {
    const fixture = await createActiveFixture(actor);
    await deleteAccount(fixture[actor]);
    expect(await findRowsContaining(server, fixture.identifiers)).toEqual([]);
  });

  it("removes the diner's rows and changes no other", async () => {
    const { diner, cardId } = await createActiveFixture();
    const rowsBefore = await dumpTables(/^public\./);
    await deleteAccount(diner);
    expect(await dumpTables(/^public\./)).toEqual(
      rowsBefore.filter((line) => !line.includes(diner.user.id) && !line.includes(cardId)),
    );
  });

  it.each(['staff', 'owner'])("keeps diners' stamps when the %s is deleted", async (actor) => {
    const fixture = await createActiveFixture();
    const cardsBefore = await listCards(server, fixture.diner);
    await deleteAccount(fixture[actor]);
    expect(await listCards(server, fixture.diner)).toEqual(cardsBefore);
  });

  it('ends the session', async () => {
    const session = await createTestAccount(server);
    await deleteAccount(session);
    expect(await isTokenAccepted(server, session.token)).toBe(false);
  });

  it('takes the menu of a restaurant without an owner offline', async () => {
    const { owner, restaurant } = await createAccessFixture(server);
    await deleteAccount(owner);
    expect((await sendRequest(server, 'GET', `/menus/by-code/${restaurant.menuCode}`)).status).toBe(404);
  });

  it('keeps the menu online while another owner remains', async () => {
    const { owner, restaurant } = await createAccessFixture(server);
    await createTestAccount(server, { restaurantId: restaurant.id, canManageRestaurant: true });
    await deleteAccount(owner);
    expect((await sendRequest(server, 'GET', `/menus/by-code/${restaurant.menuCode}`)).status).toBe(200);
  });
});

describe('deleteExpiredRows', () => {
  const EXPIRING_TABLES = /^public\.(sessions|loyalty_tokens|mailed_links|rate_limit_counters) /;

  it('keeps rows that have not expired', async () => {
    await createActiveFixture();
    const rowsBefore = await dumpTables(EXPIRING_TABLES);
    await deleteExpiredRows(server.context);
    expect(await dumpTables(EXPIRING_TABLES)).toEqual(rowsBefore);
  });

  it('deletes expired sessions, tokens, links and counters', async () => {
    await createActiveFixture();
    server.clock.advanceTime(SESSION_IDLE_TIMEOUT_MS);
    await deleteExpiredRows(server.context);
    expect(await dumpTables(EXPIRING_TABLES)).toEqual([]);
  });
});
