import { screen } from '@testing-library/react-native';
import { ENCRYPTION_KEY_NAME } from '../../src/storage/open-database';
import {
  advanceQueryTimers,
  answerDialog,
  createAllergenItem,
  createJsonResponse,
  createTestDevice,
  launchApp,
  navigateBack,
  pressButton,
  pressControl,
  renderApp,
  setAppState,
  setCameraPermission,
} from '../harness';
import {
  findDishRow,
  interceptMenuResponses,
  openDish,
  openMenu,
  reopenMenuOffline,
  restartOffline,
  scanMenu,
} from './menu-steps';
import { publishSaladChange, seedMenu } from './test-menus';

const DAY_MS = 24 * 60 * 60 * 1000;
const UNREADABLE_STORAGE_TITLE = 'Your saved data cannot be read';
const STALE_STATUS = 'Cannot tell, This saved menu may be out of date';

function executeSql(device, sql: string) {
  device.databaseFile.database.exec(sql);
}

async function selectMilkInEditor() {
  const device = await renderApp({ items: [createAllergenItem('peanuts')] });
  await pressButton('Profile');
  await pressButton('Edit: Me');
  await pressControl('checkbox', 'Milk');
  return device;
}

describe('full storage', () => {
  test('a failed profile save is reported and keeps the edits', async () => {
    const device = await selectMilkInEditor();
    device.databaseFile.isDiskFull = true;

    await pressButton('Save');

    expect(await screen.findByText(/^Could not save/)).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
  });

  test('a menu that cannot be stored is still rated, with a warning', async () => {
    const device = await renderApp({ items: [createAllergenItem('peanuts')] });
    device.databaseFile.isDiskFull = true;

    await scanMenu(await seedMenu());

    expect(await findDishRow('Grilled chicken', 'Incompatible')).toBeOnTheScreen();
    expect(await screen.findByText(/could not be saved for offline use/)).toBeVisible();
  });

  test('an outdated copy is deleted when its replacement cannot be stored', async () => {
    const { device, menuCode } = await openMenu();
    device.databaseFile.isDiskFull = true;
    await publishSaladChange(menuCode, { ingredients: ['arachidi'] });
    await advanceQueryTimers(50_000);
    await screen.findByText(/could not be saved for offline use/);

    await restartOffline(device);

    expect(await screen.findByText("Scan a restaurant's QR code to start.")).toBeVisible();
  });

  test('a "yes" from staff that cannot be stored still turns the dish red', async () => {
    const { device } = await openMenu();
    await openDish('Beef with potatoes');
    await pressButton(/peanuts/);
    device.databaseFile.isDiskFull = true;

    await pressButton(/^Sì/);
    await screen.findByText(/^Could not save/);
    await navigateBack();

    expect(screen.getByRole('heading', { name: 'Incompatible' })).toBeVisible();
  });
});

describe('corrupt rows', () => {
  async function openMenuWithCorruptProfile(value = '{"people":[{"id":"prim') {
    const { device } = await openMenu();
    executeSql(device, `UPDATE key_values SET value = '${value}' WHERE key = 'profile'`);
    await reopenMenuOffline(device);
    await screen.findByText('Tomato salad');
  }

  test.each(['{"people":[{"id":"prim', '{"people":[]}', 'null', ''])(
    'the profile row "%s" gives no verdicts and is not shown as empty',
    async (value) => {
      await openMenuWithCorruptProfile(value);

      expect(screen.getByText(/^Your saved allergies cannot be read/)).toBeVisible();
      expect(screen.queryByText(/Compatible|Ingredients listed|No allergies set/)).toBeNull();
    },
  );

  test('entering the allergies again restores the verdicts', async () => {
    await openMenuWithCorruptProfile();

    await pressButton('Set allergies');
    await pressControl('checkbox', 'Peanuts');
    await pressButton('Save');

    expect(await findDishRow('Grilled chicken', 'Incompatible')).toBeOnTheScreen();
  });

  test('a corrupt menu row is downloaded again', async () => {
    const { device } = await openMenu();
    executeSql(device, 'UPDATE menus SET content = substr(content, 1, 200)');

    await launchApp(device);
    await pressButton(/^Osteria Luna/);

    expect(await findDishRow('Grilled chicken', 'Incompatible')).toBeOnTheScreen();
  });

  test('corrupt facts make no dish green', async () => {
    const { device } = await openMenu();
    executeSql(device, `UPDATE menus SET content = replace(content, '"evidence"', '"evidenc_"')`);

    await reopenMenuOffline(device);

    expect(await screen.findByRole('checkbox', { name: 'Compatible: 0' })).toBeVisible();
  });

  test('a corrupt settings row leaves the profile intact', async () => {
    const device = await createTestDevice({ items: [createAllergenItem('peanuts')] });
    executeSql(device, `UPDATE key_values SET value = '{' WHERE key = 'settings'`);
    await launchApp(device);

    await pressButton('Continue as guest');

    expect(await screen.findByText('Menus are checked for')).toBeVisible();
  });
});

