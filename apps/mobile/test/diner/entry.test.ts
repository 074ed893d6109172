import { screen } from '@testing-library/react-native';
import {
  answerDialog,
  fillField,
  getHeaderTitle,
  launchApp,
  navigateBack,
  openLink,
  pressButton,
  pressControl,
  renderApp,
  scanQrCode,
  server,
  setAppState,
  setCameraPermission,
} from '../harness';
import { restartOffline, scanMenu } from './menu-steps';
import { seedMenu } from './test-menus';

const INVALID_CODE_MESSAGE = 'This code is not a menu of the app.';
const EMPTY_HOME_MESSAGE = "Scan a restaurant's QR code to start.";

function findSoleHeading() {
  return screen.findByRole('heading', { name: 'Trattoria Sole' });
}

async function openScanner() {
  const device = await renderApp();
  await pressButton('Scan menu');
  return device;
}

describe('onboarding', () => {
  test("the language defaults to the device's", async () => {
    await renderApp({ isFreshInstall: true, language: 'de-AT' });

    expect(screen.getByText('Deutsch')).toBeVisible();
  });

  test('an unsupported device language defaults to English', async () => {
    await renderApp({ isFreshInstall: true, language: 'ka-GE' });

    expect(screen.getByRole('button', { name: 'Language, English' })).toBeVisible();
  });

  test('continuing as a guest opens the profile editor', async () => {
    await renderApp({ isFreshInstall: true });

    await pressButton('Continue as guest');

    expect(getHeaderTitle()).toBe('Allergies and diet');
  });

  test('the second launch starts at Home', async () => {
    const device = await renderApp({ isFreshInstall: true });
    await pressButton('Continue as guest');

    await launchApp(device);

    expect(await screen.findByText(EMPTY_HOME_MESSAGE)).toBeVisible();
  });
});

describe('scanner', () => {
  test('one request leads from a scan to every verdict', async () => {
    const device = await renderApp();

    await scanMenu('SOLE');
    await screen.findByRole('checkbox', { name: /^Ingredients listed: [1-9]/ });

    expect(device.network.requests.map(({ path }) => path)).toEqual(['/menus/by-code/SOLE?language=en']);
  });

  test('a valid code plays a haptic', async () => {
    const device = await renderApp();

    await scanMenu('SOLE');

    expect(device.services.playHaptic.mock.calls).toEqual([['success']]);
  });

  test.each(['https://menu.example.test/m/SOLE', 'WIFI:S:Cafe;;', 'SOLE'])(
    'the foreign code %s is refused without a request',
    async (text) => {
      const device = await openScanner();

      await scanQrCode(text);

      expect(screen.getByText(INVALID_CODE_MESSAGE)).toBeVisible();
      expect(device.network.requests).toEqual([]);
    },
  );

  test('a code that stays in view is handled once', async () => {
    const device = await openScanner();

    for (const text of ['first', 'second', 'first']) await scanQrCode(text);

    expect(device.services.playHaptic).toHaveBeenCalledTimes(2);
  });

  test('a code that the server does not know is refused', async () => {
    await renderApp();

    await scanMenu('MISSING');

    expect(await screen.findByText(INVALID_CODE_MESSAGE)).toBeVisible();
  });

  test('a typed code ignores case and spaces', async () => {
    await openScanner();

    await fillField('Menu code', ' so le ');
    await pressButton('Open menu');

    expect(await findSoleHeading()).toBeVisible();
  });

  test('a malformed typed code shows an error beside the field', async () => {
    await openScanner();

    await fillField('Menu code', '../me');
    await pressButton('Open menu');

    expect(screen.getByRole('alert', { name: INVALID_CODE_MESSAGE })).toBeVisible();
  });

  test('a pasted link opens its menu', async () => {
    const device = await openScanner();
    device.services.system.readClipboardText.mockResolvedValue(`${server.url}/m/SOLE`);

    await pressButton('Paste');
    await pressButton('Open menu');

    expect(await findSoleHeading()).toBeVisible();
  });

  test('the torch switch turns the torch on', async () => {
    await openScanner();

    await pressControl('switch', 'Torch');

    expect(screen.getByLabelText('Camera viewfinder')).toHaveProp('enableTorch', true);
  });

  test('the camera is released in the background', async () => {
    await openScanner();
    await screen.findByLabelText('Camera viewfinder');

    await setAppState('background');

    expect(screen.queryByLabelText('Camera viewfinder')).toBeNull();
  });

  test('the settings button opens the system settings', async () => {
    setCameraPermission('denied');
    const device = await openScanner();

    await pressButton('Open settings');

    expect(device.services.system.openSettings).toHaveBeenCalled();
  });

  test('a permission granted in the system settings starts the camera on return', async () => {
    setCameraPermission('denied');
    await openScanner();
    await setAppState('background');

    setCameraPermission('granted');
    await setAppState('active');

    expect(await screen.findByLabelText('Camera viewfinder')).toBeVisible();
  });

  test('a menu scanned offline opens when the connection returns', async () => {
    const device = await renderApp();
    device.network.setOnline(false);
    await scanMenu('SOLE');
    await screen.findByRole('heading', { name: 'You are offline. Only saved menus can be opened.' });

    device.network.setOnline(true);

    expect(await findSoleHeading()).toBeVisible();
  });

  test('the code of a cached menu can be scanned offline', async () => {
    const device = await renderApp({ initialUrl: `${server.url}/m/SOLE` });
    await findSoleHeading();
    await restartOffline(device);

    await scanMenu('SOLE');

    expect(await findSoleHeading()).toBeVisible();
  });
});

