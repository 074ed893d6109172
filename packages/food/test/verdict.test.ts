import { describe, expect, it } from 'vitest';
import { analyseDish, computeVerdict, createAllergyItem, parseDishFacts } from '../src';
import { computeDishVerdict, createDietItem, createDish, createFoodItem } from './dish-builders';

const peanutAllergy = createAllergyItem('peanuts');
const tomatoFacts = analyseDish(createDish({ ingredients: ['tomato'] }), ['en']);

describe('severity', () => {
  it.each([
    ['allergy', 'red'],
    ['intolerance', 'red'],
    ['avoid', 'yellow'],
    ['future_severity', 'red'],
  ])('rates a named food with severity %s as %s', (severity, expected) => {
    expect(computeDishVerdict({ ingredients: ['peanuts'] }, [{ ...peanutAllergy, severity }]).status).toBe(
      expected,
    );
  });
});

describe('foods beyond the 14 allergens', () => {
  it.each([
    ['cashew', 'cashews', 'red'],
    ['cashew', 'almonds', 'green'],
    ['cashew', 'mixed nuts', 'yellow'],
    ['cashew', 'pesto', 'yellow'],
    ['nut', 'walnuts', 'red'],
    ['nut', 'peanuts', 'red'],
    ['nut', 'coconut', 'green'],
    ['white_fish', 'cod', 'red'],
    ['wheat_flour', 'spelt', 'yellow'],
    ['whey', 'goat milk', 'yellow'],
    ['squid', 'seafood', 'yellow'],
    ['kiwi', 'fruit', 'yellow'],
    ['kiwi', 'apple', 'green'],
    ['garlic', 'sausage', 'yellow'],
    ['buckwheat', 'soba', 'red'],
    ['wheat', 'barley', 'green'],
    ['wheat', 'spelt', 'red'],
    ['wheat', 'rice (contains gluten)', 'yellow'],
    ['lactose', 'cream', 'red'],
    ['lactose', 'lactose-free milk', 'yellow'],
    ['egg_white', 'egg', 'yellow'],
    ['peanut_butter', 'peanuts', 'yellow'],
  ])('rates %s against "%s" as %s', (foodId, ingredient, expected) => {
    expect(computeDishVerdict({ ingredients: [ingredient] }, [createFoodItem(foodId)]).status).toBe(expected);
  });

  it('gets no answer from a complete declaration', () => {
    const dish = {
      ingredients: ['house sauce'],
      declaration: { contains: [], mayContain: [], isComplete: true },
    };
    expect(computeDishVerdict(dish, [createFoodItem('kiwi')]).status).toBe('yellow');
  });
});

describe('diets', () => {
  it.each([
    ['vegan', 'honey', 'red'],
    ['vegan', 'lentils', 'green'],
    ['vegan', 'vegan sausage', 'yellow'],
    ['vegetarian', 'egg', 'green'],
    ['vegetarian', 'dashi', 'red'],
    ['vegetarian', 'gelatine', 'red'],
    ['pescatarian', 'salmon', 'green'],
    ['pescatarian', 'bacon', 'red'],
    ['coeliac', 'soy sauce', 'red'],
    ['no_pork', 'lard', 'red'],
    ['no_pork', 'meat', 'yellow'],
    ['no_beef', 'veal', 'red'],
    ['no_beef', 'tuna steak', 'green'],
    ['no_alcohol', 'mirin', 'red'],
  ])('rates %s against "%s" as %s', (dietCode, ingredient, expected) => {
    expect(computeDishVerdict({ ingredients: [ingredient] }, [createDietItem(dietCode)]).status).toBe(
      expected,
    );
  });
});

describe('items that the graph cannot answer for', () => {
  const customItem = { id: 'custom', kind: 'custom', label: 'Zorblat', severity: 'allergy' };

  it.each([
    customItem,
    { ...customItem, kind: 'future_kind' },
    { ...peanutAllergy, allergenCode: 'future_allergen' },
    createFoodItem('future_food'),
    createDietItem('future_diet'),
  ])('is never green for %j', (item) => {
    expect(computeVerdict(tomatoFacts, [item]).reasons).toMatchObject([
      { code: 'unchecked_item', status: 'yellow' },
    ]);
  });

  it('is red when the text has the label literally', () => {
    expect(computeVerdict(tomatoFacts, [customItem], { texts: ['ZORBLAT soup'] }).status).toBe('red');
  });
});

describe('facts from another version', () => {
  it('is yellow for an unknown evidence kind, even with a complete declaration', () => {
    const facts = { ...tomatoFacts, evidence: [{ kind: 'future_kind' }], confirmedAbsent: ['peanuts'] };
    expect(computeVerdict(facts, [peanutAllergy]).status).toBe('yellow');
  });

  it('rejects an unknown format version', () => {
    expect(parseDishFacts({ ...tomatoFacts, formatVersion: 2 })).toBeUndefined();
  });

  it('parses serialised facts without loss', () => {
    const facts = analyseDish(
      createDish({ name: 'Pad thai', ingredients: ['gluten-free bread', 'zorblat sauce'] }),
      ['en'],
    );
    expect(parseDishFacts(JSON.parse(JSON.stringify(facts)))).toEqual(facts);
  });
});

describe('reasons', () => {
  it('turns green into yellow on a stale menu', () => {
    expect(computeVerdict(tomatoFacts, [peanutAllergy], { isStale: true }).status).toBe('yellow');
  });

  it('is green for an empty profile when ingredients are listed', () => {
    expect(computeDishVerdict({ ingredients: ['house sauce'] }, []).status).toBe('green');
  });

  it('orders certain before possible before unknown', () => {
    const { reasons } = computeDishVerdict({ ingredients: ['zorblat', 'mixed nuts', 'peanuts'] }, [
      peanutAllergy,
    ]);
    expect(reasons.map(({ quote }) => quote)).toEqual(['peanuts', 'mixed nuts', 'zorblat']);
  });

  it('reports an unrecognised word once for all items', () => {
    const { reasons } = computeDishVerdict({ ingredients: ['zorblat'] }, [
      peanutAllergy,
      createAllergyItem('fish'),
    ]);
    expect(reasons).toMatchObject([{ code: 'unrecognised_text', itemIds: ['peanuts', 'fish'] }]);
  });
});
