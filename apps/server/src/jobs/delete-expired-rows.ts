import { lt } from 'drizzle-orm';
import { sessions } from '../accounts/schema';
import type { CoreDependencies } from '../context';
import { loyaltyTokens } from '../loyalty/schema';
import { mailedLinks } from '../mail/schema';
import { rateLimitCounters } from '../rate-limits/schema';

/** Keeps an old loyalty code answering "expired", not "unknown", and a delayed mail deliverable. */
export const EXPIRED_TOKEN_RETENTION_MS = 3 * 24 * 3_600_000;

export async function deleteExpiredRows({ database, clock }: CoreDependencies): Promise<void> {
  const now = clock.getCurrentTime();
  const retentionStart = new Date(now.getTime() - EXPIRED_TOKEN_RETENTION_MS);
  await database.delete(sessions).where(lt(sessions.expiresAt, now));
  await database.delete(rateLimitCounters).where(lt(rateLimitCounters.expiresAt, now));
  await database.delete(loyaltyTokens).where(lt(loyaltyTokens.expiresAt, retentionStart));
  await database.delete(mailedLinks).where(lt(mailedLinks.expiresAt, retentionStart));
}
