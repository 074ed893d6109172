import {
  DUPLICATE_STAMP_WINDOW_MS,
  formatShortCode,
  LOYALTY_TOKEN_LIFETIME_MS,
  replayStampEvents,
  UNDO_WINDOW_MS,
} from '@menu/contract';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestAccount } from '../../../../dev/accounts/create-test-account';
import { sendRequest } from '../../../../dev/server/send-request';
import { startTestServer } from '../../../../dev/server/test-server';
import { stampEvents } from '../../src/loyalty/schema';
import { restaurants } from '../../src/restaurants/schema';
import { createAccessFixture } from '../access/access-fixture';
import { dumpDatabaseWithoutCounters, findRowsContaining } from '../accounts/dump-database';
import { issueCode, listCards, postAsStaff, stampCard } from './loyalty-requests';

let server;
let fixture;
let token;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  fixture = await createAccessFixture(server);
  token = await issueToken();
});
afterAll(() => server.close());

async function issueToken() {
  return (await issueCode(server, fixture.diner)).token;
}

function postAtTill(path, body, idempotencyKey?) {
  return postAsStaff(server, fixture.staff, path, body, idempotencyKey);
}

async function getCard() {
  return (await listCards(server, fixture.diner))[0];
}

function sendInParallel(requestCount, sendOne) {
  return Promise.all(Array.from({ length: requestCount }, sendOne));
}

function countSuccesses(responses) {
  return responses.filter(({ status }) => status === 200).length;
}

async function setTarget(stampsForReward) {
  await server.context.database
    .update(restaurants)
    .set({ stampsForReward })
    .where(eq(restaurants.id, fixture.restaurant.id));
}

describe('a loyalty token', () => {
  it('is stored only as a hash', async () => {
    const code = await issueCode(server, fixture.diner);
    expect(await findRowsContaining(server, [code.token, code.shortCode])).toEqual([]);
  });

  it('stays valid when a newer one is issued', async () => {
    await issueToken();
    expect((await postAtTill('/stamps', { token, delta: 1 })).status).toBe(200);
  });

  it.each(['/stamps/lookup', '/stamps', '/stamps/redeem'])(
    'answers 410 on %s after 10 minutes',
    async (path) => {
      server.clock.advanceTime(LOYALTY_TOKEN_LIFETIME_MS);
      expect(await postAtTill(path, { token, delta: 1 })).toMatchObject({
        status: 410,
        body: { message: 'Code expired, ask the diner to refresh.' },
      });
    },
  );

  it.each(['not a code', 'ABCD-EFGH', `stamp_${'a'.repeat(24)}`])('answers 404 for "%s"', async (text) => {
    expect((await postAtTill('/stamps', { token: text, delta: 1 })).status).toBe(404);
  });

  it('binds to one of two restaurants that write at the same time', async () => {
    const responses = await Promise.all(
      [fixture.staff, fixture.otherStaff].map((staff) =>
        postAsStaff(server, staff, '/stamps', { token, delta: 1 }),
      ),
    );
    expect(countSuccesses(responses)).toBe(1);
    expect(await listCards(server, fixture.diner)).toHaveLength(1);
  });

  it('has a short code that staff can type', async () => {
    const { shortCode } = await issueCode(server, fixture.diner);
    await postAtTill('/stamps', { token: formatShortCode(shortCode).toLowerCase(), delta: 2 });
    expect((await getCard()).stamps).toBe(2);
  });

  it('limits a staff user to 60 short codes a minute', async () => {
    await sendInParallel(60, () => postAtTill('/stamps/lookup', { token: 'ABCD-EFGH' }));
    expect((await postAtTill('/stamps/lookup', { token: 'ABCD-EFGH' })).status).toBe(429);
  });
});

describe('POST /stamps/lookup', () => {
  it('returns only the name and an empty card on a first visit, whatever other restaurants did', async () => {
    await stampCard({ ...fixture, staff: fixture.otherStaff }, [4]);
    expect((await postAtTill('/stamps/lookup', { token })).body).toEqual({
      displayName: fixture.diner.user.displayName,
      stamps: 0,
      stampsForReward: 10,
      rewardsReady: 0,
      rewardText: expect.any(String),
      lastVisitAt: null,
      visits: [],
      undoableEventId: null,
    });
  });

  it('lists visits, newest first', async () => {
    await stampCard(fixture, [1, 2]);
    const { body } = await postAtTill('/stamps/lookup', { token });
    expect(body.visits).toMatchObject([{ delta: 2, createdAt: body.lastVisitAt }, { delta: 1 }]);
  });

  it('writes nothing but rate limit counters', async () => {
    const dumpOwnTables = async () =>
      (await dumpDatabaseWithoutCounters(server)).filter((line) => line.startsWith('public.'));
    const rowsBefore = await dumpOwnTables();
    await postAtTill('/stamps/lookup', { token });
    expect(await dumpOwnTables()).toEqual(rowsBefore);
  });
});

