import type { CardBalance, StampResult } from '@menu/contract';
import { and, eq, ne, notExists, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import { stampEvents, type StampCardRow } from './schema';

/** Each conflict means that another write to the same card succeeded. */
const MAX_WRITE_ATTEMPTS = 100;

/**
 * Binds the token, locks and updates the card, and appends the event. It writes no event if the
 * token is bound to another restaurant or the card has changed since it was read. As one statement
 * it needs one round trip, and a replica that dies holds no lock.
 */
const APPEND_EVENT_SQL = `
  WITH next_card AS (
    SELECT * FROM json_to_record($1) AS (
      "userId" uuid, "restaurantId" uuid, stamps int, "stampsForReward" int, "rewardsReady" int,
      "eventCount" int, "lastVisitAt" timestamptz, "lastAddedAt" timestamptz)
  ), new_event AS (
    SELECT * FROM json_to_record($2) AS (
      "staffUserId" uuid, type text, delta int, "restaurantTarget" int, "reversedEventId" uuid,
      "loyaltyTokenId" uuid, "idempotencyKeyHash" text, "requestHash" text, "createdAt" timestamptz)
  ), bound_token AS (
    UPDATE loyalty_tokens SET bound_restaurant_id = "restaurantId" FROM next_card, new_event
    WHERE id = "loyaltyTokenId" AND (bound_restaurant_id IS NULL OR bound_restaurant_id = "restaurantId")
    RETURNING id
  ), card AS (
    INSERT INTO stamp_cards (user_id, restaurant_id, stamps, stamps_for_reward, rewards_ready,
      event_count, last_visit_at, last_added_at)
    SELECT next_card.* FROM next_card, new_event
    WHERE "loyaltyTokenId" IS NULL OR EXISTS (SELECT FROM bound_token)
    ON CONFLICT (user_id, restaurant_id) DO UPDATE SET
      stamps = excluded.stamps, stamps_for_reward = excluded.stamps_for_reward,
      rewards_ready = excluded.rewards_ready, event_count = excluded.event_count,
      last_visit_at = excluded.last_visit_at, last_added_at = excluded.last_added_at
    WHERE stamp_cards.event_count = excluded.event_count - 1
    RETURNING id, event_count, stamps, stamps_for_reward, rewards_ready
  )
  INSERT INTO stamp_events (card_id, sequence_number, stamps, stamps_for_reward, rewards_ready,
    staff_user_id, type, delta, restaurant_target, reversed_event_id,
    loyalty_token_id, idempotency_key_hash, request_hash, created_at)
  SELECT card.*, new_event.* FROM card, new_event
  RETURNING id, card_id AS "cardId"`;

export type CardState = Omit<StampCardRow, 'id'>;

export type NewStampEvent = Omit<
  typeof stampEvents.$inferInsert,
  'id' | 'cardId' | 'sequenceNumber' | keyof CardBalance
>;

export function getBalance({ stamps, stampsForReward, rewardsReady }: CardBalance): CardBalance {
  return { stamps, stampsForReward, rewardsReady };
}

export function convertEventToResult(event: CardBalance & { id: string; cardId: string }): StampResult {
  return { ...getBalance(event), cardId: event.cardId, eventId: event.id };
}

/** Applies `changes` to `card` and records `event`. Resolves to undefined on a concurrent write. */
export async function appendStampEvent(
  database: Database,
  card: CardState,
  changes: Partial<CardState>,
  event: NewStampEvent,
): Promise<StampResult | undefined> {
  const nextCard = { ...card, ...changes, eventCount: card.eventCount + 1 };
  const { rows } = await database.$client.query<{ id: string; cardId: string }>({
    name: 'append_stamp_event',
    text: APPEND_EVENT_SQL,
    values: [nextCard, event],
  });
  const [insertedEvent] = rows;
  return insertedEvent && convertEventToResult({ ...nextCard, ...insertedEvent });
}

/** Repeats `attemptWrite`, which reads the card and checks the rules again, until it has no conflict. */
export async function retryOnConflict(
  attemptWrite: () => Promise<StampResult | undefined>,
): Promise<StampResult> {
  for (let attemptCount = 0; attemptCount < MAX_WRITE_ATTEMPTS; attemptCount += 1) {
    const result = await attemptWrite();
    if (result) return result;
  }
  throw new ApiError(
    503,
    'service_unavailable',
    `The card changed during each of ${MAX_WRITE_ATTEMPTS} attempts`,
    {
      retryAfterSeconds: 1,
    },
  );
}

/** Matches the adds and redeems of a card that have not been undone. */
export function matchUnreversedEvents(database: Database, cardId: string): SQL | undefined {
  const reversals = alias(stampEvents, 'reversals');
  return and(
    eq(stampEvents.cardId, cardId),
    ne(stampEvents.type, 'undo'),
    notExists(
      database
        .select({ id: reversals.id })
        .from(reversals)
        .where(eq(reversals.reversedEventId, stampEvents.id)),
    ),
  );
}
