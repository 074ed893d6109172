import type { Profile } from '@menu/contract';
import { jsonb, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';

/** A row exists exactly while the diner consents to the storage of health data. */
export const dietProfiles = pgTable('diet_profiles', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  profile: jsonb().$type<Profile>().notNull(),
  /** Random, not sequential, so that a revision lost in a database restore is never issued again. */
  revision: uuid().notNull(),
  /** Newest first. Their contents are not kept. */
  previousRevisions: uuid().array().notNull(),
  consentedAt: timestamp({ withTimezone: true }).notNull(),
  updatedAt: timestamp({ withTimezone: true }).notNull(),
});
