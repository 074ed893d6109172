import { STAMP_EVENT_TYPES } from '@menu/contract';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { restaurants } from '../restaurants/schema';

export const loyaltyTokens = pgTable(
  'loyalty_tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('loyalty_tokens_token_hash_unique'),
    shortCodeHash: text().notNull().unique('loyalty_tokens_short_code_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The first restaurant that wrote with the token. */
    boundRestaurantId: uuid(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('loyalty_tokens_user_id_index').on(table.userId)],
);

export const stampCards = pgTable(
  'stamp_cards',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    restaurantId: uuid()
      .notNull()
      .references(() => restaurants.id),
    stamps: integer().notNull().default(0),
    stampsForReward: integer().notNull(),
    rewardsReady: integer().notNull().default(0),
    /** The `sequenceNumber` of the latest event. */
    eventCount: integer().notNull().default(0),
    /** The times of the latest add or redeem, and of the latest add, that have not been undone. */
    lastVisitAt: timestamp({ withTimezone: true }),
    lastAddedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    uniqueIndex('stamp_cards_user_restaurant_unique').on(table.userId, table.restaurantId),
    check(
      'stamp_cards_balance_range',
      sql`${table.stamps} >= 0 AND ${table.stamps} < ${table.stampsForReward} AND ${table.rewardsReady} >= 0`,
    ),
  ],
);

/** Append-only. */
export const stampEvents = pgTable(
  'stamp_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    cardId: uuid()
      .notNull()
      .references(() => stampCards.id, { onDelete: 'cascade' }),
    /** Counts from 1 on each card. */
    sequenceNumber: integer().notNull(),
    staffUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    type: text({ enum: STAMP_EVENT_TYPES }).notNull(),
    delta: integer().notNull(),
    restaurantTarget: integer().notNull(),
    reversedEventId: uuid(),
    /** Not a foreign key, because events outlive tokens. Null for an undo. */
    loyaltyTokenId: uuid(),
    /** The card's balance after this event. */
    stamps: integer().notNull(),
    stampsForReward: integer().notNull(),
    rewardsReady: integer().notNull(),
    /** Hash of the restaurant id and the Idempotency-Key header. */
    idempotencyKeyHash: text(),
    requestHash: text(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    uniqueIndex('stamp_events_card_sequence_unique').on(table.cardId, table.sequenceNumber),
    uniqueIndex('stamp_events_idempotency_key_unique').on(table.idempotencyKeyHash),
    uniqueIndex('stamp_events_reversed_event_unique')
      .on(table.reversedEventId)
      .where(sql`${table.reversedEventId} IS NOT NULL`),
    index('stamp_events_staff_user_id_index').on(table.staffUserId),
  ],
);

export type LoyaltyTokenRow = typeof loyaltyTokens.$inferSelect;
export type StampCardRow = typeof stampCards.$inferSelect;
export type StampEventRow = typeof stampEvents.$inferSelect;
