import { screen, waitFor } from '@testing-library/react-native';
import { callServer, openSignIn, submitSignIn, TEST_PASSWORD } from '../accounts/account-steps';
import {
  advanceQueryTimers,
  createAllergenItem,
  fillField,
  launchApp,
  pressButton,
  renderApp,
  scanQrCode,
  server,
} from '../harness';
import { issueCode, listServerCards } from '../loyalty/loyalty-steps';
import {
  createOwner,
  createOwnerWithDraft,
  createOwnerWithPublishedMenu,
  editChickenOnServer,
  getPublishedMenu,
  MENU_CSV,
  openMenuEditor,
  openRestaurant,
  pickFile,
  submitMailedLink,
} from './owner-steps';

async function printTableCards(owner) {
  const { services } = await openRestaurant(owner, 'Print', 'Print: Table cards');
  await waitFor(() => expect(services.sharing.printHtml).toHaveBeenCalled());
  return services.sharing.printHtml.mock.lastCall[0];
}

async function scanAsGuest(qrText) {
  const device = await renderApp({ items: [createAllergenItem('peanuts')] });
  await pressButton('Scan menu');
  await scanQrCode(qrText);
  await screen.findByRole('button', { name: /^Grilled chicken, Compatible/ });
  return device;
}

describe('from nothing to a stamped card', () => {
  it('1. an owner signs up', async () => {
    await renderApp({ isFreshInstall: true });
    await pressButton('I run a restaurant');
    await pressButton('Create account');
    await fillField('Name', 'Test Owner');
    await fillField('Email', 'new-owner@example.test');
    await fillField('Password', TEST_PASSWORD);
    await pressButton('Create account');
    await screen.findByText('Check your email');
    await submitMailedLink('new-owner@example.test');
    await advanceQueryTimers(3000);
    await fillField('Restaurant name', 'The Anchor');
    await fillField('Reward', 'A free coffee');
    await pressButton('Create restaurant');

    expect(await screen.findByRole('button', { name: 'Add your menu' })).toBeOnTheScreen();
  });

  it('2. the owner imports a spreadsheet', async () => {
    const device = await openRestaurant(await createOwner(), 'Add your menu', 'Import a spreadsheet');
    await pickFile(device, MENU_CSV);
    await pressButton('Import to draft');

    expect(await screen.findByRole('button', { name: 'Baked apple, €5.00 · Milk' })).toBeOnTheScreen();
  });

  it('3. the owner publishes', async () => {
    const owner = await createOwnerWithDraft();
    await openRestaurant(owner, 'Review and publish', 'Publish');
    await screen.findByText('Version 1 is live');

    expect((await getPublishedMenu(owner)).dishes).toHaveLength(3);
  });

  it('4. the owner prints table cards', async () => {
    const owner = await createOwnerWithPublishedMenu();

    expect(await printTableCards(owner)).toContain(`>${owner.restaurant.menuCode}<`);
  });

  it('5. a guest scans the printed code', async () => {
    const html = await printTableCards(await createOwnerWithPublishedMenu());
    // The label of the drawing is its QR text. An end-to-end test decodes the drawing itself.
    await scanAsGuest(html.match(/aria-label="(.+?)"/)[1]);

    expect(screen.getByText('The Anchor')).toBeOnTheScreen();
  });

  it("6. a recipe change turns the guest's dish red", async () => {
    const owner = await createOwnerWithPublishedMenu();
    const guestDevice = await scanAsGuest(owner.restaurant.menuUrl);
    await openMenuEditor(owner, /^Grilled chicken/);
    await fillField('Ingredients', 'chicken, lemon, peanuts');
    await pressButton('Save to draft');
    await pressButton('Review and publish');
    await pressButton('Publish');
    await screen.findByText('Version 2 is live');
    await launchApp(guestDevice, { initialUrl: owner.restaurant.menuUrl });

    expect(await screen.findByRole('button', { name: /^Grilled chicken, Incompatible/ })).toBeOnTheScreen();
  });

  it('7. a guest with the menu open is told of the change within a minute', async () => {
    const owner = await createOwnerWithPublishedMenu();
    await scanAsGuest(owner.restaurant.menuUrl);
    const revision = await editChickenOnServer(owner, { ingredients: ['chicken', 'peanuts'] });
    await callServer(owner, 'POST', '/owner/menu/publish', { revision });
    await advanceQueryTimers(60_000);

    expect(await screen.findByRole('alert', { name: /now less suitable/ })).toHaveTextContent(
      /Grilled chicken/,
    );
  });

  it('8. an invited waiter stamps a card', async () => {
    const diner = await server.runCommand('createAccount');
    await openRestaurant(await createOwner(), 'Team');
    await fillField('Email', 'waiter@example.test');
    await pressButton('Send invitation');
    await screen.findByText('Staff · Invitation sent');
    await submitMailedLink('waiter@example.test', { displayName: 'Test Waiter', password: TEST_PASSWORD });
    await renderApp();
    await openSignIn();
    await submitSignIn('waiter@example.test');
    await scanQrCode((await issueCode(diner)).token);
    await pressButton('Add stamps');

    await waitFor(async () =>
      expect(await listServerCards(diner)).toMatchObject([{ restaurantName: 'The Anchor', stamps: 1 }]),
    );
  });
});
