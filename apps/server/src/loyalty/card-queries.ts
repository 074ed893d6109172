import type { StampCard, StampEventPage } from '@menu/contract';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { restaurants } from '../restaurants/schema';
import { stampCards, stampEvents } from './schema';

/** Most recently visited first. */
export async function listStampCards(database: QueryExecutor, userId: string): Promise<StampCard[]> {
  const rows = await database
    .select({
      id: stampCards.id,
      restaurantId: stampCards.restaurantId,
      restaurantName: restaurants.name,
      rewardText: restaurants.rewardText,
      stamps: stampCards.stamps,
      stampsForReward: stampCards.stampsForReward,
      rewardsReady: stampCards.rewardsReady,
      eventCount: stampCards.eventCount,
      lastVisitAt: stampCards.lastVisitAt,
    })
    .from(stampCards)
    .innerJoin(restaurants, eq(restaurants.id, stampCards.restaurantId))
    .where(eq(stampCards.userId, userId))
    .orderBy(sql`${stampCards.lastVisitAt} DESC NULLS LAST`, stampCards.id);
  return rows.map((row) => ({ ...row, lastVisitAt: row.lastVisitAt?.toISOString() ?? null }));
}

/** Newest first. `cursor` is an exclusive upper bound on `sequenceNumber`. */
export async function listCardEvents(
  database: QueryExecutor,
  cardId: string,
  { limit, cursor }: { limit: number; cursor?: number },
): Promise<StampEventPage> {
  const { id, type, delta, createdAt, reversedEventId, sequenceNumber } = stampEvents;
  const rows = await database
    .select({ event: { id, type, delta, createdAt, reversedEventId }, sequenceNumber })
    .from(stampEvents)
    .where(and(eq(stampEvents.cardId, cardId), cursor === undefined ? undefined : lt(sequenceNumber, cursor)))
    .orderBy(desc(sequenceNumber))
    .limit(limit);
  const oldestSequenceNumber = rows.at(-1)?.sequenceNumber ?? 1;
  return {
    events: rows.map(({ event }) => ({ ...event, createdAt: event.createdAt.toISOString() })),
    nextCursor: oldestSequenceNumber > 1 ? oldestSequenceNumber : null,
  };
}
