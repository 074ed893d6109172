import { USER_ROLES } from '@menu/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { restaurants } from '../restaurants/schema';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Lower case. */
    email: text().notNull().unique(),
    isEmailConfirmed: boolean().notNull().default(false),
    passwordHash: text().notNull(),
    displayName: text().notNull(),
    uiLanguage: text().notNull().default('en'),
    role: text({ enum: USER_ROLES }).notNull().default('diner'),
    restaurantId: uuid().references(() => restaurants.id),
    canManageRestaurant: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    index('users_restaurant_id_index').on(table.restaurantId),
    check('users_staff_has_restaurant', sql`(${table.role} = 'staff') = (${table.restaurantId} IS NOT NULL)`),
    check('users_manager_is_staff', sql`${table.role} = 'staff' OR NOT ${table.canManageRestaurant}`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Hash of the part that all refresh tokens of this session share. */
    tokenFamilyHash: text().notNull().unique('sessions_token_family_hash_unique'),
    refreshTokenHash: text().notNull(),
    rotatedAt: timestamp({ withTimezone: true }).notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);
