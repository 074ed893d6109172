import { screen, waitFor } from '@testing-library/react-native';
import { callServer, listRequests, renderSignedInApp } from '../accounts/account-steps';
import {
  answerDialog,
  createAllergenItem,
  fillField,
  launchApp,
  pressButton,
  pressControl,
  scanQrCode,
  server,
  setCameraPermission,
} from '../harness';
import {
  addStampsOnServer,
  createLoyaltyFixture,
  issueCode,
  listServerCards,
  openLoyaltyCard,
  readRenderedQrCode,
} from './loyalty-steps';

async function renderDinerCode(diner, options?) {
  const dinerDevice = await renderSignedInApp(diner, options);
  await openLoyaltyCard();
  return { dinerDevice, token: await readRenderedQrCode() };
}

async function renderTill(deltas?: number[]) {
  const fixture = await createLoyaltyFixture(deltas);
  return { ...fixture, device: await renderSignedInApp(fixture.staff) };
}

async function scanDiner(diner) {
  await scanQrCode((await issueCode(diner)).token);
}

async function renderStampEntry(deltas?: number[]) {
  const fixture = await renderTill(deltas);
  await scanDiner(fixture.diner);
  await screen.findByText('Test Diner');
  return fixture;
}

function dropNextStampReply(device) {
  device.network.interceptRequests(async (request, forwardRequest) => {
    const response = await forwardRequest();
    if (request.path !== '/stamps') return response;
    device.network.interceptRequests(undefined);
    throw new Error('Reply dropped');
  });
}

describe('acceptance checks', () => {
  test('9: adding 2 stamps to 8/10 shows the diner 0/10 with 1 reward ready', async () => {
    const { diner, staff } = await createLoyaltyFixture([5, 3]);
    const { dinerDevice, token } = await renderDinerCode(diner);

    await renderSignedInApp(staff);
    await scanQrCode(token);
    await pressControl('radio', '2');
    await pressButton('Add stamps');
    await screen.findByText('Test Diner · Stamps added: 2');

    await launchApp(dinerDevice);
    await openLoyaltyCard();
    expect(await screen.findByText('0 / 10, 10 to go')).toBeVisible();
    expect(screen.getByText('1 reward ready')).toBeVisible();
  });

  test('10: neither Stamp entry nor its responses hold diet data', async () => {
    const { diner, staff } = await createLoyaltyFixture([1]);
    const items = [
      createAllergenItem('peanuts'),
      { id: 'x', kind: 'custom', label: 'zzmarker', severity: 'avoid' },
    ];
    const { token } = await renderDinerCode(diner, { items });
    await waitFor(async () =>
      expect(JSON.stringify(await callServer(diner, 'GET', '/me/profile'))).toContain('zzmarker'),
    );

    const device = await renderSignedInApp(staff);
    const responseTexts = [];
    device.network.interceptRequests(async (_request, forwardRequest) => {
      const response = await forwardRequest();
      responseTexts.push(await response.clone().text());
      return response;
    });
    await scanQrCode(token);
    await screen.findByText('Test Diner');

    const dietDataPattern = /peanut|zzmarker|allerg|severity/i;
    expect(responseTexts.join()).toContain('Test Diner');
    expect(responseTexts.join()).not.toMatch(dietDataPattern);
    expect(screen.queryAllByText(dietDataPattern, { includeHiddenElements: true })).toEqual([]);
  });

  test('11: a code older than 10 minutes shows "Code expired" and adds no stamp', async () => {
    const { diner, staff } = await createLoyaltyFixture();
    const { token } = await renderDinerCode(diner);
    await server.runCommand('advanceTime', 10 * 60_000);

    await renderSignedInApp(staff);
    await scanQrCode(token);
    expect(await screen.findByText('Code expired, ask the diner to refresh.')).toBeVisible();
    expect(await listServerCards(diner)).toEqual([]);
  });
});

