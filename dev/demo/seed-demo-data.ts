import { restaurants } from '../../apps/server/src/restaurants/schema';
import type { LocalServer } from '../server/local-server';
import { SAKURA } from './restaurants/sakura';
import { SOLE } from './restaurants/sole';
import { TAPAS } from './restaurants/tapas';
import { seedDemoAccounts } from './seed-demo-accounts';
import { seedRestaurant } from './seed-restaurant';

export const DEMO_RESTAURANTS = [SOLE, TAPAS, SAKURA];

/** Loads the demo restaurants and accounts, unless the database already has a restaurant. */
export async function seedDemoData(server: Pick<LocalServer, 'context'>): Promise<void> {
  if ((await server.context.database.$count(restaurants)) > 0) return;
  for (const restaurant of DEMO_RESTAURANTS) {
    const restaurantId = await seedRestaurant(server.context, restaurant);
    if (restaurant === SOLE) await seedDemoAccounts(server, restaurantId);
  }
}
