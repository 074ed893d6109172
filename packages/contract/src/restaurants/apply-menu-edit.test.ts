import { ALLERGEN_CODES } from '@menu/food';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyMenuEdit, EditConflictError } from './apply-menu-edit';
import { getRecipeKey } from './declaration';
import { createDraftDish, EMPTY_DRAFT_MENU } from './draft-menu';

const SALAD = createDraftDish({
  id: 'salad',
  section: 'Starters',
  name: 'Salad',
  ingredients: ['lettuce', 'house sauce'],
  price: 8,
});
const SOUP = createDraftDish({ id: 'soup', section: 'Starters', name: 'Soup', ingredients: ['tomato'] });
const CAKE = createDraftDish({ id: 'cake', section: 'Desserts', name: 'Cake' });
const SAUCE = { name: 'house sauce', ingredients: ['olive oil'] };
const MENU = { ...EMPTY_DRAFT_MENU, dishes: [SALAD, SOUP, CAKE], components: [SAUCE] };
const CONFIRMED_SALAD = { ...SALAD, isConfirmed: true };
const CONFIRMED_MENU = { ...MENU, dishes: [CONFIRMED_SALAD, { ...SOUP, isConfirmed: true }] };

const editSalad = (fields, base = SALAD) => ({
  type: 'save_dish',
  base,
  dish: { ...base, ...fields },
  components: [SAUCE],
});
const editSauce = (ingredients) => ({
  type: 'save_component',
  base: SAUCE,
  component: { ...SAUCE, ingredients },
});
const correctSalad = (text) => ({
  type: 'set_correction',
  language: 'fr',
  sourceText: 'Salad',
  baseText: null,
  text,
});
const applyEdits = (menu, ...edits) => edits.reduce(applyMenuEdit, menu);
const listIds = (menu) => menu.dishes.map(({ id }) => id);

describe('concurrent edits', () => {
  it('keeps changes to different fields of one dish', () => {
    const menu = applyEdits(MENU, editSalad({ price: 9 }), editSalad({ description: 'Crisp' }));
    expect(menu.dishes[0]).toMatchObject({ price: 9, description: 'Crisp' });
  });

  it('rejects a second, different value for the same field', () => {
    expect(() => applyEdits(MENU, editSalad({ price: 9 }), editSalad({ price: 10 }))).toThrow(
      EditConflictError,
    );
  });

  it('keeps every ingredient and allergen that any editor added', () => {
    const additionArbitrary = fc.record({
      ingredients: fc.subarray(['egg', 'milk', 'walnut', 'celery']),
      contains: fc.subarray([...ALLERGEN_CODES]),
      mayContain: fc.subarray([...ALLERGEN_CODES]),
    });
    fc.assert(
      fc.property(fc.array(additionArbitrary, { maxLength: 5 }), (additions) => {
        const edits = additions.map((added) =>
          editSalad({ ...added, ingredients: [...SALAD.ingredients, ...added.ingredients] }),
        );
        const [dish] = applyEdits(MENU, ...edits).dishes;
        for (const added of additions) {
          expect(dish.ingredients).toEqual(expect.arrayContaining(added.ingredients));
          expect(dish.contains).toEqual(expect.arrayContaining(added.contains));
          expect([...dish.contains, ...dish.mayContain]).toEqual(expect.arrayContaining(added.mayContain));
        }
      }),
      { seed: 8 },
    );
  });

  it('applies a removal and a concurrent addition to one ingredient list', () => {
    const menu = applyEdits(
      MENU,
      editSalad({ ingredients: ['lettuce'] }),
      editSalad({ ingredients: [...SALAD.ingredients, 'egg'] }),
    );
    expect(menu.dishes[0].ingredients).toEqual(['lettuce', 'egg']);
  });

  it('restores a deleted dish when a concurrent edit of it arrives', () => {
    const menu = applyEdits(MENU, { type: 'delete_dishes', bases: [SALAD] }, editSalad({ price: 9 }));
    expect(menu.dishes).toContainEqual({ ...SALAD, price: 9 });
  });

  it('rejects the deletion of a dish that changed concurrently', () => {
    expect(() =>
      applyEdits(MENU, editSalad({ price: 9 }), { type: 'delete_dishes', bases: [SALAD] }),
    ).toThrow(EditConflictError);
  });

  it('merges two edits of one component', () => {
    const menu = applyEdits(MENU, editSauce(['olive oil', 'egg']), editSauce(['olive oil', 'mustard']));
    expect(menu.components).toEqual([{ name: 'house sauce', ingredients: ['olive oil', 'mustard', 'egg'] }]);
  });

  it('rejects two removals that together empty a component', () => {
    const base = { ...SAUCE, ingredients: ['egg', 'milk'] };
    const edits = base.ingredients.map((ingredient) => ({ ...editSauce([ingredient]), base }));
    expect(() => applyEdits({ ...MENU, components: [base] }, ...edits)).toThrow(EditConflictError);
  });

  it('rejects a correction that would replace an unseen one', () => {
    expect(() => applyEdits(MENU, correctSalad('Salade'), correctSalad('Salade verte'))).toThrow(
      EditConflictError,
    );
  });

  it.each([
    editSalad({ ingredients: ['lettuce', 'egg'], price: 9, isConfirmed: true }),
    { type: 'save_dish', base: null, dish: { ...SALAD, id: 'new' }, components: [] },
    { type: 'delete_dishes', bases: [SOUP] },
    { type: 'move_dish', dishId: 'salad', indexInSection: 1 },
    editSauce(['egg']),
    correctSalad('Salade'),
  ])('is idempotent for $type', (edit) => {
    expect(applyEdits(MENU, edit, edit)).toEqual(applyEdits(MENU, edit));
  });
});

