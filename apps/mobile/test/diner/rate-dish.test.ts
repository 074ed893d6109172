import { ALLERGEN_CODES, analyseDish, SEVERITIES } from '@menu/food';
import fc from 'fast-check';
import { SOLE } from '../../../../dev/demo/restaurants/sole';
import { createDiningParty } from '../../src/features/profile/dining-party';
import { listWorsenedDishIds } from '../../src/features/rating/list-worsened-dishes';
import { rateDish } from '../../src/features/rating/rate-dish';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const addFacts = (dish) => ({ ...dish, facts: analyseDish(dish, ['it']) });
const createItem = (allergenCode, severity = 'allergy') => ({
  id: 'item',
  kind: 'allergen',
  label: allergenCode,
  allergenCode,
  severity,
});

function createContext(items, overrides = {}) {
  const party = createDiningParty([{ id: 'primary', items }]);
  return {
    ...party,
    sourceLanguage: 'it',
    isStale: false,
    isPaperMenu: false,
    analysisStatus: 'pending',
    staffAnswers: [],
    ...overrides,
  };
}

const dishArbitrary = fc.constantFrom(
  ...SOLE.content.dishes.map(({ declaration, ...dish }) => addFacts(dish)),
);
const itemsArbitrary = fc.array(
  fc
    .tuple(fc.constantFrom(...ALLERGEN_CODES), fc.constantFrom(...SEVERITIES))
    .map(([code, severity]) => createItem(code, severity)),
  { maxLength: 4 },
);

describe.each([
  ['a stale copy', {}, { isStale: true }],
  ['a paper menu', {}, { isPaperMenu: true }],
  ['a pending analysis', { facts: undefined }, {}],
  ['a failed analysis', { facts: {} }, { analysisStatus: 'failed' }],
])('%s', (_description, dishChanges, contextChanges) => {
  const getStatus = (dish, items) =>
    rateDish({ ...dish, ...dishChanges }, createContext(items, contextChanges)).status;

  test('is never green', () => {
    fc.assert(
      fc.property(
        dishArbitrary,
        itemsArbitrary,
        (dish, items) => !['green', 'listed'].includes(getStatus(dish, items)),
      ),
    );
  });

  test('keeps every red', () => {
    fc.assert(
      fc.property(
        dishArbitrary,
        itemsArbitrary,
        (dish, items) =>
          rateDish(dish, createContext(items)).status !== 'red' || getStatus(dish, items) === 'red',
      ),
    );
  });
});

test('a "no" from staff changes no rating', () => {
  fc.assert(
    fc.property(dishArbitrary, itemsArbitrary, (dish, items) => {
      const context = createContext(items);
      const staffAnswers = context.items.map(({ itemKey }) => ({ dishId: dish.id, itemKey, answer: 'no' }));
      expect(rateDish(dish, { ...context, staffAnswers })).toEqual(rateDish(dish, context));
    }),
  );
});

test('a dish that was already red counts as worse when it gains another allergen of the profile', () => {
  const createDish = (ingredients) =>
    addFacts({ id: 'dish', section: '', name: 'Latte', description: '', ingredients });
  const context = createContext([createItem('milk'), createItem('eggs')]);

  expect(listWorsenedDishIds([createDish(['latte'])], [createDish(['latte', 'uova'])], context)).toEqual([
    'dish',
  ]);
});
