import { eq } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../database/database';
import { getOnlyRow } from '../database/rows';
import { restaurants } from './schema';

export type Restaurant = typeof restaurants.$inferSelect;

export async function getRestaurant(executor: QueryExecutor, restaurantId: string): Promise<Restaurant> {
  return getOnlyRow(await executor.select().from(restaurants).where(eq(restaurants.id, restaurantId)));
}

/** Serialises the changes to one restaurant's draft, menu and staff. Reads and foreign-key checks do not wait. */
export async function lockRestaurant(transaction: Transaction, restaurantId: string): Promise<Restaurant> {
  return getOnlyRow(
    await transaction.select().from(restaurants).where(eq(restaurants.id, restaurantId)).for('no key update'),
  );
}