describe('confirmation', () => {
  it('is stored for the recipe that the editor saw', () => {
    expect(applyEdits(MENU, editSalad({ isConfirmed: true })).dishes[0].isConfirmed).toBe(true);
  });

  it('survives a price change', () => {
    expect(
      applyEdits(MENU, editSalad({ isConfirmed: true }), editSalad({ price: 9 })).dishes[0].isConfirmed,
    ).toBe(true);
  });

  it('can be withdrawn', () => {
    const menu = applyEdits(CONFIRMED_MENU, editSalad({ isConfirmed: false }, CONFIRMED_SALAD));
    expect(menu.dishes[0].isConfirmed).toBe(false);
  });

  it('lapses only for the dishes that use a changed component', () => {
    const menu = applyEdits(CONFIRMED_MENU, editSauce(['olive oil', 'stock']));
    expect(menu.dishes.map((dish) => dish.isConfirmed)).toEqual([false, true]);
  });

  it.each([
    [
      'an earlier ingredient change',
      [editSalad({ ingredients: ['bread'] }), editSalad({ isConfirmed: true })],
    ],
    ['a later ingredient change', [editSalad({ isConfirmed: true }), editSalad({ ingredients: ['bread'] })]],
    ['an earlier component change', [editSauce(['stock']), editSalad({ isConfirmed: true })]],
  ])('does not cover %s that its author did not see', (_, edits) => {
    expect(applyEdits(MENU, ...edits).dishes[0].isConfirmed).toBe(false);
  });
});

describe('corrections', () => {
  it('last while the source text is unchanged', () => {
    expect(
      applyEdits(MENU, correctSalad('Salade'), editSalad({ description: 'Crisp' })).corrections,
    ).toHaveLength(1);
  });

  it('are dropped when the source text changes', () => {
    expect(applyEdits(MENU, correctSalad('Salade'), editSalad({ name: 'Egg salad' })).corrections).toEqual(
      [],
    );
  });
});

describe('order', () => {
  it.each([
    [{ type: 'move_dish', dishId: 'soup', indexInSection: 0 }, ['soup', 'salad', 'cake']],
    [{ type: 'move_section', name: 'Desserts', index: 0 }, ['cake', 'salad', 'soup']],
    [
      { type: 'save_dish', base: null, dish: { ...SOUP, id: 'new' }, components: [] },
      ['salad', 'soup', 'new', 'cake'],
    ],
    [editSalad({ section: 'Desserts' }), ['soup', 'cake', 'salad']],
  ])('keeps the dishes of a section adjacent after edit %#', (edit, expectedIds) => {
    expect(listIds(applyMenuEdit(MENU, edit))).toEqual(expectedIds);
  });
});

it('clears exactly the confirmations whose recipe a component edit changes', () => {
  const nameArbitrary = fc.constantFrom('stock', 'gravy', 'dough', 'glaze');
  const ingredientsArbitrary = fc.uniqueArray(fc.oneof(nameArbitrary, fc.constant('egg')), {
    minLength: 1,
    maxLength: 2,
  });
  const componentArbitrary = fc.record({ name: nameArbitrary, ingredients: ingredientsArbitrary });
  const componentsArbitrary = fc.uniqueArray(componentArbitrary, { selector: ({ name }) => name });
  const property = fc.property(
    componentsArbitrary,
    ingredientsArbitrary,
    componentArbitrary,
    (components, ingredients, component) => {
      const dish = { ...CONFIRMED_SALAD, ingredients };
      const base = components.find(({ name }) => name === component.name) ?? null;
      const menu = applyMenuEdit(
        { ...MENU, dishes: [dish], components },
        { type: 'save_component', base, component },
      );
      expect(menu.dishes[0].isConfirmed).toBe(
        getRecipeKey(dish, components) === getRecipeKey(dish, menu.components),
      );
    },
  );
  fc.assert(property, { seed: 8, numRuns: 500 });
});