describe('POST /stamps', () => {
  it('turns 8/10 plus 2 into 0/10 and a reward', async () => {
    expect(await stampCard(fixture, [5, 3, 2])).toMatchObject({ stamps: 0, rewardsReady: 1 });
  });

  it.each([0, 6, -1, 1.5, '2', null])('refuses delta %j', async (delta) => {
    expect((await postAtTill('/stamps', { token, delta })).status).toBe(400);
  });

  it('applies a raised target from the next cycle', async () => {
    await stampCard(fixture, [5, 3]);
    await setTarget(15);
    expect(await stampCard(fixture, [3])).toMatchObject({ stamps: 1, stampsForReward: 15, rewardsReady: 1 });
  });

  it('asks for confirmation of a second add within 2 minutes, also with a new token', async () => {
    await stampCard(fixture, [1]);
    expect(await postAtTill('/stamps', { token, delta: 1 })).toMatchObject({
      status: 409,
      body: { code: 'duplicate_stamp' },
    });
  });

  it('needs no confirmation after 2 minutes', async () => {
    await stampCard(fixture, [1]);
    server.clock.advanceTime(DUPLICATE_STAMP_WINDOW_MS);
    expect((await postAtTill('/stamps', { token, delta: 1 })).status).toBe(200);
  });

  it('accepts one of 20 parallel unconfirmed adds', async () => {
    expect(countSuccesses(await sendInParallel(20, () => postAtTill('/stamps', { token, delta: 1 })))).toBe(
      1,
    );
  });

  it('loses none of 20 parallel confirmed adds', async () => {
    await sendInParallel(20, () => postAtTill('/stamps', { token, delta: 3, confirmDuplicate: true }));
    expect(await getCard()).toMatchObject({ stamps: 0, rewardsReady: 6, eventCount: 20 });
  });
});

describe('Idempotency-Key', () => {
  it.each([false, true])(
    'gives a lost reply and its retry one event (confirmDuplicate %s)',
    async (confirmDuplicate) => {
      const first = await postAtTill('/stamps', { token, delta: 2, confirmDuplicate }, 'key');
      const retry = await postAtTill('/stamps', { token, delta: 2, confirmDuplicate }, 'key');
      expect(retry.body).toEqual(first.body);
      expect((await getCard()).eventCount).toBe(1);
    },
  );

  it('gives 20 parallel retries one event', async () => {
    const body = { token, delta: 2, confirmDuplicate: true };
    expect(countSuccesses(await sendInParallel(20, () => postAtTill('/stamps', body, 'key')))).toBe(20);
    expect((await getCard()).eventCount).toBe(1);
  });

  it('takes precedence over expiry', async () => {
    const first = await postAtTill('/stamps', { token, delta: 2 }, 'key');
    server.clock.advanceTime(LOYALTY_TOKEN_LIFETIME_MS);
    expect((await postAtTill('/stamps', { token, delta: 2 }, 'key')).body).toEqual(first.body);
  });

  it('repeats the result of a redeem', async () => {
    await stampCard(fixture, [5, 5]);
    await postAtTill('/stamps/redeem', { token }, 'key');
    expect(await postAtTill('/stamps/redeem', { token }, 'key')).toMatchObject({
      status: 200,
      body: { rewardsReady: 0 },
    });
  });

  it('is not used up by a refusal', async () => {
    await stampCard(fixture, [1]);
    await postAtTill('/stamps', { token, delta: 1 }, 'key');
    expect(
      (await postAtTill('/stamps', { token, delta: 1, confirmDuplicate: true }, 'key')).body.stamps,
    ).toBe(2);
  });

  it('cannot be reused for another request', async () => {
    await postAtTill('/stamps', { token, delta: 1 }, 'key');
    expect((await postAtTill('/stamps', { token, delta: 2, confirmDuplicate: true }, 'key')).status).toBe(
      422,
    );
  });

  it('is scoped to the restaurant', async () => {
    await postAsStaff(server, fixture.otherStaff, '/stamps', { token: await issueToken(), delta: 4 }, 'key');
    expect((await postAtTill('/stamps', { token, delta: 1 }, 'key')).body.stamps).toBe(1);
  });
});

describe('POST /stamps/redeem', () => {
  it('needs a reward', async () => {
    await stampCard(fixture, [5, 4]);
    expect((await postAtTill('/stamps/redeem', { token })).body.code).toBe('no_reward_ready');
  });

  it('gives 20 parallel redeems of one reward, each with its own token, one success', async () => {
    await stampCard(fixture, [5, 5]);
    const tokens = await sendInParallel(20, issueToken);
    expect(
      countSuccesses(await Promise.all(tokens.map((token) => postAtTill('/stamps/redeem', { token })))),
    ).toBe(1);
    expect((await getCard()).rewardsReady).toBe(0);
  });

  it('allows one redeem for each token', async () => {
    await stampCard(fixture, [5, 5, 5, 5]);
    expect(countSuccesses(await sendInParallel(20, () => postAtTill('/stamps/redeem', { token })))).toBe(1);
  });
});

