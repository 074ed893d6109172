import { sql } from 'drizzle-orm';
import { check, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const restaurants = pgTable(
  'restaurants',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    /** Printed on table cards, so it never changes. */
    menuCode: text().notNull().unique('restaurants_menu_code_unique'),
    menuLanguage: text().notNull(),
    currency: text().notNull(),
    stampsForReward: integer().notNull(),
    rewardText: text().notNull(),
    suspendedAt: timestamp({ withTimezone: true }),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [check('restaurants_stamps_for_reward_range', sql`${table.stampsForReward} BETWEEN 3 AND 20`)],
);
