import {
  createDraftDish,
  EMPTY_DRAFT_MENU,
  groupDishesBySection,
  normaliseDeclaration,
} from '@menu/contract';
import { ALLERGEN_CODES } from '@menu/food';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { exportMenuCsv, mergeImportedDishes, parseMenuFile } from '../src';

const fragmentArbitrary = fc.constantFrom(
  '=1+1',
  '+',
  '-',
  '@',
  "'",
  '"',
  ',',
  ';',
  '\t',
  ' ',
  '(',
  ')',
  '<p>',
  '&amp;',
  'Name',
  'é',
  '卵',
  '3',
  '.',
);
const textArbitrary = fc.string({ unit: fragmentArbitrary, maxLength: 5 }).map((text) => text.trim());
const filledTextArbitrary = textArbitrary.filter((text) => text !== '');
const dishArbitrary = fc
  .record({
    id: fc.uuid(),
    section: textArbitrary,
    name: filledTextArbitrary,
    description: fc.array(filledTextArbitrary, { maxLength: 2 }).map((lines) => lines.join('\n')),
    ingredients: fc.array(filledTextArbitrary, { maxLength: 3 }),
    price: fc.option(fc.nat(5_000_000).map((thousandths) => thousandths / 1000)),
    isSoldOut: fc.boolean(),
    contains: fc.subarray([...ALLERGEN_CODES]),
    mayContain: fc.subarray([...ALLERGEN_CODES]),
    isConfirmed: fc.boolean(),
  })
  .map((dish) => ({ ...dish, ...normaliseDeclaration(dish.contains, dish.mayContain) }));
const dishesArbitrary = fc.array(dishArbitrary, { minLength: 1, maxLength: 5 }).map(groupDishesBySection);

const exportDishes = (dishes) => exportMenuCsv({ ...EMPTY_DRAFT_MENU, dishes }, 'EUR');

async function importIntoEmptyMenu(csv) {
  return mergeImportedDishes(EMPTY_DRAFT_MENU, (await parseMenuFile(Buffer.from(csv))).dishes, ['en']).menu
    .dishes;
}

it('imports back unchanged', async () => {
  const property = fc.asyncProperty(dishesArbitrary, async (dishes) => {
    expect(await importIntoEmptyMenu(exportDishes(dishes))).toEqual(
      dishes.map((dish) => ({ ...dish, id: expect.any(String) })),
    );
  });
  await fc.assert(property, { seed: 8, numRuns: 300 });
});

it('writes no cell that a spreadsheet evaluates', () => {
  const property = fc.property(dishesArbitrary, (dishes) => {
    const cells = Papa.parse(exportDishes(dishes), { delimiter: ',' }).data.flat();
    expect(cells.filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
  });
  fc.assert(property, { seed: 8 });
});

it('does not carry a confirmation over to an edited row', async () => {
  const csv = exportDishes([
    createDraftDish({ id: 'soup', name: 'Soup', ingredients: ['tomato'], isConfirmed: true }),
  ]);
  const [dish] = await importIntoEmptyMenu(csv.replace('tomato', 'stock'));
  expect(dish.isConfirmed).toBe(false);
});
