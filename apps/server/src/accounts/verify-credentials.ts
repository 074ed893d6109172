import type { SignInRequest } from '@menu/contract';
import type { ServerContext } from '../context';
import { verifyPassword } from './passwords';
import { clearPasswordAttempts, limitPasswordAttempts } from './rate-limits';
import { findUserByEmail, type UserRow } from './users';

/** Resolves to undefined for an unknown `email` and for a wrong `password` alike. */
export async function verifyCredentials(
  context: ServerContext,
  { email, password }: SignInRequest,
  network: string,
): Promise<UserRow | undefined> {
  await limitPasswordAttempts(context, email, network);
  const user = await findUserByEmail(context.database, email);
  if (!(await verifyPassword(password, user?.passwordHash))) return undefined;
  await clearPasswordAttempts(context, email, network);
  return user;
}
