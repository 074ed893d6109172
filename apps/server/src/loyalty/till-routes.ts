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
import type { AppInstance } from '../http/app-instance';
import { listCardEvents } from './card-queries';
import { writeIdempotently } from './idempotency';
import { limitShortCodeAttempts, resolveLoyaltyToken, type StaffIdentity } from './loyalty-tokens';
import { recordAdd, recordRedeem, type Visit } from './record-visit';
import { isUndoable, reverseStampEvent } from './reverse-stamp-event';
import { getBalance, retryOnConflict } from './stamp-events';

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
  const config = { access: 'staff' } as const;
  const writeSchema = { headers: idempotencyHeadersSchema, response: { 200: stampResultSchema } };

  function writeVisit(
    request: VisitRequest,
    recordEvent: (visit: Visit) => Promise<StampResult | undefined>,
  ): Promise<StampResult> {
    const staff = getStaffIdentity(request);
    const idempotentRequest = {
      restaurantId: staff.restaurantId,
      idempotencyKey: request.headers['idempotency-key'],
      parameters: [request.routeOptions.url, request.body.token, request.body.delta],
    };
    return writeIdempotently(database, idempotentRequest, async (hashes) => {
      await limitShortCodeAttempts(context, staff.staffUserId, request.body.token);
      return retryOnConflict(async () => {
        const resolved = await resolveLoyaltyToken(context, staff.restaurantId, request.body.token);
        const now = clock.getCurrentTime();
        return recordEvent({ ...staff, ...resolved, hashes, now });
      });
    });
  }

  app.post(
    '/stamps/lookup',
    { config, schema: { body: stampLookupRequestSchema, response: { 200: stampLookupSchema } } },
    async (request) => {
      const staff = getStaffIdentity(request);
      const now = clock.getCurrentTime();
      await limitShortCodeAttempts(context, staff.staffUserId, request.body.token);
      const resolved = await resolveLoyaltyToken(context, staff.restaurantId, request.body.token);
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
    writeVisit(request, (visit) => recordAdd(database, visit, request.body)),
  );

  app.post(
    '/stamps/redeem',
    { config, schema: { ...writeSchema, body: stampLookupRequestSchema } },
    (request) => writeVisit(request, (visit) => recordRedeem(database, visit)),
  );

  app.post(
    '/stamps/undo',
    { config, schema: { ...writeSchema, body: undoStampEventRequestSchema } },
    (request) =>
      retryOnConflict(() =>
        reverseStampEvent(database, getStaffIdentity(request), request.body.eventId, clock.getCurrentTime()),
      ),
  );
}
