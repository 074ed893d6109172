import { screen } from '@testing-library/react-native';
import {
  advanceQueryTimers,
  createAllergenItem,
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
  test('a language of one country selects that country', async () => {
    await renderApp();
    await scanMenu('SAKURA');
    await screen.findByText('Menu language: Japanese');
    await navigateBack();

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
