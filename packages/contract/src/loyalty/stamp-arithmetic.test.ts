import { describe, expect, it } from 'vitest';
import { addStamps, redeemReward, replayStampEvents } from './stamp-arithmetic';

function createBalance(stamps, stampsForReward, rewardsReady = 0) {
  return { stamps, stampsForReward, rewardsReady };
}

function addOneAtATime(start, delta, target) {
  const balance = createBalance(start, target);
  for (let index = 0; index < delta; index += 1) {
    balance.stamps += 1;
    if (balance.stamps === target) {
      balance.stamps = 0;
      balance.rewardsReady += 1;
    }
  }
  return balance;
}

describe('addStamps', () => {
  it('equals adding one stamp at a time, for every start, delta and target', () => {
    for (let target = 3; target <= 20; target += 1) {
      for (let start = 0; start < target; start += 1) {
        for (let delta = 1; delta <= 5; delta += 1) {
          expect(addStamps(createBalance(start, target), delta, target)).toEqual(
            addOneAtATime(start, delta, target),
          );
        }
      }
    }
  });

  it('gives 1/3 and two rewards for 2/3 plus 5', () => {
    expect(addStamps(createBalance(2, 3), 5, 3)).toEqual(createBalance(1, 3, 2));
  });

  it('keeps the target of the current cycle when the restaurant raises it', () => {
    expect(addStamps(createBalance(3, 5), 1, 12)).toEqual(createBalance(4, 5));
  });

  it('applies a raised target from the next cycle', () => {
    expect(addStamps(createBalance(2, 3), 5, 12)).toEqual(createBalance(4, 12, 1));
  });

  it('applies a lowered target to the next add', () => {
    expect(addStamps(createBalance(8, 10), 1, 4)).toEqual(createBalance(1, 4, 2));
  });

  it.each([0, 6, -1, 1.5, NaN])('rejects delta %s', (delta) => {
    expect(() => addStamps(createBalance(0, 10), delta, 10)).toThrow(`received ${delta}`);
  });
});

describe('redeemReward', () => {
  it('takes one reward and keeps the stamps', () => {
    expect(redeemReward(createBalance(4, 10, 2))).toEqual(createBalance(4, 10, 1));
  });

  it('rejects a card without a reward', () => {
    expect(() => redeemReward(createBalance(9, 10))).toThrow('rewardsReady must be at least 1');
  });
});

describe('replayStampEvents', () => {
  it('skips a reversed event', () => {
    const events = [
      { id: 'a', type: 'add', delta: 2, restaurantTarget: 3, reversedEventId: null },
      { id: 'b', type: 'add', delta: 5, restaurantTarget: 3, reversedEventId: null },
      { id: 'c', type: 'undo', delta: -5, restaurantTarget: 3, reversedEventId: 'b' },
    ] as const;
    expect(replayStampEvents(events)).toEqual(createBalance(2, 3));
  });
});
