import { expect, it } from 'vitest';
import { createDraftDish, EMPTY_DRAFT_MENU } from './draft-menu';
import { listMenuChanges } from './menu-changes';

const SOUP = createDraftDish({ id: 'soup', name: 'Soup', contains: ['milk'] });
const CAKE = createDraftDish({ id: 'cake', name: 'Cake' });
const MENU = { ...EMPTY_DRAFT_MENU, dishes: [SOUP, CAKE] };

it.each([
  ['nothing', {}, []],
  ['a removed dish', { dishes: [CAKE] }, [{ type: 'dish_removed', name: 'Soup' }]],
  ['a new order', { dishes: [CAKE, SOUP] }, [{ type: 'order_changed' }]],
  [
    'a changed field with both values',
    { dishes: [{ ...SOUP, contains: [] }, CAKE] },
    [{ type: 'dish_changed', name: 'Soup', fields: [{ field: 'contains', before: ['milk'], after: [] }] }],
  ],
  [
    'a component',
    { components: [{ name: 'stock', ingredients: ['celery'] }] },
    [{ type: 'component_changed', name: 'stock' }],
  ],
  [
    'a kitchen risk',
    { kitchenRisks: { shared_fryer: ['fish'], shared_kitchen: [] } },
    [{ type: 'kitchen_risks_changed' }],
  ],
])('reports %s', (_, fields, expected) => {
  expect(listMenuChanges(MENU, { ...MENU, ...fields })).toEqual(expected);
});
