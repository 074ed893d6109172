import type { FastifyRequest } from 'fastify';
import { getRestaurantId, getSignedInUser } from '../accounts/access-control';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/database';
import { lockRestaurant, type Restaurant } from './queries';

/** Owner routes take the restaurant from the session, never from the request, so they cannot reach another one. */
export const OWNER_ACCESS = { access: 'owner' } as const;

export interface OwnerScope {
  transaction: Transaction;
  /** Locked until `transaction` ends. */
  restaurant: Restaurant;
  userId: string;
  now: Date;
}

export function runOwnerTransaction<Result>(
  { database, clock }: ServerContext,
  request: FastifyRequest,
  runInScope: (scope: OwnerScope) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const restaurant = await lockRestaurant(transaction, getRestaurantId(request));
    return runInScope({
      transaction,
      restaurant,
      userId: getSignedInUser(request).id,
      now: clock.getCurrentTime(),
    });
  });
}
