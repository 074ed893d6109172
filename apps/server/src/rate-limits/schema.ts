import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** The migration makes this table UNLOGGED: counting waits for no disk write, and a crash resets the counters. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  /** An HMAC of the limit's name and the subject, so no row holds an IP or e-mail address. */
  key: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
