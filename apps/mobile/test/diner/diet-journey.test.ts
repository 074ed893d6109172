// A coeliac vegan in Italy.
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../harness';
import { findDishRow, openDish, openMenu } from './menu-steps';

const items = ['vegan', 'coeliac'].map((dietCode) => ({
  id: dietCode,
  kind: 'diet',
  dietCode,
  label: dietCode,
  severity: 'intolerance',
}));

const SECTIONS = {
  Primi: [
    ['Riso con piselli', 9, '', 'riso; piselli; olio di oliva; sale'],
    ['Orzo con carote', 9, '', 'orzo perlato; carote; sale'],
    ['Fragole con miele', 6, '', 'fragole; miele'],
    ['Patate con carote', 6, '', 'patate; carote; salsa della casa'],
  ],
};

test('both diets are chosen on the first run', async () => {
  const device = await renderApp({ isFreshInstall: true });
  await pressButton('Continue as guest');

  await pressControl('checkbox', 'Vegan');
  await pressControl('checkbox', 'Coeliac');
  await pressButton('Save');
  await screen.findByText('Menus are checked for');

  expect((await device.readStoredProfile()).people[0].items).toMatchObject([
    { dietCode: 'vegan' },
    { dietCode: 'coeliac' },
  ]);
});

test.each([
  ['Rice with peas', 'Compatible'],
  ['Barley with carrots', 'Incompatible, Gluten: '],
  ['Strawberries with honey', 'Incompatible, Animal products: .*“honey”'],
  ['Potatoes with carrots', 'Cannot tell'],
])('%s is rated "%s"', async (name, expectedStatus) => {
  await openMenu({ items }, SECTIONS);

  expect(await findDishRow(name, expectedStatus)).toBeOnTheScreen();
});

test('the question about the house sauce asks for gluten in Italian', async () => {
  await openMenu({ items }, SECTIONS);
  await openDish('Potatoes with carrots');

  await pressButton(/gluten/);

  expect(screen.getByRole('heading')).toHaveTextContent(/^(?=.*glutine)(?=.*salsa della casa)/);
});

test('the waiter card states both diets in Italian', async () => {
  await openMenu({ items }, SECTIONS);

  await pressButton('Waiter mode');

  expect(screen.getByText(/vegan/i)).toBeVisible();
  expect(screen.getByText(/celiachia/i)).toBeVisible();
});
