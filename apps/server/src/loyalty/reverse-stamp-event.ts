import { createEmptyBalance, UNDO_WINDOW_MS, type StampEventType, type StampResult } from '@menu/contract';
import { and, eq, max, ne, sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { getOnlyRow } from '../database/rows';
import { ApiError } from '../http/api-error';
import type { StaffIdentity } from './loyalty-tokens';
import { stampCards, stampEvents } from './schema';
import { appendStampEvent, convertEventToResult, getBalance, matchUnreversedEvents } from './stamp-events';

/** `latestEvent` is the latest event of its card; no earlier one can be undone. */
export function isUndoable(
  latestEvent: { type: StampEventType; createdAt: Date | string },
  now: Date,
): boolean {
  const ageMs = now.getTime() - new Date(latestEvent.createdAt).getTime();
  return latestEvent.type !== 'undo' && ageMs < UNDO_WINDOW_MS;
}

/** Appends an event that restores the balance before `eventId`. Repeating it returns the same result. */
export async function reverseStampEvent(
  database: Database,
  { staffUserId, restaurantId }: StaffIdentity,
  eventId: string,
  now: Date,
): Promise<StampResult | undefined> {
  const [row] = await database
    .select({ event: stampEvents, card: stampCards })
    .from(stampEvents)
    .innerJoin(stampCards, eq(stampCards.id, stampEvents.cardId))
    .where(and(eq(stampEvents.id, eventId), eq(stampCards.restaurantId, restaurantId)));
  if (!row) throw new ApiError(404, 'not_found', 'eventId is not an event of this restaurant');
  const { event, card } = row;

  const [reversal] = await database
    .select()
    .from(stampEvents)
    .where(eq(stampEvents.reversedEventId, eventId));
  if (reversal) return convertEventToResult(reversal);
  if (event.sequenceNumber !== card.eventCount || !isUndoable(event, now)) {
    throw new ApiError(
      409,
      'undo_unavailable',
      "eventId must be the card's latest add or redeem, under 30 minutes old",
    );
  }

  const [previousEvent] = await database
    .select()
    .from(stampEvents)
    .where(and(eq(stampEvents.cardId, card.id), eq(stampEvents.sequenceNumber, event.sequenceNumber - 1)));
  const { createdAt, type } = stampEvents;
  const visitTimeRows = await database
    .select({
      lastVisitAt: max(createdAt),
      lastAddedAt: sql`${max(createdAt)} FILTER (WHERE ${eq(type, 'add')})`.mapWith(createdAt),
    })
    .from(stampEvents)
    .where(and(matchUnreversedEvents(database, card.id), ne(stampEvents.id, eventId)));

  const { restaurantTarget } = event;
  const balance = previousEvent ? getBalance(previousEvent) : createEmptyBalance(restaurantTarget);
  const changes = { ...balance, ...getOnlyRow(visitTimeRows) };
  return appendStampEvent(database, card, changes, {
    type: 'undo',
    delta: -event.delta,
    reversedEventId: eventId,
    staffUserId,
    restaurantTarget,
    createdAt: now,
  });
}
