import { screen, waitFor } from '@testing-library/react-native';
import { createStubAnalysisService } from '../../../../dev/app/stub-analysis-service';
import {
  advanceQueryTimers,
  createAllergenItem,
  createJsonResponse,
  createTestDevice,
  launchApp,
  pressButton,
  renderApp,
} from '../harness';
import { findDishRow, interceptMenuResponses, reopenMenuOffline, scanMenu } from './menu-steps';
import { seedMenu } from './test-menus';

const ANALYSED_STATUS = 'Cannot tell, The app could not fully check this dish';

const removeDishField = (field: string) => (menu) => ({
  ...menu,
  dishes: menu.dishes.map((dish) => ({ ...dish, [field]: undefined })),
});
const stallRequest = () => new Promise(() => undefined);

async function openIncompleteMenu({
  transformMenu = removeDishField('facts'),
  interceptRequest,
  items = [createAllergenItem('peanuts')],
  menuCode,
} = {}) {
  const device = await renderApp({ items });
  interceptMenuResponses(device, transformMenu, interceptRequest);
  await scanMenu(menuCode ?? (await seedMenu()));
  await screen.findByRole('heading', { name: 'Osteria Luna' });
  return device;
}

function countAnalysisRequests(device) {
  return device.network.requests.filter(({ path }) => path === '/analyse').length;
}

test('a dish without facts is grey until the analysis answers', async () => {
  await openIncompleteMenu({ interceptRequest: stallRequest });

  expect(await findDishRow('Tomato salad', 'Analysing,')).toBeOnTheScreen();
});

test.each([
  ['Grilled chicken', 'Incompatible'],
  ['Rice with peas', 'Needs checking'],
])('a pending analysis does not hide that %s is "%s"', async (name, expectedStatus) => {
  await openIncompleteMenu({ interceptRequest: stallRequest });

  expect(await findDishRow(name, expectedStatus)).toBeOnTheScreen();
});

test('at most 3 analysis requests run at once', async () => {
  const device = await openIncompleteMenu({ interceptRequest: stallRequest });

  await waitFor(() => expect(countAnalysisRequests(device)).toBeGreaterThan(0));

  expect(countAnalysisRequests(device)).toBe(3);
});

test("an analysis of the text alone is not green, because it lacks the kitchen's declarations", async () => {
  await openIncompleteMenu();

  expect(await findDishRow('Tomato salad', ANALYSED_STATUS)).toBeOnTheScreen();
});

test('a dish without facts is "Analysing unavailable" offline', async () => {
  const device = await openIncompleteMenu({ interceptRequest: stallRequest });

  await reopenMenuOffline(device);

  expect(await findDishRow('Tomato salad', 'Analysing unavailable')).toBeOnTheScreen();
});

test.each([
  ['malformed JSON', () => new globalThis.nodeRuntime.Response('{"status":"gre')],
  ['status 429', () => createJsonResponse({ code: 'rate_limited' }, { status: 429 })],
  ['status 500', () => createJsonResponse({ code: 'internal_error' }, { status: 500 })],
])('%s makes the dish yellow with "Check with staff"', async (_description, interceptRequest) => {
  await openIncompleteMenu({ interceptRequest });

  expect(await findDishRow('Tomato salad', 'Check with staff')).toBeOnTheScreen();
});

test('a green status without facts is not trusted', async () => {
  const device = await createTestDevice({ items: [createAllergenItem('peanuts')] });
  device.services.analysis = createStubAnalysisService(
    new Map([['Insalata di pomodori', { status: 'green', reasons: [], matched: [] }]]),
  );
  interceptMenuResponses(device, removeDishField('facts'));
  await launchApp(device);

  await scanMenu(await seedMenu());

  expect(await findDishRow('Tomato salad', 'Check with staff')).toBeOnTheScreen();
});

describe('after status 429 with Retry-After of 100 s', () => {
  async function openRateLimitedMenu() {
    const device = await openIncompleteMenu({
      interceptRequest: () => createJsonResponse({}, { status: 429, headers: { 'Retry-After': '100' } }),
    });
    await findDishRow('Tomato salad', 'Check with staff');
    interceptMenuResponses(device, removeDishField('facts'));
    return device;
  }

  test('no request is sent before the delay ends', async () => {
    const device = await openRateLimitedMenu();

    await advanceQueryTimers(99_000);

    expect(countAnalysisRequests(device)).toBe(3);
  });

  test('the analysis is retried when the delay ends', async () => {
    await openRateLimitedMenu();

    await advanceQueryTimers(100_000);

    expect(await findDishRow('Tomato salad', ANALYSED_STATUS)).toBeOnTheScreen();
  });

  test('the retry button retries at once', async () => {
    await openRateLimitedMenu();

    await pressButton('Try again');

    expect(await findDishRow('Tomato salad', ANALYSED_STATUS)).toBeOnTheScreen();
  });
});

test('a missing translation is requested from the service', async () => {
  await openIncompleteMenu({ transformMenu: removeDishField('translation') });

  expect(await findDishRow('Tomato salad', 'Compatible')).toBeOnTheScreen();
});

test('a missing source language is detected by the service', async () => {
  await openIncompleteMenu({
    transformMenu: (menu) => ({
      ...menu,
      sourceLanguage: null,
      restaurant: { ...menu.restaurant, menuLanguage: 'de' },
    }),
  });

  expect(await screen.findByText('Menu language: Italian')).toBeVisible();
});

test('guests with different profiles send identical requests', async () => {
  const menuCode = await seedMenu();
  async function recordRequests(items) {
    const device = await openIncompleteMenu({ items, menuCode });
    await waitFor(() => expect(countAnalysisRequests(device)).toBe(6));
    return device.network.requests;
  }

  const expectedRequests = await recordRequests([]);
  const requests = await recordRequests([
    createAllergenItem('eggs', 'intolerance'),
    { id: 'word', kind: 'custom', label: 'zorbelli', severity: 'allergy' },
  ]);

  expect(requests).toEqual(expectedRequests);
});