describe('the till', () => {
  test('accepts a typed code when the camera is denied', async () => {
    setCameraPermission('denied');
    const { diner } = await renderTill();
    await screen.findByRole('button', { name: 'Open settings' });
    await fillField('Or type the code', (await issueCode(diner)).shortCode.toLowerCase());
    await pressButton('Find card');
    expect(await screen.findByText('First visit')).toBeVisible();
  });

  test('refuses a foreign code without sending it', async () => {
    const { device } = await renderTill();
    await scanQrCode('https://example.test/m/SOLE');
    expect(await screen.findByText('This is not a valid loyalty code.')).toBeVisible();
    expect(listRequests(device, 'POST', '/stamps/lookup')).toEqual([]);
  });

  test('scans the next diner straight after an entry', async () => {
    await renderStampEntry();
    await pressButton('Add stamps');
    await scanDiner(await server.runCommand('createAccount', { displayName: 'Next Diner' }));
    expect(await screen.findByText('Next Diner')).toBeVisible();
  });

  test('undoes the last entry', async () => {
    const { device, diner } = await renderStampEntry([3]);
    await pressButton('Add stamps');
    await screen.findByText('Test Diner · Stamps added: 1');
    await pressButton('Undo');
    await answerDialog(device, 'Undo');
    await screen.findByText('Test Diner · Last entry undone');
    expect(await listServerCards(diner)).toMatchObject([{ stamps: 3 }]);
  });

  test('replaces the scanner with an explanation when offline', async () => {
    const { device } = await renderTill();
    device.network.setOnline(false);
    expect(await screen.findByText('Stamps need a connection.')).toBeVisible();
    expect(screen.queryByLabelText('Camera viewfinder')).toBeNull();
  });

  test('reports a restaurant that was suspended during the shift', async () => {
    const { restaurant } = await renderStampEntry();
    await server.runCommand('runQuery', 'UPDATE restaurants SET suspended_at = now() WHERE id = $1', [
      restaurant.id,
    ]);
    await pressButton('Add stamps');
    expect(await screen.findByText('This restaurant is suspended.')).toBeVisible();
  });

  test('closes for a staff user who has been removed', async () => {
    const { staff, diner } = await renderStampEntry();
    await pressButton('Add stamps');
    await screen.findByLabelText('Camera viewfinder');
    await server.runCommand(
      'runQuery',
      "UPDATE users SET role = 'diner', restaurant_id = NULL WHERE id = $1",
      [staff.user.id],
    );
    await scanDiner(diner);
    expect(await screen.findByRole('button', { name: 'Profile' })).toBeVisible();
  });

  test('signs out', async () => {
    const { device } = await renderTill();
    await pressButton('Sign out');
    await answerDialog(device, 'Sign out');
    expect(await screen.findByRole('button', { name: 'Profile' })).toBeVisible();
  });
});

describe('Stamp entry', () => {
  test('shows the stamps, the last visit and the history', async () => {
    await renderStampEntry([3]);
    expect(screen.getByText('3 / 10, 7 to go')).toBeVisible();
    expect(screen.getByText(/^Last visit: /)).toBeVisible();
    expect(screen.getByText('Stamps added: 3')).toBeVisible();
  });

  test('offers no redeem without a reward', async () => {
    await renderStampEntry([3]);
    expect(screen.queryByRole('button', { name: 'Redeem reward' })).toBeNull();
  });

  test('redeems a reward', async () => {
    const { device, diner } = await renderStampEntry([5, 5]);
    await pressButton('Redeem reward');
    await answerDialog(device, 'Redeem reward');
    await screen.findByText('Test Diner · Reward redeemed');
    expect(await listServerCards(diner)).toMatchObject([{ rewardsReady: 0 }]);
  });

  test("undoes an earlier scan's entry", async () => {
    const { device, diner } = await renderStampEntry([2, 5]);
    await pressButton('Undo');
    await answerDialog(device, 'Undo');
    await screen.findByText('Test Diner · Last entry undone');
    expect(await listServerCards(diner)).toMatchObject([{ stamps: 2 }]);
  });

  test('adds a duplicate once staff confirm it', async () => {
    const fixture = await renderStampEntry();
    await addStampsOnServer(fixture, 3);
    await pressButton('Add stamps');
    await answerDialog(fixture.device, 'Add stamps');
    expect(await screen.findByText('4 / 10, 6 to go')).toBeVisible();
  });

  test('adds nothing when staff cancel a duplicate', async () => {
    const fixture = await renderStampEntry();
    await addStampsOnServer(fixture, 3);
    await pressButton('Add stamps');
    await answerDialog(fixture.device, 'Cancel');
    expect(await listServerCards(fixture.diner)).toMatchObject([{ stamps: 3 }]);
  });

  test('records one event for a lost reply and its retry', async () => {
    const { device, diner } = await renderStampEntry();
    dropNextStampReply(device);
    await pressButton('Add stamps');
    await pressButton('Try again');
    await screen.findByText('Test Diner · Stamps added: 1');
    expect(await listServerCards(diner)).toMatchObject([{ stamps: 1, eventCount: 1 }]);
  });

  test('records no second event when the amount changes after a lost reply', async () => {
    const { device, diner } = await renderStampEntry();
    dropNextStampReply(device);
    await pressButton('Add stamps');
    await screen.findByRole('button', { name: 'Try again' });
    await pressControl('radio', '4');
    await pressButton('Add stamps');
    await screen.findByText('This card has already changed. Scan it again to check.');
    expect(await listServerCards(diner)).toMatchObject([{ eventCount: 1 }]);
  });

  test('disables adding while offline', async () => {
    const { device } = await renderStampEntry();
    device.network.setOnline(false);
    expect(screen.getByRole('button', { name: 'Add stamps' })).toBeDisabled();
  });
});