describe('encryption key', () => {
  async function launchWithoutKey() {
    const device = await createTestDevice({ items: [createAllergenItem('peanuts')] });
    const key = device.keychain.get(ENCRYPTION_KEY_NAME);
    device.keychain.clear();
    await launchApp(device);
    return { device, key };
  }

  test.each([
    ['a missing key', (device) => device.keychain.clear()],
    ['a wrong key', (device) => device.keychain.set(ENCRYPTION_KEY_NAME, '00')],
    ['a database of a newer app version', (device) => executeSql(device, 'PRAGMA user_version = 1000')],
  ])('%s is reported instead of an empty profile', async (_description, injectFault) => {
    const device = await createTestDevice({ items: [createAllergenItem('peanuts')] });
    injectFault(device);

    await launchApp(device);

    expect(screen.getByText(UNREADABLE_STORAGE_TITLE)).toBeVisible();
  });

  test('a retry finds the profile once the key is available', async () => {
    const { device, key } = await launchWithoutKey();
    device.keychain.set(ENCRYPTION_KEY_NAME, key);

    await pressButton('Try again');

    expect(await screen.findByText('Peanuts')).toBeVisible();
  });

  test('starting over leads to Onboarding after confirmation', async () => {
    const { device } = await launchWithoutKey();

    await pressButton('Start over');
    await answerDialog(device, 'Delete');

    expect(await screen.findByRole('button', { name: 'Continue as guest' })).toBeVisible();
  });

  test('a key that remains after a reinstall leads to Onboarding', async () => {
    const device = await createTestDevice({ items: [createAllergenItem('peanuts')] });
    device.databaseFile.deleteFile();

    await launchApp(device);

    expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
  });
});

describe('process termination', () => {
  test('termination during a profile write keeps the previous profile', async () => {
    const device = await selectMilkInEditor();
    device.databaseFile.areWritesStalled = true;
    await pressButton('Save');

    device.databaseFile.areWritesStalled = false;
    await launchApp(device);

    expect(screen.getByText('Peanuts')).toBeVisible();
  });

  test('termination before the first migration is recovered on the next launch', async () => {
    const device = await createTestDevice({ isFreshInstall: true });
    device.keychain.set(ENCRYPTION_KEY_NAME, 'ab');
    await device.databaseFile.openConnection('ab');

    await launchApp(device);

    expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
  });
});

describe('resuming after days', () => {
  async function resumeAfterDays(dayCount: number, { isOnline = false } = {}) {
    const { device } = await openMenu();
    await setAppState('background');
    device.network.setOnline(isOnline);
    device.clockOffsetMs = dayCount * DAY_MS;
    await setAppState('active');
  }

  test('a green dish stays green after 6 days offline', async () => {
    await resumeAfterDays(6);

    expect(await findDishRow('Tomato salad', 'Compatible')).toBeOnTheScreen();
  });

  test('a green dish is yellow after 8 days offline', async () => {
    await resumeAfterDays(8);

    expect(await findDishRow('Tomato salad', STALE_STATUS)).toBeOnTheScreen();
  });

  test('a red dish stays red after 8 days offline', async () => {
    await resumeAfterDays(8);

    expect(await findDishRow('Grilled chicken', 'Incompatible')).toBeOnTheScreen();
  });

  test('the banner shows the age of the copy', async () => {
    await resumeAfterDays(8);

    expect(screen.getByText('This saved copy is 8 days old.')).toBeVisible();
  });

  test('a confirmation by the server restores the green', async () => {
    await resumeAfterDays(8, { isOnline: true });

    expect(await findDishRow('Tomato salad', 'Compatible')).toBeOnTheScreen();
  });

  test('a clock that was set back makes the copy stale', async () => {
    await resumeAfterDays(-30);

    expect(await findDishRow('Tomato salad', STALE_STATUS)).toBeOnTheScreen();
  });
});

