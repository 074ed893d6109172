import { createUser } from '../../apps/server/src/accounts/users';
import type { LocalServer } from '../server/local-server';

export const DEMO_PASSWORD = 'demo-password-1';

export const DEMO_ACCOUNTS = [
  { email: 'diner@example.test', displayName: 'Demo Diner', role: 'diner', canManageRestaurant: false },
  { email: 'staff@example.test', displayName: 'Demo Staff', role: 'staff', canManageRestaurant: false },
  { email: 'owner@example.test', displayName: 'Demo Owner', role: 'staff', canManageRestaurant: true },
] as const;

export async function seedDemoAccounts(
  { context }: Pick<LocalServer, 'context'>,
  restaurantId: string,
): Promise<void> {
  for (const account of DEMO_ACCOUNTS) {
    await createUser(context.database, {
      ...account,
      password: DEMO_PASSWORD,
      isEmailConfirmed: true,
      restaurantId: account.role === 'staff' ? restaurantId : null,
    });
  }
}
