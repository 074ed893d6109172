import {
  addStampsRequestSchema,
  createEmptyBalance,
  idempotencyHeadersSchema,
  stampLookupRequestSchema,
  stampLookupSchema,
  stampResultSchema,
  undoStampEventRequestSchema,
  type StampResult,
} from '@menu/contract';
import type { FastifyRequest } from 'fastify';
import { getRestaurantId, getSignedInUser } from '../accounts/access-control';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/database';
import type { AppInstance } from '../http/app-instance';
import { listCardEvents } from './card-queries';
import { writeIdempotently } from './idempotency';
import { assertTokenUsable, createTokenResolver, type StaffIdentity } from './loyalty-tokens';
import { recordAdd, recordRedeem, type Visit } from './record-visit';
import { isUndoable, reverseStampEvent } from './reverse-stamp-event';
import { getBalance } from './stamp-events';

const LOOKUP_EVENT_LIMIT = 20;

type VisitRequest = FastifyRequest<{
  Body: { token: string; delta?: number };
  Headers: { 'idempotency-key'?: string };
}>;

function getStaffIdentity(request: FastifyRequest): StaffIdentity {
  return { staffUserId: getSignedInUser(request).id, restaurantId: getRestaurantId(request) };
}

export function registerTillRoutes(app: AppInstance, context: ServerContext): void {
  const { database, clock } = context;
  const resolveToken = createTokenResolver(context);
  const config = { access: 'staff' } as const;
  const writeSchema = { headers: idempotencyHeadersSchema, response: { 200: stampResultSchema } };

  function writeVisit(
    request: VisitRequest,
    recordEvent: (transaction: Transaction, visit: Visit) => Promise<StampResult>,
  ): Promise<StampResult> {
    const staff = getStaffIdentity(request);
    const idempotentRequest = {
      restaurantId: staff.restaurantId,
      idempotencyKey: request.headers['idempotency-key'],
      parameters: [request.routeOptions.url, request.body.token, request.body.delta],
    };
    return writeIdempotently(database, idempotentRequest, async (hashes) => {
      const now = clock.getCurrentTime();
      const resolved = await resolveToken(staff, request.body.token);
      assertTokenUsable(resolved, staff.restaurantId, now);
      return database.transaction((transaction) =>
        recordEvent(transaction, { staff, resolved, hashes, now }),
      );
    });
  }

  app.post(
    '/stamps/lookup',
    { config, schema: { body: stampLookupRequestSchema, response: { 200: stampLookupSchema } } },
    async (request) => {
      const staff = getStaffIdentity(request);
      const now = clock.getCurrentTime();
      const resolved = await resolveToken(staff, request.body.token);
      assertTokenUsable(resolved, staff.restaurantId, now);
      const { displayName, restaurant, card } = resolved;
      const visits = card
        ? (await listCardEvents(database, card.id, { limit: LOOKUP_EVENT_LIMIT })).events
        : [];
      const [latestEvent] = visits;
      return {
        ...(card ? getBalance(card) : createEmptyBalance(restaurant.stampsForReward)),
        displayName,
        rewardText: restaurant.rewardText,
        lastVisitAt: card?.lastVisitAt?.toISOString() ?? null,
        visits,
        undoableEventId: latestEvent && isUndoable(latestEvent, now) ? latestEvent.id : null,
      };
    },
  );

  app.post('/stamps', { config, schema: { ...writeSchema, body: addStampsRequestSchema } }, (request) =>
    writeVisit(request, (transaction, visit) => recordAdd(transaction, visit, request.body)),
  );

  app.post(
    '/stamps/redeem',
    { config, schema: { ...writeSchema, body: stampLookupRequestSchema } },
    (request) => writeVisit(request, recordRedeem),
  );

  app.post(
    '/stamps/undo',
    { config, schema: { ...writeSchema, body: undoStampEventRequestSchema } },
    (request) =>
      database.transaction((transaction) =>
        reverseStampEvent(
          transaction,
          getStaffIdentity(request),
          request.body.eventId,
          clock.getCurrentTime(),
        ),
      ),
  );
}
