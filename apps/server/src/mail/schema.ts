import { index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { restaurants } from '../restaurants/schema';

export const mailedLinks = pgTable(
  'mailed_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    purpose: text({ enum: ['password_reset', 'email_confirmation', 'staff_invitation'] }).notNull(),
    email: text().notNull(),
    language: text().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    restaurantId: uuid().references(() => restaurants.id, { onDelete: 'cascade' }),
    /** Data for the mail and the page. It must name no user, as it outlives a deleted sender. */
    payload: jsonb().$type<Record<string, string>>().notNull().default({}),
    /** Null until the mail is sent. */
    tokenHash: text().unique('mailed_links_token_hash_unique'),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('mailed_links_email_index').on(table.email),
    index('mailed_links_user_id_index').on(table.userId),
    index('mailed_links_restaurant_id_index').on(table.restaurantId),
  ],
);
