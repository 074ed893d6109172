import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../apps/server/src/database/rows';
import type { MenuContent } from '../../apps/server/src/menus/menu-content';
import { publishMenu } from '../../apps/server/src/menus/publish-menu';
import { restaurants } from '../../apps/server/src/restaurants/schema';
import { accountTestCommands } from '../accounts/test-commands';
import type { DemoRestaurant } from '../demo/demo-restaurant';
import { seedRestaurant } from '../demo/seed-restaurant';
import type { TestServer } from './test-server';

/** What a test can ask of a server in another process. Arguments and results are sent as JSON. */
export const testServerCommands = {
  ...accountTestCommands,
  advanceTime: (server: TestServer, durationMs: number): void => server.clock.advanceTime(durationMs),
  resetTime: (server: TestServer): void => server.clock.resetTime(),
  listLogLines: (server: TestServer): string[] => server.logLines,
  seedRestaurant: (server: TestServer, restaurant: DemoRestaurant): Promise<string> =>
    seedRestaurant(server.context, restaurant),

  async publishMenu({ context }: TestServer, menuCode: string, content: MenuContent): Promise<void> {
    const { database, clock } = context;
    const { id } = getOnlyRow(
      await database.select().from(restaurants).where(eq(restaurants.menuCode, menuCode)),
    );
    await publishMenu(database, { restaurantId: id, content, publishedAt: clock.getCurrentTime() });
  },

  async runQuery(server: TestServer, text: string, values: unknown[] = []): Promise<unknown[]> {
    const { rows } = await server.context.database.$client.query(text, values);
    return rows;
  },
};

export type TestServerCommands = typeof testServerCommands;

export interface CommandRequest {
  id: number;
  name: keyof TestServerCommands;
  args: unknown[];
}

export interface CommandResponse {
  id: number;
  result?: unknown;
  errorMessage?: string;
}
