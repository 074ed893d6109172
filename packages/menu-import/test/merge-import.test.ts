import { createDraftDish, EMPTY_DRAFT_MENU } from '@menu/contract';
import { describe, expect, it } from 'vitest';
import { mergeImportedDishes, parseMenuText } from '../src';

const SALMON = createDraftDish({
  id: 'salmon',
  section: 'Maki',
  name: 'Salmon',
  ingredients: ['salmon', 'rice'],
  price: 5,
  contains: ['fish', 'sesame'],
  isConfirmed: true,
});
const MENU = { ...EMPTY_DRAFT_MENU, dishes: [SALMON] };

const importCsv = (menu, csv) => mergeImportedDishes(menu, parseMenuText(csv).dishes, ['en']);

it('updates a dish and keeps the ingredients and declarations that the file lacks', () => {
  expect(importCsv(MENU, 'Name,Price,Ingredients,Allergens\nSalmon,6,,').menu.dishes).toEqual([
    { ...SALMON, price: 6 },
  ]);
});

it('keeps and counts a declared allergen that the file omits', () => {
  expect(importCsv(MENU, 'Name,Allergens\nSalmon,fish')).toMatchObject({
    menu: MENU,
    summary: { retainedDeclarationCount: 1 },
  });
});

it('clears the confirmation when the file changes the ingredients', () => {
  expect(importCsv(MENU, 'Name,Ingredients\nSalmon,surimi').menu.dishes[0].isConfirmed).toBe(false);
});

it('does not confirm a dish whose allergen cell is empty', () => {
  expect(importCsv(EMPTY_DRAFT_MENU, 'Name,Allergens\nSorbet,').menu.dishes[0].isConfirmed).toBe(false);
});

it('does not give a dish the recipe of a same-named dish in another section', () => {
  expect(importCsv(MENU, 'Section,Name\nMains,Salmon').menu.dishes).toMatchObject([
    SALMON,
    { section: 'Mains', ingredients: [] },
  ]);
});

it('changes nothing when a file with duplicate names is imported twice', () => {
  const csv = 'Name,Price\nCola,2\nCola,3';
  const { menu } = importCsv(EMPTY_DRAFT_MENU, csv);
  expect(importCsv(menu, csv)).toMatchObject({ menu, summary: { unchangedCount: 2 } });
});

it('rejects an import that takes the menu past 5,000 dishes', () => {
  expect(() => importCsv(MENU, `Name,Price\n${'Soup,5\n'.repeat(5000)}`)).toThrow('at most 5000 dishes');
});

describe('a file that is older than the draft', () => {
  const createMenu = (fields) => ({
    ...EMPTY_DRAFT_MENU,
    dishes: [createDraftDish({ id: 'bowl', name: 'Bowl', ...fields })],
  });

  it('keeps and counts the only ingredient that names an allergen', () => {
    const menu = createMenu({ ingredients: ['rice', 'peanuts', 'lime'] });
    expect(importCsv(menu, 'Name,Ingredients\nBowl,rice')).toMatchObject({
      menu: { dishes: [{ ingredients: ['rice', 'peanuts'] }] },
      summary: { retainedDeclarationCount: 1 },
    });
  });

  it('keeps an ingredient whose component has an allergen', () => {
    const components = [{ name: 'house sauce', ingredients: ['sesame'] }];
    const menu = { ...createMenu({ ingredients: ['rice', 'house sauce'] }), components };
    expect(importCsv(menu, 'Name,Ingredients\nBowl,rice').menu).toEqual(menu);
  });

  it('replaces an ingredient whose allergen the file also names', () => {
    const { menu } = importCsv(createMenu({ ingredients: ['butter'] }), 'Name,Ingredients\nBowl,cream');
    expect(menu.dishes[0].ingredients).toEqual(['cream']);
  });

  it('declares the allergens that only the replaced description stated', () => {
    const menu = createMenu({ description: 'With peanuts. May contain sesame.' });
    expect(importCsv(menu, 'Name,Description\nBowl,With lime').menu.dishes).toMatchObject([
      { description: 'With lime', contains: ['peanuts'], mayContain: ['sesame'] },
    ]);
  });

  it('matches a dish by its recipe after its section was renamed', () => {
    expect(importCsv(MENU, 'Section,Name,Ingredients\nRolls,Salmon,"salmon, rice"').menu.dishes).toEqual([
      { ...SALMON, section: 'Rolls' },
    ]);
  });
});

it('appends a note to the existing description once', () => {
  const menu = { ...MENU, dishes: [{ ...SALMON, description: 'Six pieces' }] };
  const csv = 'Name,Notes\nSalmon,contains walnuts';
  expect(importCsv(importCsv(menu, csv).menu, csv).menu.dishes[0].description).toBe(
    'Six pieces\ncontains walnuts',
  );
});
