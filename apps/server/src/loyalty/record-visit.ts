import {
  addStamps,
  createEmptyBalance,
  DUPLICATE_STAMP_WINDOW_MS,
  redeemReward,
  type AddStampsRequest,
  type StampResult,
} from '@menu/contract';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import type { IdempotencyHashes } from './idempotency';
import type { ResolvedToken, StaffIdentity } from './loyalty-tokens';
import { stampEvents } from './schema';
import { appendStampEvent, matchUnreversedEvents, type CardState, type NewStampEvent } from './stamp-events';

export interface Visit extends StaffIdentity, ResolvedToken {
  hashes: IdempotencyHashes;
  now: Date;
}

function createEmptyCard({ token, restaurantId, restaurant }: Visit): CardState {
  return {
    ...createEmptyBalance(restaurant.stampsForReward),
    userId: token.userId,
    restaurantId,
    eventCount: 0,
    lastVisitAt: null,
    lastAddedAt: null,
  };
}

function buildEvent(visit: Visit, type: 'add' | 'redeem', delta: number): NewStampEvent {
  return {
    ...visit.hashes,
    type,
    delta,
    staffUserId: visit.staffUserId,
    loyaltyTokenId: visit.token.id,
    restaurantTarget: visit.restaurant.stampsForReward,
    createdAt: visit.now,
  };
}

export async function recordAdd(
  database: Database,
  visit: Visit,
  { delta, confirmDuplicate }: AddStampsRequest,
): Promise<StampResult | undefined> {
  const { restaurant, now } = visit;
  const card = visit.card ?? createEmptyCard(visit);
  const isDuplicate =
    card.lastAddedAt && now.getTime() - card.lastAddedAt.getTime() < DUPLICATE_STAMP_WINDOW_MS;
  if (isDuplicate && !confirmDuplicate) {
    throw new ApiError(
      409,
      'duplicate_stamp',
      'The card was stamped within 2 minutes; resend with confirmDuplicate',
    );
  }
  const changes = {
    ...addStamps(card, delta, restaurant.stampsForReward),
    lastVisitAt: now,
    lastAddedAt: now,
  };
  return appendStampEvent(database, card, changes, buildEvent(visit, 'add', delta));
}

export async function recordRedeem(database: Database, visit: Visit): Promise<StampResult | undefined> {
  const { card, token, now } = visit;
  if (!card || card.rewardsReady < 1)
    throw new ApiError(409, 'no_reward_ready', 'The card has rewardsReady 0');
  const tokenRedeemCount = await database.$count(
    stampEvents,
    and(
      matchUnreversedEvents(database, card.id),
      eq(stampEvents.type, 'redeem'),
      eq(stampEvents.loyaltyTokenId, token.id),
    ),
  );
  if (tokenRedeemCount > 0)
    throw new ApiError(409, 'loyalty_token_used', 'token has already redeemed a reward');
  const changes = { ...redeemReward(card), lastVisitAt: now };
  return appendStampEvent(database, card, changes, buildEvent(visit, 'redeem', 0));
}
