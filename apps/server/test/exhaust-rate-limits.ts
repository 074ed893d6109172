import { onTestFinished } from 'vitest';
import { rateLimitCounters } from '../src/rate-limits/schema';

/** Raises every existing counter to the maximum of `limit`, until the end of the current test. */
export async function exhaustRateLimits({ context: { database } }, limit) {
  await database.update(rateLimitCounters).set({ attemptCount: limit.maxAttempts });
  onTestFinished(async () => {
    await database.delete(rateLimitCounters);
  });
}
