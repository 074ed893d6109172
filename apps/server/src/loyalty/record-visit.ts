import {
  addStamps,
  DUPLICATE_STAMP_WINDOW_MS,
  redeemReward,
  type AddStampsRequest,
  type StampResult,
} from '@menu/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { getOnlyRow } from '../database/rows';
import { ApiError } from '../http/api-error';
import type { IdempotencyHashes } from './idempotency';
import { bindToken, type ResolvedToken, type StaffIdentity } from './loyalty-tokens';
import { matchUnreversedEvents } from './reverse-stamp-event';
import { stampCards, stampEvents, type StampCardRow } from './schema';
import { appendStampEvent } from './stamp-events';

export interface Visit {
  staff: StaffIdentity;
  resolved: ResolvedToken;
  hashes: IdempotencyHashes;
  now: Date;
}

/** Creates the card if needed. The no-op update locks an existing row and returns its latest version. */
async function lockCard(transaction: Transaction, { staff, resolved }: Visit): Promise<StampCardRow> {
  const rows = await transaction
    .insert(stampCards)
    .values({
      userId: resolved.token.userId,
      restaurantId: staff.restaurantId,
      stampsForReward: resolved.restaurant.stampsForReward,
    })
    .onConflictDoUpdate({
      target: [stampCards.userId, stampCards.restaurantId],
      set: { eventCount: sql`${stampCards.eventCount}` },
    })
    .returning();
  return getOnlyRow(rows);
}

function getEventFields({ staff, resolved, hashes, now }: Visit): IdempotencyHashes & {
  staffUserId: string;
  loyaltyTokenId: string;
  restaurantTarget: number;
  createdAt: Date;
} {
  return {
    ...hashes,
    staffUserId: staff.staffUserId,
    loyaltyTokenId: resolved.token.id,
    restaurantTarget: resolved.restaurant.stampsForReward,
    createdAt: now,
  };
}

export async function recordAdd(
  transaction: Transaction,
  visit: Visit,
  { delta, confirmDuplicate }: AddStampsRequest,
): Promise<StampResult> {
  const { staff, resolved, now } = visit;
  const card = await lockCard(transaction, visit);
  await bindToken(transaction, resolved.token, staff.restaurantId);
  const isDuplicate =
    card.lastAddedAt && now.getTime() - card.lastAddedAt.getTime() < DUPLICATE_STAMP_WINDOW_MS;
  if (isDuplicate && !confirmDuplicate) {
    throw new ApiError(
      409,
      'duplicate_stamp',
      'The card was stamped within 2 minutes; resend with confirmDuplicate',
    );
  }
  return appendStampEvent(transaction, card, {
    event: { ...getEventFields(visit), type: 'add', delta },
    balance: addStamps(card, delta, resolved.restaurant.stampsForReward),
    visitTimes: { lastVisitAt: now, lastAddedAt: now },
  });
}

export async function recordRedeem(transaction: Transaction, visit: Visit): Promise<StampResult> {
  const { staff, resolved, now } = visit;
  const card = await lockCard(transaction, visit);
  await bindToken(transaction, resolved.token, staff.restaurantId);
  if (card.rewardsReady < 1)
    throw new ApiError(409, 'no_reward_ready', 'rewardsReady must be at least 1, is 0');
  const tokenRedeemCount = await transaction.$count(
    stampEvents,
    and(
      matchUnreversedEvents(transaction, card.id),
      eq(stampEvents.type, 'redeem'),
      eq(stampEvents.loyaltyTokenId, resolved.token.id),
    ),
  );
  if (tokenRedeemCount > 0)
    throw new ApiError(409, 'loyalty_token_used', 'token has already redeemed a reward');
  return appendStampEvent(transaction, card, {
    event: { ...getEventFields(visit), type: 'redeem', delta: 0 },
    balance: redeemReward(card),
    visitTimes: { lastVisitAt: now },
  });
}
