import { randomInt } from 'node:crypto';
import {
  LOYALTY_TOKEN_LIFETIME_MS,
  LOYALTY_TOKEN_PREFIX,
  parseLoyaltyCode,
  SHORT_CODE_ALPHABET,
  SHORT_CODE_LENGTH,
  type LoyaltyToken,
} from '@menu/contract';
import { and, eq, or, sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import type { ServerContext } from '../context';
import { definePreparedQuery } from '../database/prepared-query';
import { ApiError } from '../http/api-error';
import { enforceRateLimit } from '../rate-limits/rate-limit';
import { restaurants } from '../restaurants/schema';
import { computeHmac, generateToken } from '../tokens/random-token';
import { loyaltyTokens, stampCards, type LoyaltyTokenRow, type StampCardRow } from './schema';

/** A short code has 40 bits, so guessing one must stay slow. */
const SHORT_CODE_LIMIT_PER_STAFF_USER = { name: 'short-code', maxAttempts: 60, windowMs: 60_000 };

export interface StaffIdentity {
  staffUserId: string;
  restaurantId: string;
}

/** A token with its diner's name and card at the restaurant that scanned it. */
export interface ResolvedToken {
  token: LoyaltyTokenRow;
  displayName: string;
  restaurant: { stampsForReward: number; rewardText: string };
  card: StampCardRow | null;
}

function hashLoyaltyCode({ settings }: ServerContext, code: string): string {
  return computeHmac(settings.SESSION_SECRET, 'loyalty-code', code);
}

function generateShortCode(): string {
  const characters = Array.from({ length: SHORT_CODE_LENGTH }, () =>
    SHORT_CODE_ALPHABET.charAt(randomInt(SHORT_CODE_ALPHABET.length)),
  );
  return characters.join('');
}

/** Earlier tokens stay valid until they expire, since a till may have scanned one a moment ago. */
export async function issueLoyaltyToken(context: ServerContext, userId: string): Promise<LoyaltyToken> {
  const token = LOYALTY_TOKEN_PREFIX + generateToken(18);
  const shortCode = generateShortCode();
  const expiresAt = new Date(context.clock.getCurrentTime().getTime() + LOYALTY_TOKEN_LIFETIME_MS);
  const { rowCount } = await context.database
    .insert(loyaltyTokens)
    .values({
      tokenHash: hashLoyaltyCode(context, token),
      shortCodeHash: hashLoyaltyCode(context, shortCode),
      userId,
      expiresAt,
    })
    .onConflictDoNothing();
  const isShortCodeTaken = rowCount === 0;
  return isShortCodeTaken
    ? issueLoyaltyToken(context, userId)
    : { token, shortCode, expiresAt: expiresAt.toISOString() };
}

export async function limitShortCodeAttempts(
  context: ServerContext,
  staffUserId: string,
  text: string,
): Promise<void> {
  if (parseLoyaltyCode(text)?.kind !== 'shortCode') return;
  await enforceRateLimit(context, SHORT_CODE_LIMIT_PER_STAFF_USER, staffUserId);
}

const getTokenQuery = definePreparedQuery((database) => {
  const codeHash = sql.placeholder('codeHash');
  return database
    .select({
      token: loyaltyTokens,
      displayName: users.displayName,
      restaurant: { stampsForReward: restaurants.stampsForReward, rewardText: restaurants.rewardText },
      card: stampCards,
    })
    .from(loyaltyTokens)
    .innerJoin(users, eq(users.id, loyaltyTokens.userId))
    .innerJoin(restaurants, eq(restaurants.id, sql.placeholder('restaurantId')))
    .leftJoin(stampCards, and(eq(stampCards.userId, users.id), eq(stampCards.restaurantId, restaurants.id)))
    .where(or(eq(loyaltyTokens.tokenHash, codeHash), eq(loyaltyTokens.shortCodeHash, codeHash)))
    .prepare('resolve_loyalty_token');
});

/** `text` is a scanned token or a typed short code. Throws unless `restaurantId` may use it now. */
export async function resolveLoyaltyToken(
  context: ServerContext,
  restaurantId: string,
  text: string,
): Promise<ResolvedToken> {
  const code = parseLoyaltyCode(text);
  if (!code) throw new ApiError(404, 'loyalty_token_unknown', 'token is not in the format of a loyalty code');
  const codeHash = hashLoyaltyCode(context, code.value);
  const [resolved] = await getTokenQuery(context.database).execute({ restaurantId, codeHash });
  if (!resolved) throw new ApiError(404, 'loyalty_token_unknown', 'token is not a known loyalty code');

  const { expiresAt, boundRestaurantId } = resolved.token;
  if (expiresAt <= context.clock.getCurrentTime()) {
    throw new ApiError(410, 'loyalty_token_expired', 'Code expired, ask the diner to refresh.');
  }
  if (boundRestaurantId !== null && boundRestaurantId !== restaurantId) {
    throw new ApiError(409, 'loyalty_token_used', 'token is bound to another restaurant');
  }
  return resolved;
}
