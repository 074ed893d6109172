import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createI18n } from '../../src/i18n/create-i18n';
import {
  advanceQueryTimers,
  createAllergenItem,
  launchApp,
  navigateBack,
  pressButton,
  pressControl,
  renderApp,
  setAppState,
} from '../harness';
import { interceptMenuResponses, openDish, openMenu, scanMenu } from './menu-steps';
import { ITALIAN_SECTIONS, publishSaladChange } from './test-menus';

describe('waiter card', () => {
  async function showCard(items = [createAllergenItem('peanuts')]) {
    const { device } = await openMenu({ items });
    await pressButton('Waiter mode');
    return device.services;
  }

  const createCustomItem = (label: string) => ({ id: 'word', kind: 'custom', label, severity: 'allergy' });

  test('the card raises the brightness and keeps the screen awake', async () => {
    const { display } = await showCard();

    expect(display.startPresentation).toHaveBeenCalledTimes(1);
    expect(display.stopPresentation).not.toHaveBeenCalled();
  });

  test.each([
    ['closing the card', navigateBack],
    ['moving to the background', () => setAppState('background')],
  ])('%s restores the display', async (_description, leaveCard) => {
    const { display } = await showCard();

    await leaveCard();

    expect(display.stopPresentation).toHaveBeenCalledTimes(1);
  });

  test("the toggle shows the card in the diner's language", async () => {
    await showCard();

    await pressControl('checkbox', 'My language');

    expect(screen.getByText(/^I have a food allergy/)).toBeVisible();
  });

  test("the card uses the restaurant's language, not the detected one", async () => {
    await openMenu({}, ITALIAN_SECTIONS, { menuLanguage: 'es' });

    await pressButton('Waiter mode');

    expect(screen.getByRole('button', { name: 'Language: Spanish' })).toBeVisible();
  });

  test('the language sheet supports landscape', async () => {
    await showCard();

    await pressButton(/^Language/);

    expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
  });

  test('an unsupported restaurant language gives an English card', async () => {
    const device = await renderApp({ items: [createAllergenItem('peanuts')] });
    interceptMenuResponses(device, (menu) => ({
      ...menu,
      restaurant: { ...menu.restaurant, menuLanguage: 'ka' },
    }));
    await scanMenu('SOLE');
    await screen.findByText('Menu language: Italian');

    await pressButton('Waiter mode');

    expect(screen.getByText(/^I have a food allergy/)).toBeVisible();
  });

  test('the diner is told which words are not translated', async () => {
    await showCard([createCustomItem('zorbelli')]);

    expect(screen.getByText('Shown as you typed it, not translated: zorbelli')).toBeVisible();
  });

  test('reading aloud is not offered without a voice for the language', async () => {
    await showCard();

    expect(screen.queryByRole('button', { name: 'Read aloud' })).toBeNull();
  });

  test('sharing sends the card as text', async () => {
    const { sharing } = await showCard();

    await pressButton('Share');

    expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('Arachidi'));
  });

  test("the printed card escapes the diner's own words", async () => {
    const { sharing } = await showCard([createCustomItem('<b>zorbelli')]);

    await pressButton('Print');

    expect(sharing.printHtml).toHaveBeenCalledWith(
      expect.stringContaining('<strong>&lt;b&gt;zorbelli</strong>'),
    );
  });
});

describe('emergency card', () => {
  const DAY_MS = 24 * 60 * 60 * 1000;

  async function visitJapaneseMenu() {
    const device = await renderApp();
    await scanMenu('SAKURA');
    await screen.findByText('Menu language: Japanese');
    await navigateBack();
    return device;
  }

  async function selectCountry(countryName: string) {
    const device = await renderApp();
    await pressButton(/^Emergency card/);
    await pressButton(/^Choose the country/);
    await pressControl('radio', new RegExp(`^${countryName}`));
    await screen.findByRole('button', { name: /^Call/ });
    return device;
  }

  async function openCardAfterDays(device, dayCount: number) {
    device.clockOffsetMs = dayCount * DAY_MS;
    await launchApp(device);
    await pressButton(/^Emergency card/);
  }

  test('a waiter card in the display language selects no country', async () => {
    const translate = createI18n('ja').getFixedT(null, 'waiter');
    await renderApp({ language: 'ja' });
    await pressButton(new RegExp(`^${translate('title')}`));

    await pressButton(translate('emergency.title'));

    expect(await screen.findByRole('button', { name: translate('emergency.chooseCountry') })).toBeVisible();
  });

  test('a menu opened 60 days ago selects no country', async () => {
    await openCardAfterDays(await visitJapaneseMenu(), 60);

    expect(await screen.findByRole('button', { name: /^Choose the country/ })).toBeVisible();
  });

  test('a selected country is kept after 6 days', async () => {
    await openCardAfterDays(await selectCountry('Australia'), 6);

    expect(await screen.findByRole('button', { name: 'Call 000' })).toBeVisible();
  });

  test('a selected country has expired after 60 days', async () => {
    const device = await selectCountry('Argentina');
    device.clockOffsetMs = 60 * DAY_MS;
    await launchApp(device);
    await scanMenu('TAPAS');
    await screen.findByText('Menu language: Spanish');
    await pressButton('Waiter mode');

    await pressButton('Emergency card');

    expect(await screen.findByRole('button', { name: /^Choose the country/ })).toBeVisible();
  });

  test("changing the card's language keeps the number", async () => {
    await visitJapaneseMenu();
    await pressButton(/^Emergency card/);

    await pressButton(/^Language/);
    await pressControl('radio', /^Thai/);

    expect(await screen.findByRole('button', { name: 'Call 119' })).toBeVisible();
  });

  test('a language of one country selects that country', async () => {
    await visitJapaneseMenu();

    await pressButton(/^Emergency card/);

    expect(await screen.findByRole('button', { name: 'Call 119' })).toBeVisible();
  });

  test('a language of several countries selects none', async () => {
    await openMenu({}, ITALIAN_SECTIONS, { menuLanguage: 'es' });
    await pressButton('Waiter mode');

    await pressButton('Emergency card');

    expect(screen.getByRole('button', { name: /^Choose the country/ })).toBeVisible();
  });
});

describe('staff answers', () => {
  async function answerYes() {
    const openedMenu = await openMenu();
    await openDish('Beef with potatoes');
    await pressButton(/peanuts/);
    await pressButton(/^Sì/);
    await screen.findByRole('heading', { name: 'Incompatible' });
    return openedMenu;
  }

  test.each(['Tomato salad', 'Grilled chicken'])(
    '%s, which is not yellow, has no questions',
    async (name) => {
      await openMenu();

      await openDish(name);

      expect(screen.queryByText('Ask about this dish')).toBeNull();
    },
  );

  test('a wrong "yes" can be corrected', async () => {
    await answerYes();

    await pressButton(/Staff said: yes/);
    await pressButton(/^No\b/);

    expect(await screen.findByRole('heading', { name: 'Cannot tell' })).toBeVisible();
  });

  test('an answer applies to its menu version only', async () => {
    const { menuCode } = await answerYes();
    await publishSaladChange(menuCode, { price: 8 });

    await advanceQueryTimers(50_000);

    expect(await screen.findByRole('heading', { name: 'Cannot tell' })).toBeVisible();
  });
});
