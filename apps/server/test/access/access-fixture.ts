import { createTestAccount } from '../../../../dev/accounts/create-test-account';
import { createTestRestaurant } from '../../../../dev/accounts/create-test-restaurant';
import type { TestServer } from '../../../../dev/server/test-server';
import { buildProfile, putProfile } from '../profile/profile-requests';

/** A word that occurs only in the profile of `diner`. */
export const PROFILE_MARKER = 'zzmarkerfruit';

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;

/** Two restaurants with published menus, each with a staff user and an owner, and two diners. */
export async function createAccessFixture(server: TestServer) {
  const [restaurant, otherRestaurant] = await Promise.all([
    createTestRestaurant(server),
    createTestRestaurant(server),
  ]);
  const accountFields = [
    {},
    {},
    { restaurantId: restaurant.id },
    { restaurantId: otherRestaurant.id },
    { restaurantId: restaurant.id, canManageRestaurant: true },
    { restaurantId: otherRestaurant.id, canManageRestaurant: true },
  ];
  const [diner, otherDiner, staff, otherStaff, owner, otherOwner] = await Promise.all(
    accountFields.map((fields) => createTestAccount(server, { ...fields, isEmailConfirmed: true })),
  );
  const { body } = await putProfile(server, diner, null, buildProfile([PROFILE_MARKER]));
  const profileRevision: string = body.revision;
  return {
    server,
    restaurant,
    otherRestaurant,
    diner,
    otherDiner,
    staff,
    otherStaff,
    owner,
    otherOwner,
    profileRevision,
  };
}
