import type { StampCard, StampEventPage } from '@menu/contract';
import type { LanguageCode } from '@menu/food';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { restaurants } from '../restaurants/schema';
import { translateReward } from '../restaurants/translate-reward';
import { stampCards, stampEvents } from './schema';

const MAX_SEQUENCE_NUMBER = 2 ** 31 - 1;

const getCardsQuery = definePreparedQuery((database) =>
  database
    .select({
      id: stampCards.id,
      restaurantId: stampCards.restaurantId,
      restaurantName: restaurants.name,
      rewardText: restaurants.rewardText,
      menuLanguage: restaurants.menuLanguage,
      stamps: stampCards.stamps,
      stampsForReward: stampCards.stampsForReward,
      rewardsReady: stampCards.rewardsReady,
      eventCount: stampCards.eventCount,
      lastVisitAt: stampCards.lastVisitAt,
    })
    .from(stampCards)
    .innerJoin(restaurants, eq(restaurants.id, stampCards.restaurantId))
    .where(eq(stampCards.userId, sql.placeholder('userId')))
    .orderBy(sql`${stampCards.lastVisitAt} DESC NULLS LAST`, stampCards.id)
    .prepare('list_stamp_cards'),
);

const getEventsQuery = definePreparedQuery((database) => {
  const { id, cardId, type, delta, createdAt, reversedEventId, sequenceNumber } = stampEvents;
  return database
    .select({ id, type, delta, createdAt, reversedEventId, sequenceNumber })
    .from(stampEvents)
    .where(and(eq(cardId, sql.placeholder('cardId')), lt(sequenceNumber, sql.placeholder('cursor'))))
    .orderBy(desc(sequenceNumber))
    .limit(sql.placeholder('limit'))
    .prepare('list_card_events');
});

/** Most recently visited first. Rewards are translated into `language`, if given. */
export async function listStampCards(
  database: Database,
  userId: string,
  language?: LanguageCode,
): Promise<StampCard[]> {
  const rows = await getCardsQuery(database).execute({ userId });
  return rows.map(({ menuLanguage, ...row }) => ({
    ...row,
    rewardTranslation:
      language === undefined ? undefined : translateReward(row.rewardText, menuLanguage, language),
    lastVisitAt: row.lastVisitAt?.toISOString() ?? null,
  }));
}

/** Newest first. `cursor` is an exclusive upper bound on `sequenceNumber`. */
export async function listCardEvents(
  database: Database,
  cardId: string,
  { limit, cursor = MAX_SEQUENCE_NUMBER }: { limit: number; cursor?: number },
): Promise<StampEventPage> {
  const rows = await getEventsQuery(database).execute({ cardId, cursor, limit });
  const oldestSequenceNumber = rows.at(-1)?.sequenceNumber ?? 1;
  return {
    events: rows.map(({ sequenceNumber, createdAt, ...event }) => ({
      ...event,
      createdAt: createdAt.toISOString(),
    })),
    nextCursor: oldestSequenceNumber > 1 ? oldestSequenceNumber : null,
  };
}