describe('POST /stamps/undo', () => {
  it('takes back the stamps and the reward of an add', async () => {
    const { eventId } = await stampCard(fixture, [5, 3, 4]);
    expect((await postAtTill('/stamps/undo', { eventId })).body).toMatchObject({
      stamps: 8,
      rewardsReady: 0,
    });
  });

  it('restores the last visit', async () => {
    await stampCard(fixture, [1]);
    const { lastVisitAt } = await getCard();
    server.clock.advanceTime(60_000);
    await postAtTill('/stamps/undo', { eventId: (await stampCard(fixture, [1])).eventId });
    expect((await getCard()).lastVisitAt).toBe(lastVisitAt);
  });

  it('lets the corrected add pass without confirmation', async () => {
    await postAtTill('/stamps/undo', { eventId: (await stampCard(fixture, [5])).eventId });
    expect((await postAtTill('/stamps', { token, delta: 1 })).body.stamps).toBe(1);
  });

  it('lets the same token redeem again after its redeem is undone', async () => {
    await stampCard(fixture, [5, 5]);
    const { eventId } = (await postAtTill('/stamps/redeem', { token })).body;
    await postAtTill('/stamps/undo', { eventId });
    expect((await postAtTill('/stamps/redeem', { token })).status).toBe(200);
  });

  it('records one event for parallel requests', async () => {
    const { eventId } = await stampCard(fixture, [2, 3]);
    expect(countSuccesses(await sendInParallel(5, () => postAtTill('/stamps/undo', { eventId })))).toBe(5);
    expect(await getCard()).toMatchObject({ stamps: 2, eventCount: 3 });
  });

  it('refuses an add whose reward has been redeemed', async () => {
    const { eventId } = await stampCard(fixture, [5, 5]);
    await postAtTill('/stamps/redeem', { token });
    expect((await postAtTill('/stamps/undo', { eventId })).body.code).toBe('undo_unavailable');
  });

  it('refuses an undo event', async () => {
    const { body } = await postAtTill('/stamps/undo', { eventId: (await stampCard(fixture, [1])).eventId });
    expect((await postAtTill('/stamps/undo', { eventId: body.eventId })).body.code).toBe('undo_unavailable');
  });

  it('refuses an event after 30 minutes', async () => {
    const { eventId } = await stampCard(fixture, [1]);
    server.clock.advanceTime(UNDO_WINDOW_MS);
    const staff = await createTestAccount(server, { restaurantId: fixture.restaurant.id });
    expect((await postAsStaff(server, staff, '/stamps/undo', { eventId })).body.code).toBe(
      'undo_unavailable',
    );
  });
});

describe("a card's events", () => {
  it('are paged without gaps or repeats', async () => {
    const { cardId } = await stampCard(fixture, Array(55).fill(1));
    const getPage = async (query) =>
      (await sendRequest(server, 'GET', `/me/cards/${cardId}/events${query}`, { token: fixture.diner.token }))
        .body;
    const firstPage = await getPage('');
    const lastPage = await getPage(`?cursor=${firstPage.nextCursor}`);
    const eventIds = [...firstPage.events, ...lastPage.events].map(({ id }) => id);
    expect([eventIds.length, new Set(eventIds).size, lastPage.nextCursor]).toEqual([55, 55, null]);
  });

  it('replay to its stamps and rewards after random adds, redeems, undos and target changes', async () => {
    const stepArbitrary = fc.record({
      path: fc.constantFrom('/stamps', '/stamps', '/stamps/redeem', '/stamps/undo'),
      delta: fc.integer({ min: 1, max: 5 }),
      newTarget: fc.option(fc.integer({ min: 3, max: 8 }), { freq: 2 }),
    });
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 15, maxLength: 20 }),
      async (steps) => {
        fixture.diner = await createTestAccount(server);
        let result = await stampCard(fixture, [1]);
        for (const { path, delta, newTarget } of steps) {
          if (newTarget) await setTarget(newTarget);
          const response = await postAtTill(path, {
            token: await issueToken(),
            delta,
            confirmDuplicate: true,
            eventId: result.eventId,
          });
          expect([200, 409]).toContain(response.status);
          if (response.status === 200) result = response.body;
        }
        const events = await server.context.database
          .select()
          .from(stampEvents)
          .where(eq(stampEvents.cardId, result.cardId))
          .orderBy(stampEvents.sequenceNumber);
        expect(await getCard()).toMatchObject(replayStampEvents(events));
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 15 });
  });
});
