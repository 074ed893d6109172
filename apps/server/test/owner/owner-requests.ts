import { createDraftDish } from '@menu/contract';
import { computeVerdict, createAllergyItem } from '@menu/food';
import { createTestAccount } from '../../../../dev/accounts/create-test-account';
import { sendRequest } from '../../../../dev/server/send-request';

export const RESTAURANT_SETTINGS = {
  name: 'The Anchor',
  menuLanguage: 'en',
  currency: 'GBP',
  stampsForReward: 8,
  rewardText: 'A free coffee',
};
export const INVITATION_FORM = { displayName: 'Sam', password: 'table-nine-by-window' };

export async function takeLinkPath(server, email) {
  const { link } = await server.standIns.mailCatcher.takeMail(email);
  return link.slice(server.url.length);
}

/** Signs a restaurant up, and returns a client for its owner's routes. */
export async function createOwnerClient(server, settings = {}) {
  const { token, user } = await createTestAccount(server, { isEmailConfirmed: true, displayName: 'Robin' });
  const sendOwnerRequest = (method, path, body?) => sendRequest(server, method, path, { token, body });
  const { body: restaurant } = await sendOwnerRequest('POST', '/restaurants', {
    ...RESTAURANT_SETTINGS,
    ...settings,
  });
  const getJson = async (path) => (await sendOwnerRequest('GET', path)).body;
  const sendEdit = (edit) => sendOwnerRequest('POST', '/owner/menu/edits', edit);

  return {
    user,
    token,
    restaurant,
    getJson,
    sendEdit,
    sendRequest: sendOwnerRequest,
    getPublicMenu: (query = '') =>
      sendRequest(server, 'GET', `/menus/by-code/${restaurant.menuCode}${query}`),
    async saveDish(fields) {
      const base = (await getJson('/owner/menu')).menu.dishes.find(({ id }) => id === fields.id) ?? null;
      return sendEdit({
        type: 'save_dish',
        base,
        dish: createDraftDish({ ...base, ...fields }),
        components: [],
      });
    },
    async publishDraft() {
      const { revision } = await getJson('/owner/menu');
      return sendOwnerRequest('POST', '/owner/menu/publish', { revision });
    },
    async inviteStaff(email, fields = {}) {
      await sendOwnerRequest('POST', '/owner/invitations', { email, ...fields });
      return takeLinkPath(server, email);
    },
  };
}

export async function listPublishedStatuses(owner, allergenCode) {
  const { dishes } = (await owner.getPublicMenu()).body;
  return dishes.map(({ facts }) => computeVerdict(facts, [createAllergyItem(allergenCode)]).status);
}
