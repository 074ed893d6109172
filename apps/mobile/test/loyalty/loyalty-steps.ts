import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { callServer } from '../accounts/account-steps';
import { pressButton, server } from '../harness';

export const QR_CODE_LABEL = 'Your loyalty QR code';

export async function openLoyaltyCard() {
  await pressButton('Profile');
  await pressButton('My loyalty card');
}

/** The value of the QR code that is on the screen. */
export async function readRenderedQrCode(): Promise<string> {
  return (await screen.findByLabelText(QR_CODE_LABEL)).findByType(QRCode).props.value;
}

export async function issueCode(diner) {
  return (await callServer(diner, 'POST', '/loyalty/token')).body;
}

export async function addStampsOnServer({ diner, staff }, delta: number) {
  const { token } = await issueCode(diner);
  await callServer(staff, 'POST', '/stamps', { token, delta, confirmDuplicate: true });
}

export async function listServerCards(diner) {
  return (await callServer(diner, 'GET', '/me/cards')).body;
}

/** A new restaurant with a staff user, and a diner who received `deltas` there some minutes ago. */
export async function createLoyaltyFixture(deltas: number[] = []) {
  const restaurant = await server.runCommand('createRestaurant');
  const staff = await server.runCommand('createAccount', { restaurantId: restaurant.id });
  const diner = await server.runCommand('createAccount', { displayName: 'Test Diner' });
  for (const delta of deltas) await addStampsOnServer({ diner, staff }, delta);
  await server.runCommand('advanceTime', 3 * 60_000);
  return { restaurant, staff, diner };
}
