import { GENERATED_MENU_CODE_LENGTH, MENU_CODE_ALPHABET, type RestaurantSettings } from '@menu/contract';
import { and, eq } from 'drizzle-orm';
import { customAlphabet } from 'nanoid';
import { users } from '../accounts/schema';
import type { Database, Transaction } from '../database/database';
import { ApiError } from '../http/api-error';
import type { Restaurant } from './queries';
import { restaurants } from './schema';

const generateMenuCode = customAlphabet(MENU_CODE_ALPHABET, GENERATED_MENU_CODE_LENGTH);

/** Retries with another code when the generated one is taken. */
async function insertRestaurant(transaction: Transaction, settings: RestaurantSettings): Promise<Restaurant> {
  const [restaurant] = await transaction
    .insert(restaurants)
    .values({ ...settings, menuCode: generateMenuCode() })
    .onConflictDoNothing({ target: restaurants.menuCode })
    .returning();
  return restaurant ?? insertRestaurant(transaction, settings);
}

export function createRestaurant(
  database: Database,
  ownerId: string,
  settings: RestaurantSettings,
): Promise<Restaurant> {
  return database.transaction(async (transaction) => {
    const restaurant = await insertRestaurant(transaction, settings);
    const { rowCount } = await transaction
      .update(users)
      .set({ role: 'staff', restaurantId: restaurant.id, canManageRestaurant: true })
      .where(and(eq(users.id, ownerId), eq(users.role, 'diner')));
    if (rowCount === 0) throw new ApiError(409, 'already_staff', 'The user already belongs to a restaurant');
    return restaurant;
  });
}
