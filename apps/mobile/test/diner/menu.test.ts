import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { LIGHT_THEME } from '../../src/ui';
import {
  advanceQueryTimers,
  createAllergenItem,
  fillField,
  pressButton,
  pressControl,
  setAppState,
} from '../harness';
import { findDishRow, listDishNames, openDish, openMenu } from './menu-steps';
import { countRerenderedRows, mapRowProps } from './row-renders';
import { publishSaladChange } from './test-menus';

const SALAD_WITH_PEANUTS = { ingredients: ['pomodori', 'arachidi'] };
const WORSENED_TITLE = /^The menu has changed/;

function listStyledWords(matchesStyle) {
  return screen.root
    .findAll(
      (element) => element.type === 'Text' && matchesStyle(StyleSheet.flatten(element.props.style) ?? {}),
    )
    .map((element) => element.props.children);
}

function createLongSections() {
  const createRows = (name: string) =>
    Array.from({ length: 75 }, (_, index) => [`${name} ${index + 100}`, 5, '', 'sale']);
  return { Carne: createRows('Pollo'), Pesce: createRows('Tonno') };
}

describe('menu', () => {
  test('the header counts the dishes of each colour', async () => {
    await openMenu();

    expect(screen.getByRole('checkbox', { name: 'Compatible: 2' })).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'Needs checking: 3' })).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'Incompatible: 1' })).toBeVisible();
  });

  test.each([
    ['Grilled chicken', 'Incompatible, Peanuts: '],
    ['Rice with peas', 'Needs checking, Peanuts: may be present, according to the menu'],
    ['Beef with potatoes', 'Cannot tell, The menu does not say what is in “house sauce”'],
    ['Soup of the day', 'Cannot tell, No ingredients are listed'],
  ])('the row of %s gives its status and main reason', async (name, expectedText) => {
    await openMenu();

    expect(await findDishRow(name, expectedText)).toBeOnTheScreen();
  });

  test('a food to avoid makes its dish yellow', async () => {
    await openMenu({ items: [createAllergenItem('peanuts', 'avoid')] });

    expect(await findDishRow('Grilled chicken', 'Needs checking')).toBeOnTheScreen();
  });

  test('a sold-out dish is labelled', async () => {
    await openMenu();

    expect(await findDishRow('.*eggs?', 'Compatible, Sold out')).toBeOnTheScreen();
  });

  test('"Hide red" removes only the red dishes', async () => {
    await openMenu();
    const allNames = listDishNames();

    await pressControl('checkbox', 'Hide red');

    expect(allNames.filter((name) => !listDishNames().includes(name))).toEqual(['Grilled chicken']);
  });

  test('the yellow filter separates dishes with evidence from dishes without', async () => {
    await openMenu();

    await pressControl('checkbox', 'Needs checking: 3');

    expect(screen.getByRole('heading', { name: 'Possible problem found' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Nothing found, but not certain' })).toBeOnTheScreen();
  });

  test.each(['POMODORI', 'tomato', 'basil salad'])(
    'searching for "%s" finds the tomato salad',
    async (query) => {
      await openMenu();

      await fillField('Search dishes', query);

      expect(listDishNames()).toEqual(['Tomato salad']);
    },
  );

  test('a search without results offers to show all dishes', async () => {
    await openMenu();
    await fillField('Search dishes', '(.*');

    await pressButton('Show all dishes');

    expect(listDishNames()).toHaveLength(6);
  });

  test('a menu of 150 dishes mounts at most 30 rows', async () => {
    await openMenu({}, createLongSections());
    await findDishRow('.*100.*', '');

    expect(listDishNames().length).toBeLessThanOrEqual(30);
  });

  test('a keystroke in the search field renders no unchanged row again', async () => {
    await openMenu();
    await findDishRow('Tomato salad', 'Compatible');
    const previousRowProps = mapRowProps();

    await fillField('Search dishes', 'sal');

    expect(countRerenderedRows(previousRowProps)).toBe(0);
  });

  test('choosing a section scrolls to it', async () => {
    await openMenu({}, createLongSections());

    await pressButton('Sections');
    await pressButton('Fish');

    expect(await screen.findByRole('heading', { name: 'Fish' })).toBeOnTheScreen();
  });

  test('a menu in the display language has no toggle for the original', async () => {
    await openMenu(
      {},
      { Mains: [['Grilled chicken with potatoes', 9, '', 'chicken; potatoes']] },
      { menuLanguage: 'en' },
    );

    expect(screen.queryByRole('checkbox', { name: 'Original text' })).toBeNull();
  });

  test('an untranslated word is underlined', async () => {
    await openMenu({}, { Secondi: [['Pollo con patate e zorbelli', 9, '', 'pollo; patate']] });

    expect(listStyledWords((style) => style.textDecorationStyle === 'dotted')).toEqual(['zorbelli']);
  });

  test('the banner for an empty profile leads to the editor and back to a rated menu', async () => {
    await openMenu({ items: [] });
    expect(screen.getByText('No allergies set on this device')).toBeVisible();

    await pressButton('Set allergies');
    await pressControl('checkbox', 'Peanuts');
    await pressButton('Save');

    expect(await findDishRow('Grilled chicken', 'Incompatible')).toBeOnTheScreen();
  });
});

describe('dish detail', () => {
  test('the words that caused the verdict are highlighted in both languages', async () => {
    await openMenu({}, { Secondi: [['Pollo con riso', 9, '', 'pollo; riso e arachidi']] });

    await openDish('Chicken.*');

    expect(listStyledWords((style) => style.backgroundColor === LIGHT_THEME.tones.red.background)).toEqual([
      'peanuts',
      'arachidi',
    ]);
  });

  test('a green dish carries the warning to confirm with staff', async () => {
    await openMenu();

    await openDish('Tomato salad');

    expect(screen.getByText('Confirm with staff')).toBeVisible();
  });

  test('opening a dish needs no request and no storage read', async () => {
    const { device } = await openMenu();
    await screen.findByLabelText('Remove: Osteria Luna', { includeHiddenElements: true });
    const countOperations = () => [device.network.requests.length, device.databaseFile.statementCount];
    const expectedCounts = countOperations();

    await openDish('Grilled chicken');

    expect(screen.getByRole('heading', { name: 'Incompatible' })).toBeVisible();
    expect(countOperations()).toEqual(expectedCounts);
  });
});

describe('revalidation', () => {
  test('an open menu gets a recipe change within a minute', async () => {
    const { menuCode } = await openMenu();
    await publishSaladChange(menuCode, SALAD_WITH_PEANUTS);

    await advanceQueryTimers(50_000);

    expect(await findDishRow('Tomato salad', 'Incompatible')).toBeOnTheScreen();
  });

  test('returning to the foreground revalidates the menu', async () => {
    const { menuCode } = await openMenu();
    await setAppState('background');
    await publishSaladChange(menuCode, SALAD_WITH_PEANUTS);

    await setAppState('active');

    expect(await findDishRow('Tomato salad', 'Incompatible')).toBeOnTheScreen();
  });

  test('reconnecting revalidates the menu', async () => {
    const { device, menuCode } = await openMenu();
    device.network.setOnline(false);
    await publishSaladChange(menuCode, SALAD_WITH_PEANUTS);

    device.network.setOnline(true);

    expect(await findDishRow('Tomato salad', 'Incompatible')).toBeOnTheScreen();
  });

  test('an unchanged menu is not downloaded again', async () => {
    const { device } = await openMenu();
    const statuses = [];
    device.network.interceptRequests(async (_request, forwardRequest) => {
      const response = await forwardRequest();
      statuses.push(response.status);
      return response;
    });

    await advanceQueryTimers(50_000);

    await waitFor(() => expect(statuses).toEqual([304]));
  });

  test('the diner is told which dish became worse', async () => {
    const { menuCode } = await openMenu();
    await publishSaladChange(menuCode, SALAD_WITH_PEANUTS);

    await advanceQueryTimers(50_000);

    expect(await screen.findByRole('alert', { name: WORSENED_TITLE })).toHaveTextContent(/Tomato salad$/);
  });

  test('the diner is also told on the detail of another dish', async () => {
    const { menuCode } = await openMenu();
    await openDish('Grilled chicken');
    await publishSaladChange(menuCode, SALAD_WITH_PEANUTS);

    await advanceQueryTimers(50_000);

    expect(await screen.findByText(WORSENED_TITLE)).toBeVisible();
  });

  test('a change that does not affect the diner raises no alert', async () => {
    const { menuCode } = await openMenu();
    await publishSaladChange(menuCode, {
      price: 8,
      ingredients: ['pomodori', 'basilico', 'olio di oliva', 'latte'],
    });

    await advanceQueryTimers(50_000);
    await findDishRow('Tomato salad', 'Compatible, €8.00');

    expect(screen.queryByText(WORSENED_TITLE)).toBeNull();
  });

  test('the detail of a removed dish shows no verdict', async () => {
    const { menuCode } = await openMenu();
    await openDish('Tomato salad');
    await publishSaladChange(menuCode, { id: 'replacement' });

    await advanceQueryTimers(50_000);

    expect(await screen.findByText('This dish has changed or is no longer on the menu.')).toBeVisible();
  });
});
