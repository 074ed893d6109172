import {
  loyaltyTokenSchema,
  menuQuerySchema,
  stampCardsSchema,
  stampEventPageSchema,
  stampEventsQuerySchema,
} from '@menu/contract';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { getSignedInUser } from '../accounts/access-control';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { AppInstance } from '../http/app-instance';
import { enforceRateLimit } from '../rate-limits/rate-limit';
import { listCardEvents, listStampCards } from './card-queries';
import { issueLoyaltyToken } from './loyalty-tokens';
import { stampCards } from './schema';

const EVENT_PAGE_SIZE = 50;
const TOKEN_LIMIT_PER_DINER = { name: 'loyalty-token', maxAttempts: 1000, windowMs: 10 * 60_000 };

export function registerDinerLoyaltyRoutes(app: AppInstance, context: ServerContext): void {
  const { database } = context;
  const config = { access: 'diner' } as const;

  app.post(
    '/loyalty/token',
    { config, schema: { response: { 200: loyaltyTokenSchema } } },
    async (request) => {
      const { id } = getSignedInUser(request);
      await enforceRateLimit(context, TOKEN_LIMIT_PER_DINER, id);
      return issueLoyaltyToken(context, id);
    },
  );

  app.get(
    '/me/cards',
    { config, schema: { querystring: menuQuerySchema, response: { 200: stampCardsSchema } } },
    (request) => listStampCards(database, getSignedInUser(request).id, request.query.language),
  );

  app.get(
    '/me/cards/:cardId/events',
    {
      config,
      schema: {
        params: z.object({ cardId: z.uuid() }),
        querystring: stampEventsQuerySchema,
        response: { 200: stampEventPageSchema },
      },
    },
    async (request) => {
      const { cardId } = request.params;
      const cardCount = await database.$count(
        stampCards,
        and(eq(stampCards.id, cardId), eq(stampCards.userId, getSignedInUser(request).id)),
      );
      if (cardCount === 0) throw new ApiError(404, 'not_found', 'cardId is not a card of this user');
      return listCardEvents(database, cardId, { limit: EVENT_PAGE_SIZE, cursor: request.query.cursor });
    },
  );
}
