import { randomUUID } from 'node:crypto';
import type { Session } from '@menu/contract';
import { hashNewPassword } from '../../apps/server/src/accounts/passwords';
import { users } from '../../apps/server/src/accounts/schema';
import { createSession } from '../../apps/server/src/accounts/sessions';
import type { NewUser } from '../../apps/server/src/accounts/users';
import type { ServerContext } from '../../apps/server/src/context';
import { getOnlyRow } from '../../apps/server/src/database/rows';
import { DEMO_PASSWORD } from '../demo/seed-demo-accounts';

let demoPasswordHash: Promise<string> | undefined;

/** Creates a signed-in diner, or a staff user if `fields` has a `restaurantId`, with the demo password. */
export async function createTestAccount(
  { context }: { context: ServerContext },
  fields: Partial<Omit<NewUser, 'password'>> = {},
): Promise<Session> {
  const email = fields.email ?? `${randomUUID()}@example.test`;
  demoPasswordHash ??= hashNewPassword(DEMO_PASSWORD, email);
  const rows = await context.database
    .insert(users)
    .values({
      displayName: 'Test User',
      role: fields.restaurantId ? 'staff' : 'diner',
      ...fields,
      email,
      passwordHash: await demoPasswordHash,
    })
    .returning();
  return createSession(context, getOnlyRow(rows));
}
