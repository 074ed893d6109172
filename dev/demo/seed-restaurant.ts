import type { ServerContext } from '../../apps/server/src/context';
import { getOnlyRow } from '../../apps/server/src/database/rows';
import { publishMenu } from '../../apps/server/src/menus/publish-menu';
import { restaurants } from '../../apps/server/src/restaurants/schema';
import type { DemoRestaurant } from './demo-restaurant';

/** Creates a restaurant with a fixed menu code, publishes its menu, and returns the restaurant's id. */
export async function seedRestaurant(
  { database, clock }: ServerContext,
  { content, ...restaurant }: DemoRestaurant,
): Promise<string> {
  const { id } = getOnlyRow(await database.insert(restaurants).values(restaurant).returning());
  await publishMenu(database, { restaurantId: id, content, publishedAt: clock.getCurrentTime() });
  return id;
}
