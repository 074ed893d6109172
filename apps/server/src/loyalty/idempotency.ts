import type { StampResult } from '@menu/contract';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/database';
import { isUniqueViolation } from '../database/database-errors';
import { ApiError } from '../http/api-error';
import { hashToken } from '../tokens/random-token';
import { stampEvents } from './schema';
import { convertEventToResult } from './stamp-events';

/** Stored on the event. A unique index on `idempotencyKeyHash` makes a second write fail. */
export interface IdempotencyHashes {
  idempotencyKeyHash?: string;
  requestHash?: string;
}

interface IdempotentRequest {
  restaurantId: string;
  idempotencyKey: string | undefined;
  /** The values that must be equal for a request to count as a retry. */
  parameters: readonly unknown[];
}

/**
 * Runs `writeEvent` at most once per restaurant and key. The stored result takes precedence over
 * every refusal, such as expiry and the duplicate rule. It is read only after a refusal, which saves
 * first attempts a query and also covers a retry that races the original request.
 */
export async function writeIdempotently(
  database: Database,
  { restaurantId, idempotencyKey, parameters }: IdempotentRequest,
  writeEvent: (hashes: IdempotencyHashes) => Promise<StampResult>,
): Promise<StampResult> {
  if (idempotencyKey === undefined) return writeEvent({});
  const idempotencyKeyHash = hashToken(`${restaurantId}:${idempotencyKey}`);
  const requestHash = hashToken(JSON.stringify([idempotencyKey, ...parameters]));
  try {
    return await writeEvent({ idempotencyKeyHash, requestHash });
  } catch (error) {
    if (!(error instanceof ApiError || isUniqueViolation(error))) throw error;
    const [event] = await database
      .select()
      .from(stampEvents)
      .where(eq(stampEvents.idempotencyKeyHash, idempotencyKeyHash));
    if (!event) throw error;
    if (event.requestHash !== requestHash) {
      throw new ApiError(422, 'idempotency_key_reused', 'Idempotency-Key was used for a different request');
    }
    return convertEventToResult(event);
  }
}
