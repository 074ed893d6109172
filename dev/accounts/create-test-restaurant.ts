import { randomInt } from 'node:crypto';
import { GENERATED_MENU_CODE_LENGTH, MENU_CODE_ALPHABET } from '@menu/contract';
import type { ServerContext } from '../../apps/server/src/context';
import type { DemoRestaurant } from '../demo/demo-restaurant';
import { SOLE } from '../demo/restaurants/sole';
import { seedRestaurant } from '../demo/seed-restaurant';

/** Seeds a copy of the Italian demo restaurant under a random menu code. */
export async function createTestRestaurant(
  { context }: { context: ServerContext },
  fields: Partial<Omit<DemoRestaurant, 'menuCode'>> = {},
): Promise<{ id: string; menuCode: string }> {
  const menuCode = Array.from({ length: GENERATED_MENU_CODE_LENGTH }, () =>
    MENU_CODE_ALPHABET.charAt(randomInt(MENU_CODE_ALPHABET.length)),
  ).join('');
  return { id: await seedRestaurant(context, { ...SOLE, ...fields, menuCode }), menuCode };
}
