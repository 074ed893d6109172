import { randomUUID } from 'node:crypto';
import { sendRequest } from '../../../../../dev/server/send-request';
import { INVITATION_FORM, RESTAURANT_SETTINGS, takeLinkPath } from '../../owner/owner-requests';
import { allowEveryone, allowOwners, allowSignedIn, type AccessRow } from '../access-row';

const ALLOW_OWN_RESTAURANT = { ...allowOwners(204), otherOwner: 404 };

async function inviteStaff({ server, owner: { token } }) {
  const email = `${randomUUID()}@example.test`;
  await sendRequest(server, 'POST', '/owner/invitations', { token, body: { email } });
  return email;
}

async function buildConfirmationRequest({ server, diner }) {
  await sendRequest(server, 'POST', '/me/email-confirmation', diner);
  return { path: await takeLinkPath(server, diner.user.email) };
}

const requestInvitationPath = async (fixture) => takeLinkPath(fixture.server, await inviteStaff(fixture));

const createOwnerRow = (route, body?, status = 200) => ({
  route,
  statuses: allowOwners(status),
  buildRequest: () => ({ body }),
});

export const rows: AccessRow[] = [
  { route: 'POST /me/email-confirmation', statuses: allowSignedIn(204) },
  { route: 'GET /confirm-email', statuses: allowEveryone(200), buildRequest: buildConfirmationRequest },
  { route: 'POST /confirm-email', statuses: allowEveryone(200), buildRequest: buildConfirmationRequest },
  { route: 'GET /restaurants/sign-up', statuses: allowSignedIn(200) },
  {
    route: 'POST /restaurants',
    statuses: { ...allowSignedIn(409), diner: 201, otherDiner: 201 },
    buildRequest: () => ({ body: RESTAURANT_SETTINGS }),
  },
  {
    route: 'GET /invitation',
    statuses: allowEveryone(200),
    buildRequest: async (fixture) => ({ path: await requestInvitationPath(fixture) }),
  },
  {
    route: 'POST /invitation',
    statuses: allowEveryone(200),
    buildRequest: async (fixture) => ({ path: await requestInvitationPath(fixture), body: INVITATION_FORM }),
  },
  {
    route: 'DELETE /owner/staff/:id',
    statuses: ALLOW_OWN_RESTAURANT,
    buildRequest: ({ staff }) => ({ path: `/owner/staff/${staff.user.id}` }),
  },
  {
    route: 'DELETE /owner/invitations/:id',
    statuses: ALLOW_OWN_RESTAURANT,
    async buildRequest(fixture) {
      await inviteStaff(fixture);
      const { body } = await sendRequest(fixture.server, 'GET', '/owner/staff', fixture.owner);
      return { path: `/owner/invitations/${body.invitations[0].id}` };
    },
  },
  createOwnerRow('GET /owner/restaurant'),
  createOwnerRow('PATCH /owner/restaurant', { name: 'Luna' }),
  createOwnerRow('GET /owner/staff'),
  createOwnerRow('POST /owner/invitations', { email: 'waiter@example.test' }, 204),
  createOwnerRow('GET /owner/menu'),
  createOwnerRow('GET /owner/menu/review'),
  createOwnerRow('GET /owner/menu/preview'),
  createOwnerRow('GET /owner/menu/publications'),
  createOwnerRow('GET /owner/menu/export'),
  createOwnerRow('POST /owner/menu/edits', { type: 'set_sold_out', dishId: 'd_1', isSoldOut: true }),
  createOwnerRow('POST /owner/menu/publish', { revision: 0 }),
  createOwnerRow('POST /owner/menu/discard', { revision: 0 }),
  createOwnerRow('POST /owner/menu/import/preview', { source: { pastedText: 'Name\nSoup' } }),
  createOwnerRow('POST /owner/menu/import', { dishes: [{ name: 'Soup', contains: [], mayContain: [] }] }),
  createOwnerRow('GET /owner/print/table-cards'),
  createOwnerRow('GET /owner/print/allergen-matrix'),
];
