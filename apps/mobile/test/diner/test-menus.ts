import { buildDishes } from '../../../../dev/demo/demo-restaurant';
import { server } from '../harness';

/** For a peanut allergy: two green dishes, one with no ingredients, one with a house sauce, one possible, one red. */
export const ITALIAN_SECTIONS = {
  Antipasti: [
    ['Insalata di pomodori', 7.5, '', 'pomodori; basilico; olio di oliva; sale'],
    ['Uova sode', 4, '', 'uova; sale', { isSoldOut: true }],
    ['Zuppa del giorno', 9, '', ''],
  ],
  Secondi: [
    ['Pollo alla griglia', 14, '', 'pollo; salsa di arachidi'],
    ['Manzo con patate', 18, '', 'manzo; patate; salsa della casa'],
    ['Riso con piselli', 11, 'Può contenere arachidi', 'riso; piselli; sale'],
  ],
};

let restaurantCount = 0;

/** Creates a restaurant that no other test uses, and returns its menu code. */
export async function seedMenu(sections = ITALIAN_SECTIONS, restaurant = {}) {
  const menuCode = `TEST${++restaurantCount}`;
  const { name = 'Osteria Luna', menuLanguage = 'it', currency = 'EUR' } = restaurant;
  const content = { dishes: buildDishes(currency, sections) };
  await server.runCommand('seedRestaurant', {
    name,
    menuCode,
    menuLanguage,
    currency,
    content,
    stampsForReward: 10,
    rewardText: 'Caffè',
  });
  return menuCode;
}

/** Publishes a new version of the Italian menu, with `changes` to its tomato salad. */
export async function publishSaladChange(menuCode: string, changes) {
  const [salad, ...otherDishes] = buildDishes('EUR', ITALIAN_SECTIONS);
  await server.runCommand('publishMenu', menuCode, { dishes: [{ ...salad, ...changes }, ...otherDishes] });
}