test('a camera permission revoked in the background shows the explanation on return', async () => {
  await renderApp();
  await pressButton('Scan menu');
  await screen.findByLabelText('Camera viewfinder');
  await setAppState('background');

  setCameraPermission('denied');
  await setAppState('active');

  expect(await screen.findByText('The camera is off')).toBeVisible();
});

describe('Wi-Fi without internet access', () => {
  const stallRequest = () => new Promise(() => undefined);

  test('a cached menu opens without waiting for the request', async () => {
    const { device } = await openMenu();
    device.network.interceptRequests(stallRequest);
    await launchApp(device);

    await pressButton(/^Osteria Luna/);

    expect(await findDishRow('Grilled chicken', 'Incompatible')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  test('a new menu times out and can be retried', async () => {
    const device = await renderApp();
    device.network.interceptRequests(stallRequest);
    await scanMenu('SOLE');
    await screen.findByText(/^No answer from the server/, {}, { timeout: 30_000 });
    device.network.interceptRequests(undefined);

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Trattoria Sole' })).toBeVisible();
  });

  test("a captive portal's page does not confirm a stale copy", async () => {
    const { device } = await openMenu();
    device.clockOffsetMs = 8 * DAY_MS;
    device.network.interceptRequests(() => new globalThis.nodeRuntime.Response('<html>Hotel login</html>'));

    await advanceQueryTimers(50_000);

    expect(await findDishRow('Tomato salad', STALE_STATUS)).toBeOnTheScreen();
  });
});

describe('a newer server', () => {
  async function openMenuWithFacts(transformFacts) {
    const device = await renderApp({ items: [createAllergenItem('peanuts')] });
    interceptMenuResponses(
      device,
      (menu) => ({
        ...menu,
        newField: 1,
        dishes: menu.dishes.map((dish) => ({ ...dish, newField: 1, facts: transformFacts(dish.facts) })),
      }),
      async (_request, forwardRequest) => {
        const analysis = await (await forwardRequest()).json();
        return createJsonResponse({ ...analysis, facts: transformFacts(analysis.facts) });
      },
    );
    await scanMenu(await seedMenu());
  }

  test('unknown response fields are ignored', async () => {
    await openMenuWithFacts((facts) => facts);

    expect(await findDishRow('Tomato salad', 'Compatible')).toBeOnTheScreen();
  });

  test('a replacement that cannot be parsed removes the greens of the cached menu', async () => {
    const { device, menuCode } = await openMenu();
    await findDishRow('Tomato salad', 'Compatible');
    interceptMenuResponses(device, (menu) => ({ ...menu, dishes: {} }));
    await publishSaladChange(menuCode, { price: 8 });

    await advanceQueryTimers(50_000);

    expect(await findDishRow('Tomato salad', STALE_STATUS)).toBeVisible();
  });

  test('an unknown facts format gives no green and keeps the red', async () => {
    await openMenuWithFacts((facts) => ({ ...facts, formatVersion: 1000 }));
    await findDishRow('Tomato salad', 'Check with staff');

    expect(screen.getByRole('checkbox', { name: 'Compatible: 0' })).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'Incompatible: 1' })).toBeVisible();
  });

  test('an unknown evidence kind gives no green', async () => {
    await openMenuWithFacts((facts) => ({
      ...facts,
      evidence: [...facts.evidence, { kind: 'laboratory_result' }],
    }));

    expect(await screen.findByRole('checkbox', { name: 'Compatible: 0' })).toBeVisible();
  });

  test('a profile item of an unknown kind gives no green', async () => {
    await openMenu({ items: [{ id: 'new', kind: 'additive', label: 'E999', severity: 'severe' }] });

    expect(screen.getByRole('checkbox', { name: 'Compatible: 0' })).toBeVisible();
  });
});

test('a withdrawn menu has no green dishes, also after a restart', async () => {
  const { device } = await openMenu();
  device.network.interceptRequests(() => createJsonResponse({ code: 'menu_not_found' }, { status: 404 }));
  await advanceQueryTimers(50_000);
  await screen.findByText('This menu is no longer published.');

  await reopenMenuOffline(device);

  expect(await findDishRow('Tomato salad', STALE_STATUS)).toBeOnTheScreen();
});

test('a render error offers a retry that returns to Home with the profile', async () => {
  const device = await renderApp({ items: [createAllergenItem('peanuts')] });
  const clockSpy = jest.spyOn(device.services.clock, 'now').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  jest.mocked(console.error).mockImplementationOnce(() => undefined);
  await pressButton(/^Waiter mode/);
  clockSpy.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText('Menus are checked for')).toBeVisible();
});