describe('app links', () => {
  test('a link opens the menu on the first launch', async () => {
    await renderApp({ isFreshInstall: true, initialUrl: `${server.url}/m/SOLE` });

    expect(await findSoleHeading()).toBeVisible();
  });

  test('back from a link on the first launch leads to Onboarding', async () => {
    await renderApp({ isFreshInstall: true, initialUrl: `${server.url}/m/SOLE` });
    await findSoleHeading();

    await navigateBack();

    expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
  });

  test('a link replaces the open menu while the app runs', async () => {
    await renderApp({ initialUrl: `${server.url}/m/TAPAS` });
    await screen.findByText('Menu language: Spanish');

    await openLink(`${server.url}/m/sole?table=4`);

    expect(await findSoleHeading()).toBeVisible();
  });

  test('a link to any other path is ignored', async () => {
    await renderApp();

    await openLink(`${server.url}/Profile`);

    expect(screen.getByRole('button', { name: 'Scan menu' })).toBeVisible();
  });
});

describe('recent restaurants', () => {
  async function visitMenus(menuCodes: string[]) {
    const device = await renderApp();
    for (const menuCode of menuCodes) {
      await scanMenu(menuCode);
      await screen.findByText(/^Menu language/);
      await navigateBack();
    }
    return device;
  }

  test('the last opened menu is listed first', async () => {
    await visitMenus(['SOLE', 'TAPAS', 'SOLE']);

    expect(screen.getAllByLabelText(/^Remove: /)[0]).toHaveAccessibleName('Remove: Trattoria Sole');
  });

  test('"Show more" lists the older menus', async () => {
    await visitMenus(['SOLE', 'TAPAS', 'SAKURA', await seedMenu()]);

    await pressButton('Show more');

    expect(await screen.findByText('Trattoria Sole')).toBeVisible();
  });

  test('a removed menu leaves the list', async () => {
    const device = await visitMenus(['SOLE']);

    await pressButton('Remove: Trattoria Sole');
    await answerDialog(device, 'Remove');

    expect(await screen.findByText(EMPTY_HOME_MESSAGE)).toBeVisible();
  });
});
