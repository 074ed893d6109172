import type { User } from '@menu/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/database';
import { mailedLinks } from '../mail/schema';
import { restaurants } from '../restaurants/schema';
import { users } from './schema';

/** Nobody could correct the allergens of a menu without an owner, so it must not stay published. */
async function suspendRestaurantWithoutOwner(
  transaction: Transaction,
  restaurantId: string,
  now: Date,
): Promise<void> {
  // The lock serialises two owners who delete their accounts at the same time.
  await transaction.select().from(restaurants).where(eq(restaurants.id, restaurantId)).for('no key update');
  const ownerCount = await transaction.$count(
    users,
    and(eq(users.restaurantId, restaurantId), eq(users.canManageRestaurant, true)),
  );
  if (ownerCount > 0) return;
  await transaction
    .update(restaurants)
    .set({ suspendedAt: now })
    .where(and(eq(restaurants.id, restaurantId), isNull(restaurants.suspendedAt)));
}

/** Foreign keys delete the user's own rows and clear the user from rows that belong to others. */
export async function deleteAccount({ database, clock }: ServerContext, user: User): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction.delete(mailedLinks).where(eq(mailedLinks.email, user.email));
    await transaction.delete(users).where(eq(users.id, user.id));
    if (user.restaurantId && user.canManageRestaurant) {
      await suspendRestaurantWithoutOwner(transaction, user.restaurantId, clock.getCurrentTime());
    }
  });
}
