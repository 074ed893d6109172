import { screen, waitFor } from '@testing-library/react-native';
import { loadStorage } from '../../src/storage/app-storage';
import { callServer, listRequests, renderSignedInApp } from '../accounts/account-steps';
import {
  advanceQueryTimers,
  answerDialog,
  launchApp,
  navigateBack,
  pressButton,
  renderApp,
  server,
  setAppState,
} from '../harness';
import {
  addStampsOnServer,
  createLoyaltyFixture,
  openLoyaltyCard,
  QR_CODE_LABEL,
  readRenderedQrCode,
} from './loyalty-steps';

async function renderLoyaltyCard(deltas?: number[]) {
  const fixture = await createLoyaltyFixture(deltas);
  const device = await renderSignedInApp(fixture.diner);
  await openLoyaltyCard();
  await screen.findByText(/to go|No stamps yet/);
  return { ...fixture, device, token: await readRenderedQrCode() };
}

function waitForCodeOtherThan(token) {
  return waitFor(async () => expect(await readRenderedQrCode()).not.toBe(token));
}

test('acceptance check 8: a guest sees the sign-in prompt and no QR code', async () => {
  await renderApp();
  await openLoyaltyCard();
  expect(await screen.findByText('Sign in to collect stamps.')).toBeVisible();
  expect(screen.queryByLabelText(QR_CODE_LABEL)).toBeNull();
});

test('a card shows how many stamps are to go', async () => {
  await renderLoyaltyCard([3]);
  expect(screen.getByText('3 / 10, 7 to go')).toBeVisible();
});

test("a card shows its reward in the diner's language", async () => {
  await renderLoyaltyCard([3]);
  expect(screen.getByText('Complimentary dessert')).toBeVisible();
});

test("a card's history also shows the reward in the restaurant's words", async () => {
  await renderLoyaltyCard([3]);
  await pressButton(/3 \/ 10/);
  expect(await screen.findByText('Un dolce gratis')).toBeVisible();
});

test('cards that are still loading show a progress indicator below the code', async () => {
  const device = await renderSignedInApp((await createLoyaltyFixture()).diner);
  device.network.interceptRequests(({ path }, forwardRequest) =>
    path.startsWith('/me/cards') ? new Promise(() => undefined) : forwardRequest(),
  );
  await openLoyaltyCard();
  await readRenderedQrCode();
  expect(screen.getByLabelText(/^Loading/)).toBeVisible();
});

test('a stamp appears after one polling interval of a second', async () => {
  const fixture = await renderLoyaltyCard([3]);
  await addStampsOnServer(fixture, 2);
  await advanceQueryTimers(1000);
  expect(await screen.findByText('5 / 10, 5 to go')).toBeVisible();
});

test('a stamp gives haptic feedback', async () => {
  const fixture = await renderLoyaltyCard();
  await addStampsOnServer(fixture, 1);
  await waitFor(() => expect(fixture.device.services.playHaptic.mock.calls).toEqual([['success']]));
});

test('a stamp renews the code', async () => {
  const fixture = await renderLoyaltyCard();
  await addStampsOnServer(fixture, 1);
  await waitForCodeOtherThan(fixture.token);
});

test('the code rotates after five minutes', async () => {
  const { token } = await renderLoyaltyCard();
  await advanceQueryTimers(5 * 60_000);
  await waitForCodeOtherThan(token);
});

test('the first code shown after the background is a valid one', async () => {
  const { staff } = await renderLoyaltyCard();
  await setAppState('background');
  await server.runCommand('advanceTime', 10.5 * 60_000);
  await setAppState('active');
  const token = await readRenderedQrCode();
  expect((await callServer(staff, 'POST', '/stamps/lookup', { token })).status).toBe(200);
});

test('polling stops in the background', async () => {
  const { device } = await renderLoyaltyCard();
  await setAppState('background');
  const requestCount = listRequests(device, 'GET', '/me/cards').length;
  await advanceQueryTimers(60_000);
  expect(listRequests(device, 'GET', '/me/cards')).toHaveLength(requestCount);
});

test('the displayed short code identifies the diner', async () => {
  const { staff } = await renderLoyaltyCard();
  const token = screen.getByText(/^\w{4}-\w{4}$/).props.children;
  expect((await callServer(staff, 'POST', '/stamps/lookup', { token })).body.displayName).toBe('Test Diner');
});

test('offline after a restart, the cached cards show without a code', async () => {
  const { device } = await renderLoyaltyCard([4]);
  device.network.setOnline(false);
  await launchApp(device);
  await openLoyaltyCard();
  expect(await screen.findByText('4 / 10, 6 to go')).toBeVisible();
  expect(screen.getByText('Your code needs a connection.')).toBeVisible();
  expect(screen.queryByLabelText(QR_CODE_LABEL)).toBeNull();
});

test('signing out removes the cached cards from the device', async () => {
  const { device } = await renderLoyaltyCard([4]);
  await navigateBack();
  await pressButton('Sign out');
  await answerDialog(device, 'Sign out');
  await screen.findByRole('button', { name: 'Scan menu' });
  const { connection } = (await loadStorage(device.services)).storage;
  const storedValues = await connection.executeStatement('SELECT value FROM key_values');
  expect(JSON.stringify(storedValues)).not.toMatch(/Trattoria|Test Diner/);
});

test('a code that cannot be renewed is removed', async () => {
  const { device } = await renderLoyaltyCard();
  device.network.interceptRequests(() => Promise.reject(new Error('Connection dropped')));
  await advanceQueryTimers(5 * 60_000);
  await waitFor(() => expect(screen.queryByLabelText(QR_CODE_LABEL)).toBeNull());
});

test('a card opens its history and rewards', async () => {
  await renderLoyaltyCard([5, 4, 2]);
  await pressButton(/^Trattoria Sole/);
  const rows = await screen.findAllByText(/^Stamps added/);
  expect(rows.map((row) => row.props.children)).toEqual([
    'Stamps added: 2',
    'Stamps added: 4',
    'Stamps added: 5',
  ]);
  expect(screen.getByText('1 reward ready')).toBeVisible();
});
