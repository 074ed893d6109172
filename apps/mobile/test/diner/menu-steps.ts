import { buildMenuUrl } from '@menu/contract';
import { screen } from '@testing-library/react-native';
import {
  createAllergenItem,
  createJsonResponse,
  launchApp,
  pressButton,
  renderApp,
  scanQrCode,
  server,
  type TestDevice,
  type TestDeviceOptions,
} from '../harness';
import { seedMenu } from './test-menus';

export async function scanMenu(menuCode: string) {
  await pressButton('Scan menu');
  await scanQrCode(buildMenuUrl(server.url, menuCode));
}

/** Opens a new menu as a guest with a peanut allergy, unless `options` give another profile. */
export async function openMenu(options: TestDeviceOptions = {}, ...menu: Parameters<typeof seedMenu>) {
  const menuCode = await seedMenu(...menu);
  const initialUrl = buildMenuUrl(server.url, menuCode);
  const device = await renderApp({ items: [createAllergenItem('peanuts')], ...options, initialUrl });
  await screen.findByRole('heading', { name: menu[1]?.name ?? 'Osteria Luna' });
  return { device, menuCode };
}

/** A row's accessible name is "name, status, reason, price". `name` and `status` are patterns. */
export function findDishRow(name: string, status: string) {
  return screen.findByLabelText(new RegExp(`^${name}, ${status}`, 'i'));
}

export function openDish(name: string) {
  return pressButton(new RegExp(`^${name}, `, 'i'));
}

/** The names of the mounted dish rows. The list recycles rows, so their order in the tree is arbitrary. */
export function listDishNames() {
  return screen
    .queryAllByLabelText(/, [€¥][\d.,]+$/)
    .map((row) => row.props.accessibilityLabel.split(', ')[0])
    .sort();
}

export async function restartOffline(device: TestDevice) {
  device.network.setOnline(false);
  await launchApp(device);
}

export async function reopenMenuOffline(device: TestDevice, restaurantName = 'Osteria Luna') {
  await restartOffline(device);
  await pressButton(new RegExp(`^${restaurantName}`));
}

/** Passes menu responses through `transformMenu`, and other requests to `interceptOtherRequest`. */
export function interceptMenuResponses(
  device: TestDevice,
  transformMenu,
  interceptOtherRequest = (_request, forwardRequest) => forwardRequest(),
) {
  device.network.interceptRequests(async (request, forwardRequest) => {
    if (!request.path.startsWith('/menus/')) return interceptOtherRequest(request, forwardRequest);
    const response = await forwardRequest();
    if (response.status !== 200) return response;
    return createJsonResponse(transformMenu(await response.json()), {
      headers: { ETag: response.headers.get('ETag') },
    });
  });
}
