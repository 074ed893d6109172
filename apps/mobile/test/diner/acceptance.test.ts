import { screen } from '@testing-library/react-native';
import { LIGHT_THEME } from '../../src/ui';
import {
  createAllergenItem,
  fillField,
  navigateBack,
  pressButton,
  pressControl,
  renderApp,
  setCameraPermission,
} from '../harness';
import { findDishRow, openDish, reopenMenuOffline, scanMenu } from './menu-steps';

async function openDemoDish(originalName: string) {
  await scanMenu('SOLE');
  await pressControl('checkbox', 'Original text');
  await fillField('Search dishes', originalName);
  await openDish(originalName);
}

test('check 1: a guest without a profile gets green and yellow dishes and no account prompt', async () => {
  await renderApp({ isFreshInstall: true });
  await pressButton('Continue as guest');
  await pressButton('Save');

  await scanMenu('SOLE');

  expect(await screen.findByRole('checkbox', { name: /^Ingredients listed: [1-9]/ })).toBeVisible();
  expect(screen.getByRole('checkbox', { name: /^Needs checking: [1-9]/ })).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'Incompatible: 0' })).toBeVisible();
  expect(screen.queryByText(/sign in/i)).toBeNull();
});

test('check 2: a dish with peanut sauce is red for a peanut allergy, and the reason names peanuts', async () => {
  await renderApp({ items: [createAllergenItem('peanuts')] });

  await openDemoDish('Spiedini di pollo');

  expect(screen.getByRole('heading', { name: 'Incompatible' })).toBeVisible();
  expect(screen.getAllByText(/^Peanuts: /)[0]).toBeVisible();
});

test('check 3: a dish without ingredients is yellow', async () => {
  await renderApp({ items: [createAllergenItem('peanuts')] });

  await openDemoDish('Zuppa del giorno');

  expect(screen.getByRole('heading', { name: 'Cannot tell' })).toHaveStyle({
    color: LIGHT_THEME.tones.yellow.foreground,
  });
  expect(screen.getByText('No ingredients are listed')).toBeVisible();
});

test('check 4: an Italian menu is detected and translated, and the toggle shows the original', async () => {
  await renderApp();
  await scanMenu('SOLE');
  expect(await screen.findByText('Menu language: Italian')).toBeVisible();
  expect(await screen.findByText('Octopus salad')).toBeOnTheScreen();

  await pressControl('checkbox', 'Original text');

  expect(screen.getByText('Insalata di polpo')).toBeOnTheScreen();
});

test('check 5: waiter mode lists milk and gluten in Spanish on a Spanish menu', async () => {
  await renderApp({ items: [createAllergenItem('milk'), createAllergenItem('gluten')] });
  await scanMenu('TAPAS');
  await screen.findByText('Menu language: Spanish');

  await pressButton('Waiter mode');

  expect(screen.getByText(/^Leche/)).toBeVisible();
  expect(screen.getByText(/^Gluten \(trigo/)).toBeVisible();
});

test('check 6: adding an egg allergy turns a cached green dish red', async () => {
  const device = await renderApp({ items: [createAllergenItem('peanuts')] });
  await scanMenu('SOLE');
  await fillField('Search dishes', 'Frittata di zucchine');
  await findDishRow('.+', 'Compatible');
  device.network.setOnline(false);
  await navigateBack();

  await pressButton('Profile');
  await pressButton('Edit: Me');
  await pressControl('checkbox', 'Eggs');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit: Me' });
  await navigateBack();
  await pressButton(/^Trattoria Sole/);
  await fillField('Search dishes', 'Frittata di zucchine');

  expect(await findDishRow('.+', 'Incompatible, Eggs: ')).toBeOnTheScreen();
});

test('check 7: a denied camera gives an explanation, a settings button and manual entry', async () => {
  setCameraPermission('denied');
  await renderApp();

  await pressButton('Scan menu');

  expect(await screen.findByText(/needs the camera to read QR codes/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  expect(screen.getByLabelText('Menu code')).toBeVisible();
});

test('check 12: a cached menu opens from Home offline, with its statuses and the offline banner', async () => {
  const device = await renderApp({ items: [createAllergenItem('molluscs')] });
  await scanMenu('SOLE');
  await screen.findByText('Octopus salad');

  await reopenMenuOffline(device, 'Trattoria Sole');

  expect(await findDishRow('Octopus salad', 'Incompatible')).toBeOnTheScreen();
  expect(screen.getByText('You are offline.')).toBeVisible();
});
