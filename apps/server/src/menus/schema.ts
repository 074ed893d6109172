import { integer, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { bytea } from '../database/columns';
import { restaurants } from '../restaurants/schema';
import type { MenuContent } from './menu-content';

/** The current version of each restaurant's menu. */
export const publishedMenus = pgTable('published_menus', {
  id: uuid().primaryKey().defaultRandom(),
  restaurantId: uuid()
    .notNull()
    .unique('published_menus_restaurant_id_unique')
    .references(() => restaurants.id, { onDelete: 'cascade' }),
  version: integer().notNull(),
  content: jsonb().$type<MenuContent>().notNull(),
  publishedAt: timestamp({ withTimezone: true }).notNull(),
});

/** Analysed, translated and compressed responses, shared by all replicas. Any row can be derived again. */
export const menuResponses = pgTable(
  'menu_responses',
  {
    menuId: uuid()
      .notNull()
      .references(() => publishedMenus.id, { onDelete: 'cascade' }),
    /** The requested language, or an empty string for the untranslated response. */
    language: text().notNull(),
    /** Identifies every input of the response. A row with another key is obsolete. */
    cacheKey: text().notNull(),
    etag: text().notNull(),
    gzipBody: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.menuId, table.language] })],
);
