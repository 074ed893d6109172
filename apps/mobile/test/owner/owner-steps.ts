import { createDraftDish } from '@menu/contract';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { callServer, renderSignedInApp } from '../accounts/account-steps';
import { pressButton, server } from '../harness';

export const MENU_CSV = [
  'Section;Dish;Description;Ingredients;Price',
  'Mains;Grilled chicken;With lemon;chicken, lemon, salt;12,50',
  'Mains;Steamed rice;;rice, house sauce;6,00',
  'Desserts;Baked apple;;apple, butter;5,00',
].join('\r\n');

export async function createOwner() {
  const session = await server.runCommand('createAccount', {
    isEmailConfirmed: true,
    displayName: 'Test Owner',
  });
  const settings = {
    name: 'The Anchor',
    menuLanguage: 'en',
    currency: 'EUR',
    stampsForReward: 8,
    rewardText: 'A free coffee',
  };
  const { body: restaurant } = await callServer(session, 'POST', '/restaurants', settings);
  const { body: user } = await callServer(session, 'GET', '/me');
  return { ...session, user, restaurant };
}

export async function createOwnerWithDraft() {
  const owner = await createOwner();
  const { body } = await callServer(owner, 'POST', '/owner/menu/import/preview', {
    source: { pastedText: MENU_CSV },
  });
  await callServer(owner, 'POST', '/owner/menu/import', { dishes: body.dishes });
  return owner;
}

export async function createOwnerWithPublishedMenu() {
  const owner = await createOwnerWithDraft();
  await callServer(owner, 'POST', '/owner/menu/publish', { revision: 1 });
  return owner;
}

export async function getServerDraft(owner) {
  return (await callServer(owner, 'GET', '/owner/menu')).body.menu;
}

export async function getPublishedMenu(owner) {
  return (await callServer({}, 'GET', `/menus/by-code/${owner.restaurant.menuCode}`)).body;
}

/** Edits "Grilled chicken" as another device would, and returns the new revision. */
export async function editChickenOnServer(owner, fields) {
  const [base] = (await getServerDraft(owner)).dishes;
  const edit = { type: 'save_dish', base, dish: createDraftDish({ ...base, ...fields }), components: [] };
  return (await callServer(owner, 'POST', '/owner/menu/edits', edit)).body.revision;
}

/** Opens the restaurant, then presses each of `buttonNames`. */
export async function openRestaurant(owner, ...buttonNames: (string | RegExp)[]) {
  const device = await renderSignedInApp(owner);
  for (const name of ['Manage restaurant', ...buttonNames]) await pressButton(name);
  return device;
}

export const openMenuEditor = (owner, ...buttonNames) => openRestaurant(owner, /^Menu,/, ...buttonNames);

export async function pickFile(device, content: string, sizeBytes = content.length) {
  const readBase64 = async () => Buffer.from(content).toString('base64');
  device.services.owner.pickDocument.mockResolvedValueOnce({ name: 'menu.csv', sizeBytes, readBase64 });
  await pressButton('Choose a file');
}

export async function toggleAllergen(groupLabel: string | RegExp, name: string) {
  const chip = within(await screen.findByLabelText(groupLabel)).getByRole('checkbox', { name });
  await act(async () => fireEvent.press(chip));
}

export async function submitMailedLink(email: string, form?: unknown) {
  const { link } = await server.runCommand('takeMail', email);
  await callServer({}, 'POST', link.slice(server.url.length), form);
}
