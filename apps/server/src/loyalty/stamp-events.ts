import { randomUUID } from 'node:crypto';
import type { CardBalance, StampResult } from '@menu/contract';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { stampCards, stampEvents, type StampCardRow } from './schema';

type NewStampEvent = Omit<
  typeof stampEvents.$inferInsert,
  'id' | 'cardId' | 'sequenceNumber' | keyof CardBalance
>;

interface CardChange {
  event: NewStampEvent;
  balance: CardBalance;
  visitTimes: Partial<Pick<StampCardRow, 'lastVisitAt' | 'lastAddedAt'>>;
}

export function getBalance({ stamps, stampsForReward, rewardsReady }: CardBalance): CardBalance {
  return { stamps, stampsForReward, rewardsReady };
}

export function convertEventToResult(event: CardBalance & { id: string; cardId: string }): StampResult {
  return { ...getBalance(event), cardId: event.cardId, eventId: event.id };
}

/** Appends an event and updates the card in one statement. The caller holds the lock on `card`. */
export async function appendStampEvent(
  transaction: Transaction,
  card: StampCardRow,
  { event, balance, visitTimes }: CardChange,
): Promise<StampResult> {
  const row = {
    ...event,
    ...balance,
    id: randomUUID(),
    cardId: card.id,
    sequenceNumber: card.eventCount + 1,
  };
  const insertedEvent = transaction.$with('inserted_event').as(transaction.insert(stampEvents).values(row));
  await transaction
    .with(insertedEvent)
    .update(stampCards)
    .set({ ...balance, ...visitTimes, eventCount: row.sequenceNumber })
    .where(eq(stampCards.id, card.id));
  return convertEventToResult(row);
}
