import { IMPORT_LIMITS } from '@menu/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { callServer, listRequests } from '../accounts/account-steps';
import { answerDialog, fillField, pressButton, pressControl, server } from '../harness';
import {
  createOwnerWithPublishedMenu,
  editChickenOnServer,
  getServerDraft,
  openRestaurant,
  pickFile,
} from './owner-steps';

let owner;
beforeEach(async () => {
  owner = await createOwnerWithPublishedMenu();
});

describe('import and export', () => {
  let device;
  beforeEach(async () => {
    device = await openRestaurant(owner, 'Import and export');
  });

  it('reassigns a column of pasted cells', async () => {
    device.services.system.readClipboardText.mockResolvedValue('Dish\tCodes\nStew\t7, 9');
    await pressButton('Paste copied cells');
    await pressButton(/^Codes → Not imported/);
    await pressControl('radio', 'Contains');
    expect(await screen.findByText('Contains: Milk, Celery')).toBeOnTheScreen();
  });

  it('names a bad row with its cause', async () => {
    await pickFile(device, 'Dish,Price\nStew,9\nPie,cheap');
    expect(await screen.findByRole('alert')).toHaveTextContent('Row 3 · Pie“cheap” is not a price.');
  });

  it('does not offer to import a file with a bad row', async () => {
    await pickFile(device, 'Dish,Price\nStew,9\nPie,cheap');
    await screen.findByRole('alert');
    expect(screen.getByRole('button', { name: 'Import to draft' })).toBeDisabled();
  });

  it('counts the rows that it leaves out', async () => {
    await pickFile(device, 'Name,Modifier\nStew,No\nExtra salt,Yes');
    expect(await screen.findByLabelText('Modifiers left out: 1')).toBeOnTheScreen();
  });

  it('refuses a file over 10 MB without uploading it', async () => {
    await pickFile(device, '', IMPORT_LIMITS.fileBytes + 1);
    await screen.findByText(/^This file is too large/);
    expect(listRequests(device, 'POST', '/owner/menu/import/preview')).toEqual([]);
  });

  it('explains an unreadable file', async () => {
    await pickFile(device, '%PDF-1.7');
    expect(await screen.findByText(/^This file cannot be read/)).toBeOnTheScreen();
  });

  it('shares the menu as CSV', async () => {
    await pressButton('Export menu as CSV');
    const expectedFile = expect.objectContaining({
      mimeType: 'text/csv',
      content: expect.stringContaining('"Baked apple"'),
    });
    await waitFor(() => expect(device.services.sharing.shareFile).toHaveBeenCalledWith(expectedFile));
  });
});

describe('publishing', () => {
  beforeEach(() => editChickenOnServer(owner, { price: 14 }));

  it('shows a concurrent edit instead of publishing it unseen', async () => {
    await openRestaurant(owner, 'Review and publish');
    await screen.findByRole('button', { name: 'Publish', disabled: false });
    await editChickenOnServer(owner, { price: 99 });
    await pressButton('Publish');
    expect(await screen.findByText('Price: €12.50 → €99.00')).toBeOnTheScreen();
  });

  it('discards the draft', async () => {
    const device = await openRestaurant(owner, 'Review and publish', 'Discard draft');
    await answerDialog(device, 'Discard');
    await screen.findByText('Version 1 is live');
    expect((await getServerDraft(owner)).dishes[0].price).toBe(12.5);
  });

  it('lists who published each version', async () => {
    await openRestaurant(owner, 'History');
    expect(await screen.findByText(/· Test Owner$/)).toBeOnTheScreen();
  });
});

it('shares the allergen chart as a PDF', async () => {
  const { services } = await openRestaurant(owner, 'Print', 'Share: Allergen chart');
  await waitFor(() =>
    expect(services.sharing.shareHtmlAsPdf).toHaveBeenCalledWith(expect.stringContaining('Baked apple')),
  );
});

it('renames the restaurant', async () => {
  await openRestaurant(owner, 'Settings');
  await fillField('Restaurant name', 'The Compass');
  await pressButton('Save');
  expect(await screen.findByRole('heading', { name: 'The Compass' })).toBeOnTheScreen();
});

it('removes a waiter', async () => {
  const waiter = await server.runCommand('createAccount', {
    restaurantId: owner.restaurant.id,
    displayName: 'Test Waiter',
  });
  const device = await openRestaurant(owner, 'Team', 'Remove: Test Waiter');
  await answerDialog(device, 'Remove');
  await waitFor(async () => expect((await callServer(waiter, 'GET', '/me')).body.role).toBe('diner'));
});
