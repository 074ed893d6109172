import { eq, lte, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { CoreDependencies } from '../context';
import { definePreparedQuery } from '../database/prepared-query';
import { getOnlyRow } from '../database/rows';
import { ApiError } from '../http/api-error';
import { computeHmac } from '../tokens/random-token';
import { rateLimitCounters } from './schema';

/** A fixed window that starts with the first attempt. Refused attempts never extend it. */
export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowMs: number;
}

const IPV6_PREFIX_BYTE_COUNT = 8;

/** The client's IPv4 address, or its IPv6 /64 prefix, since one subscriber controls a whole /64. */
export function getClientNetwork(request: FastifyRequest): string {
  if (!ipaddr.isValid(request.ip)) return 'unknown';
  return ipaddr.process(request.ip).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.');
}

function getCounterKey({ settings }: CoreDependencies, limit: RateLimit, subject: string): string {
  return computeHmac(settings.SESSION_SECRET, `rate-limit:${limit.name}`, subject);
}

const getIncrementQuery = definePreparedQuery((database) => {
  const { key, attemptCount, expiresAt } = rateLimitCounters;
  const isExpired = lte(expiresAt, sql.placeholder('now'));
  return database
    .insert(rateLimitCounters)
    .values({ key: sql.placeholder('key'), attemptCount: 1, expiresAt: sql.placeholder('expiresAt') })
    .onConflictDoUpdate({
      target: key,
      set: {
        attemptCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE ${attemptCount} + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE ${expiresAt} END`,
      },
    })
    .returning({ attemptCount, expiresAt })
    .prepare('increment_rate_limit_counter');
});

/** Counts an attempt by `subject` and returns the number of attempts in the current window. */
export async function countAttempt(
  context: CoreDependencies,
  limit: RateLimit,
  subject: string,
): Promise<{ attemptCount: number; expiresAt: Date }> {
  const now = context.clock.getCurrentTime();
  const rows = await getIncrementQuery(context.database).execute({
    key: getCounterKey(context, limit, subject),
    now,
    expiresAt: new Date(now.getTime() + limit.windowMs),
  });
  return getOnlyRow(rows);
}

/** Counts an attempt by `subject` and throws 429 if it exceeds `limit`. */
export async function enforceRateLimit(
  context: CoreDependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const { attemptCount, expiresAt } = await countAttempt(context, limit, subject);
  if (attemptCount <= limit.maxAttempts) return;
  const retryAfterSeconds = Math.ceil(
    (expiresAt.getTime() - context.clock.getCurrentTime().getTime()) / 1000,
  );
  const message = `Rate limit ${limit.name} allows ${limit.maxAttempts} attempts in ${limit.windowMs / 1000} seconds`;
  throw new ApiError(429, 'rate_limited', message, { retryAfterSeconds });
}

export async function resetRateLimit(
  context: CoreDependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await context.database
    .delete(rateLimitCounters)
    .where(eq(rateLimitCounters.key, getCounterKey(context, limit, subject)));
}
