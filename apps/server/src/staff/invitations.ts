import { RESTAURANT_LIMITS, type StaffInvitationRequest, type StaffList } from '@menu/contract';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { findUserByEmail } from '../accounts/users';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { queueMailedLink, type MailedLink, type MailedLinkKind } from '../mail/mailed-links';
import { mailedLinks } from '../mail/schema';
import { enforceRateLimit, type RateLimit } from '../rate-limits/rate-limit';
import type { Restaurant } from '../restaurants/queries';
import { translateOwnerText } from '../restaurants/texts';
import { listMembers } from './members';

const DAY_MS = 24 * 3_600_000;
const INVITATION_LIMIT_PER_RESTAURANT: RateLimit = {
  name: 'staff-invitation',
  maxAttempts: 50,
  windowMs: DAY_MS,
};

export const STAFF_INVITATION_LINK: MailedLinkKind = {
  purpose: 'staff_invitation',
  path: '/invitation',
  lifetimeMs: 7 * DAY_MS,
  composeMail: ({ language, payload }, url) => ({
    subject: translateOwnerText(language, 'invitationTitle', payload),
    text: translateOwnerText(language, 'invitationMailBody', { ...payload, url }),
  }),
};

export function isOwnerInvitation({ payload }: MailedLink): boolean {
  return payload.access === 'owner';
}

function matchInvitations(restaurantId: string, condition: SQL): SQL | undefined {
  return and(
    eq(mailedLinks.restaurantId, restaurantId),
    eq(mailedLinks.purpose, STAFF_INVITATION_LINK.purpose),
    condition,
  );
}

export async function listInvitations(
  { database, clock }: ServerContext,
  restaurantId: string,
): Promise<StaffList['invitations']> {
  const links = await database
    .select()
    .from(mailedLinks)
    .where(matchInvitations(restaurantId, gt(mailedLinks.expiresAt, clock.getCurrentTime())))
    .orderBy(mailedLinks.email);
  return links.map((link) => ({
    id: link.id,
    email: link.email,
    canManageRestaurant: isOwnerInvitation(link),
  }));
}

/** Replaces any earlier invitation of that address. The result does not reveal whether it has an account. */
export async function sendInvitation(
  context: ServerContext,
  restaurant: Restaurant,
  { email, canManageRestaurant }: StaffInvitationRequest,
): Promise<void> {
  const { database } = context;
  const members = await listMembers(database, restaurant.id);
  if (members.some((member) => member.email === email)) {
    throw new ApiError(409, 'already_staff', 'email belongs to a member of this restaurant');
  }
  const otherInvitations = (await listInvitations(context, restaurant.id)).filter(
    (invitation) => invitation.email !== email,
  );
  if (members.length + otherInvitations.length >= RESTAURANT_LIMITS.staffCount) {
    throw new ApiError(
      409,
      'staff_limit_exceeded',
      `A restaurant has at most ${RESTAURANT_LIMITS.staffCount} members and invitations`,
    );
  }
  await enforceRateLimit(context, INVITATION_LIMIT_PER_RESTAURANT, restaurant.id);

  const invitee = await findUserByEmail(database, email);
  await database.delete(mailedLinks).where(matchInvitations(restaurant.id, eq(mailedLinks.email, email)));
  await queueMailedLink(context, STAFF_INVITATION_LINK, {
    email,
    language: invitee?.uiLanguage ?? restaurant.menuLanguage,
    restaurantId: restaurant.id,
    payload: { restaurantName: restaurant.name, access: canManageRestaurant ? 'owner' : 'staff' },
  });
}

export async function cancelInvitation(
  { database }: ServerContext,
  restaurantId: string,
  invitationId: string,
): Promise<void> {
  const { rowCount } = await database
    .delete(mailedLinks)
    .where(matchInvitations(restaurantId, eq(mailedLinks.id, invitationId)));
  if (rowCount === 0)
    throw new ApiError(404, 'not_found', `The restaurant has no invitation ${invitationId}`);
}
