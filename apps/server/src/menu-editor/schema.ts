import type { DraftMenu, MenuChange } from '@menu/contract';
import { index, integer, jsonb, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { restaurants } from '../restaurants/schema';

export const menuDrafts = pgTable('menu_drafts', {
  restaurantId: uuid()
    .primaryKey()
    .references(() => restaurants.id, { onDelete: 'cascade' }),
  revision: integer().notNull(),
  menu: jsonb().$type<DraftMenu>().notNull(),
});

/** The append-only log of who published what. */
export const menuPublications = pgTable(
  'menu_publications',
  {
    restaurantId: uuid()
      .notNull()
      .references(() => restaurants.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    publisherId: uuid().references(() => users.id, { onDelete: 'set null' }),
    publishedAt: timestamp({ withTimezone: true }).notNull(),
    changes: jsonb().$type<MenuChange[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.restaurantId, table.version] }),
    index('menu_publications_publisher_id_index').on(table.publisherId),
  ],
);
