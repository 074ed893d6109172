export const MIN_STAMP_DELTA = 1;
export const MAX_STAMP_DELTA = 5;

export interface CardBalance {
  stamps: number;
  /** The target of the current cycle, which can be lower than the restaurant's present one. */
  stampsForReward: number;
  rewardsReady: number;
}

export const STAMP_EVENT_TYPES = ['add', 'redeem', 'undo'] as const;

export type StampEventType = (typeof STAMP_EVENT_TYPES)[number];

export interface ReplayableStampEvent {
  id: string;
  type: StampEventType;
  delta: number;
  /** The restaurant's `stampsForReward` when the event was recorded. */
  restaurantTarget: number;
  reversedEventId: string | null;
}

export function createEmptyBalance(restaurantTarget: number): CardBalance {
  return { stamps: 0, stampsForReward: restaurantTarget, rewardsReady: 0 };
}

/** A lower `restaurantTarget` applies to this add; a higher one applies from the next cycle. */
export function addStamps(balance: CardBalance, delta: number, restaurantTarget: number): CardBalance {
  if (!Number.isInteger(delta) || delta < MIN_STAMP_DELTA || delta > MAX_STAMP_DELTA) {
    throw new RangeError(
      `delta must be an integer from ${MIN_STAMP_DELTA} to ${MAX_STAMP_DELTA}, received ${delta}`,
    );
  }
  const currentTarget = Math.min(balance.stampsForReward, restaurantTarget);
  const stampCount = balance.stamps + delta;
  if (stampCount < currentTarget) {
    return { stamps: stampCount, stampsForReward: currentTarget, rewardsReady: balance.rewardsReady };
  }
  const surplus = stampCount - currentTarget;
  return {
    stamps: surplus % restaurantTarget,
    stampsForReward: restaurantTarget,
    rewardsReady: balance.rewardsReady + 1 + Math.floor(surplus / restaurantTarget),
  };
}

export function redeemReward({ stamps, stampsForReward, rewardsReady }: CardBalance): CardBalance {
  if (rewardsReady < 1) throw new RangeError(`rewardsReady must be at least 1, received ${rewardsReady}`);
  return { stamps, stampsForReward, rewardsReady: rewardsReady - 1 };
}

/** Recomputes a card from all of its events, oldest first. */
export function replayStampEvents(events: readonly ReplayableStampEvent[]): CardBalance {
  const [firstEvent] = events;
  if (!firstEvent) throw new RangeError('events must not be empty');
  const reversedEventIds = new Set(events.map((event) => event.reversedEventId));
  let balance = createEmptyBalance(firstEvent.restaurantTarget);
  for (const event of events) {
    if (reversedEventIds.has(event.id)) continue;
    if (event.type === 'add') balance = addStamps(balance, event.delta, event.restaurantTarget);
    if (event.type === 'redeem') balance = redeemReward(balance);
  }
  return balance;
}
