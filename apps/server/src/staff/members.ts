import type { StaffList } from '@menu/contract';
import { and, desc, eq } from 'drizzle-orm';
import { users } from '../accounts/schema';
import type { QueryExecutor } from '../database/database';
import { ApiError } from '../http/api-error';
import type { OwnerScope } from '../restaurants/owner-transaction';

export function listMembers(executor: QueryExecutor, restaurantId: string): Promise<StaffList['members']> {
  const { id, email, displayName, canManageRestaurant } = users;
  return executor
    .select({ id, email, displayName, canManageRestaurant })
    .from(users)
    .where(eq(users.restaurantId, restaurantId))
    .orderBy(desc(canManageRestaurant), displayName);
}

/** The account becomes a diner's. Access is read from the database on each request, so this applies at once. */
export async function removeMember({ transaction, restaurant }: OwnerScope, memberId: string): Promise<void> {
  const members = await listMembers(transaction, restaurant.id);
  if (!members.some(({ id }) => id === memberId)) {
    throw new ApiError(404, 'not_found', `The restaurant has no member ${memberId}`);
  }
  if (!members.some(({ id, canManageRestaurant }) => id !== memberId && canManageRestaurant)) {
    throw new ApiError(409, 'last_owner', 'A restaurant must keep at least one owner');
  }
  await transaction
    .update(users)
    .set({ role: 'diner', restaurantId: null, canManageRestaurant: false })
    .where(and(eq(users.id, memberId), eq(users.restaurantId, restaurant.id)));
}
