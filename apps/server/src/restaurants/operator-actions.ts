import { and, eq, sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import type { Database } from '../database/database';
import { StartupError } from '../startup-error';
import { restaurants } from './schema';

interface RestaurantListing {
  menuCode: string;
  name: string;
  suspendedAt: Date | null;
  ownerEmails: string | null;
}

export function listRestaurants(database: Database, menuCode?: string): Promise<RestaurantListing[]> {
  return database
    .select({
      menuCode: restaurants.menuCode,
      name: restaurants.name,
      suspendedAt: restaurants.suspendedAt,
      ownerEmails: sql<string | null>`string_agg(${users.email}, ', ')`,
    })
    .from(restaurants)
    .leftJoin(users, and(eq(users.restaurantId, restaurants.id), eq(users.canManageRestaurant, true)))
    .where(menuCode === undefined ? undefined : eq(restaurants.menuCode, menuCode))
    .groupBy(restaurants.id)
    .orderBy(restaurants.createdAt);
}

/** Suspends the restaurant, or resumes it when `suspendedAt` is null. */
export async function setSuspension(
  database: Database,
  menuCode: string,
  suspendedAt: Date | null,
): Promise<void> {
  const [restaurant] = await listRestaurants(database, menuCode);
  if (!restaurant) throw new StartupError(`No restaurant has the menu code ${menuCode}`);
  if (suspendedAt === null && restaurant.ownerEmails === null) {
    throw new StartupError(
      `Restaurant ${menuCode} cannot be resumed: it has no owner to keep its allergens correct`,
    );
  }
  await database.update(restaurants).set({ suspendedAt }).where(eq(restaurants.menuCode, menuCode));
}
