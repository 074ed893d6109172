import type { User } from '@menu/contract';
import { eq, isNotNull } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { ApiError } from '../http/api-error';
import { restaurants } from '../restaurants/schema';
import { hashNewPassword } from './passwords';
import { users } from './schema';

/** The columns of a `User`. The query must left-join `restaurants`. */
export const userColumns = {
  id: users.id,
  role: users.role,
  displayName: users.displayName,
  email: users.email,
  isEmailConfirmed: users.isEmailConfirmed,
  uiLanguage: users.uiLanguage,
  createdAt: users.createdAt,
  restaurantId: users.restaurantId,
  restaurantName: restaurants.name,
  isRestaurantSuspended: isNotNull(restaurants.suspendedAt).mapWith(Boolean),
  canManageRestaurant: users.canManageRestaurant,
};

export function convertUserRow(row: Omit<User, 'createdAt'> & { createdAt: Date }): User {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function getUser(database: QueryExecutor, userId: string): Promise<User> {
  const [row] = await database
    .select(userColumns)
    .from(users)
    .leftJoin(restaurants, eq(restaurants.id, users.restaurantId))
    .where(eq(users.id, userId));
  if (!row) throw new ApiError(401, 'unauthenticated', 'The account has been deleted');
  return convertUserRow(row);
}

export type NewUser = Omit<typeof users.$inferInsert, 'passwordHash'> & { password: string };
export type UserRow = typeof users.$inferSelect;

export async function createUser(
  database: QueryExecutor,
  { password, ...fields }: NewUser,
): Promise<UserRow> {
  const passwordHash = await hashNewPassword(password, fields.email);
  const [user] = await database
    .insert(users)
    .values({ ...fields, passwordHash })
    .onConflictDoNothing({ target: users.email })
    .returning();
  if (!user) throw new ApiError(409, 'email_taken', 'email already belongs to an account');
  return user;
}

export async function findUserByEmail(database: QueryExecutor, email: string): Promise<UserRow | undefined> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user;
}
