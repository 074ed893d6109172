import type { LocalServer } from '../server/local-server';

export async function seedDemoAccounts(_server: LocalServer, _restaurantId: string): Promise<void> {}
