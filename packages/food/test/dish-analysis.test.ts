import { describe, expect, it } from 'vitest';
import { analyseDish, listOpenQuestions, listUsedComponents, summariseAllergens } from '../src';
import { classifyAllergen, createDish, summariseDish } from './dish-builders';

describe('ingredient list', () => {
  it.each([[[]], [['', ' ', '-']], [['fresh']], [['gluten-free']], [['may contain sesame']]])(
    'clears no allergen when it is %j',
    (ingredients) => {
      expect(summariseDish({ name: 'Tomato', ingredients }).clear).toEqual([]);
    },
  );

  it('does not understand an entry of stop words alone', () => {
    expect(classifyAllergen({ ingredients: ['tomato', 'Devon'] }, 'milk')).toBe('unknown');
  });

  it('locates evidence by its offsets in the original text', () => {
    const [, evidence] = analyseDish(createDish({ ingredients: ['rice', 'ﬁnely chopped Peanuts'] }), [
      'en',
    ]).evidence;
    expect(evidence).toMatchObject({
      quote: 'Peanuts',
      span: { field: 'ingredients', index: 1, start: 14, end: 21 },
    });
  });
});

describe('name, description and section', () => {
  it('counts a food in the name that the list omits', () => {
    expect(
      classifyAllergen({ name: 'Rice with pesto', ingredients: ['rice', 'tomato', 'salt'] }, 'tree_nuts'),
    ).toBe('contains');
  });

  it('uses the list as the breakdown of the dish itself', () => {
    expect(
      classifyAllergen({ name: 'Pumpkin soup', ingredients: ['pumpkin', 'onion', 'water', 'salt'] }, 'fish'),
    ).toBe('clear');
  });

  it('uses the list as the breakdown of a sauce that is the whole name', () => {
    const dish = { name: 'Harissa', ingredients: ['chilli', 'garlic', 'olive oil', 'salt'] };
    expect(classifyAllergen(dish, 'mustard')).toBe('clear');
  });

  it.each([
    ['marinated chicken (chicken, lemon, salt)', 'clear'],
    ['marinated olives (olives, lemon, salt)', 'unknown'],
  ])('for "Marinated chicken" with "%s" classifies soy as %s', (ingredient, expected) => {
    const dish = { name: 'Marinated chicken', ingredients: [ingredient, 'chicken'] };
    expect(classifyAllergen(dish, 'soy')).toBe(expected);
  });

  it('keeps what a named dish often contains when its list is a summary', () => {
    expect(
      classifyAllergen({ name: 'Pad thai', ingredients: ['rice noodles', 'tofu', 'lime'] }, 'peanuts'),
    ).toBe('possible');
  });

  it('does not clear what a named dish often contains merely because its list has salt', () => {
    const dish = { name: 'Pad thai', ingredients: ['rice noodles', 'tofu', 'lime', 'salt'] };
    expect(classifyAllergen(dish, 'peanuts')).not.toBe('clear');
  });

  it('does not take one listed sauce for another sauce in the name', () => {
    const dish = { name: 'Chicken with kohlrabi sauce', ingredients: ['chicken', 'soy sauce', 'salt'] };
    expect(classifyAllergen(dish, 'milk')).toBe('unknown');
  });

  it('rejects a list that lacks what the dish must have', () => {
    expect(classifyAllergen({ name: 'Pizza', ingredients: ['tomato', 'basil', 'salt'] }, 'sesame')).toBe(
      'unknown',
    );
  });

  it('ignores an invented word in the name', () => {
    expect(classifyAllergen({ name: 'Zorblat', ingredients: ['tomato'] }, 'fish')).toBe('clear');
  });

  it('does not ignore an unknown word that the description presents as an ingredient', () => {
    expect(classifyAllergen({ description: 'Served with zorblat', ingredients: ['tomato'] }, 'fish')).toBe(
      'unknown',
    );
  });

  it('does not ignore an unknown element of a list of foods in the description', () => {
    expect(classifyAllergen({ description: 'Tomato, zorblat, basil', ingredients: ['tomato'] }, 'fish')).toBe(
      'unknown',
    );
  });

  it('does not ignore a description in another language', () => {
    expect(
      classifyAllergen({ description: 'con mandorle tostate', ingredients: ['rice'] }, 'tree_nuts'),
    ).toBe('unknown');
  });

  it('treats a food in the section as possible', () => {
    expect(classifyAllergen({ section: 'Fish', ingredients: ['tomato'] }, 'fish')).toBe('possible');
  });

  it('treats a serving suggestion as possible', () => {
    expect(classifyAllergen({ description: 'Goes well with cheese', ingredients: ['tomato'] }, 'milk')).toBe(
      'possible',
    );
  });
});

describe('a short ingredient list', () => {
  it.each([
    ['Pancakes', ['banana', 'maple syrup', 'salt'], 'gluten'],
    ['Beef pie', ['beef', 'onion', 'carrot', 'leek', 'thyme', 'water', 'salt'], 'gluten'],
    ['Chicken curry', ['chicken', 'rice', 'salt'], 'peanuts'],
    ['Crispy squid', ['squid', 'salt', 'lemon'], 'gluten'],
    ['Mushroom risotto', ['rice', 'mushrooms', 'parmesan'], 'celery'],
    ['Seafood rice', ['rice', 'cod', 'salt'], 'molluscs'],
    ['Chicken zorblat', ['chicken', 'rice', 'onion'], 'peanuts'],
  ])('for "%s", %j, does not clear %s', (name, ingredients, allergen) => {
    expect(classifyAllergen({ name, ingredients }, allergen)).not.toBe('clear');
  });

  it('does not clear what the dish in the heading often contains', () => {
    expect(classifyAllergen({ section: 'Satay', ingredients: ['chicken'] }, 'peanuts')).toBe('unknown');
  });

  it('describes a name that implies no recipe', () => {
    expect(classifyAllergen({ name: 'Dish of the day', ingredients: ['tomato'] }, 'peanuts')).toBe('clear');
  });
});

describe('a constituent of a food in the name', () => {
  it('is only possible when the list has a version without the allergen', () => {
    const ingredients = ['cod', 'mayonnaise (rapeseed oil, water, potato starch, salt)'];
    expect(classifyAllergen({ name: 'Cod with tartare sauce', ingredients }, 'eggs')).toBe('possible');
  });
});

describe('a recipe export', () => {
  const productLabel =
    'patty (peas, carrot, onion, leek, potato, rice, garlic, thyme, cumin, paprika, sugar, water, salt, ' +
    'parsnip, beetroot, spinach, lentils, basil, sage, mint, dill, ginger, nutmeg, lime, E461)';
  const exportedIngredients = [productLabel, 'tomato (tomato, salt, E202)', 'cucumber', 'lemon'];

  it.each(['cod (Zorblatus quuxis)', 'Zorblat almonds (almonds)', 'jam (plum, sugar, zorblat (E425), E202)'])(
    'explains the unknown words of "%s"',
    (ingredient) => {
      expect(classifyAllergen({ ingredients: [...exportedIngredients, ingredient] }, 'milk')).toBe('clear');
    },
  );

  it.each([
    'herbs (zorblat)',
    'cod (with zorblat)',
    'cod (zorblat, lemon)',
    'zorblat almonds',
    'tomato, zorblat',
  ])('does not explain the unknown word of "%s"', (ingredient) => {
    expect(classifyAllergen({ ingredients: [...exportedIngredients, ingredient] }, 'milk')).toBe('unknown');
  });

  it('makes a bracket of two foods complete', () => {
    const ingredients = [...exportedIngredients, 'penne (durum wheat, water)'];
    expect(classifyAllergen({ ingredients }, 'lupin')).toBe('clear');
  });

  it("is not a cook's list with one bought product", () => {
    const dish = { name: 'Patty with dip', ingredients: [productLabel, 'tomato', 'cucumber', 'lemon'] };
    expect(classifyAllergen(dish, 'milk')).toBe('possible');
  });

  it('is required for a bracket to count as a species', () => {
    expect(classifyAllergen({ ingredients: ['cod (zorblat)'] }, 'milk')).toBe('unknown');
  });

  it('lists the sauce in the name by its ingredients', () => {
    expect(classifyAllergen({ name: 'Patty with dip', ingredients: exportedIngredients }, 'milk')).toBe(
      'clear',
    );
  });

  it('does not cover the sauce in the name when it is a single product label', () => {
    expect(classifyAllergen({ name: 'Patty with dip', ingredients: [productLabel] }, 'milk')).toBe(
      'possible',
    );
  });
});

describe('menu codes in the name', () => {
  it.each([
    ['Rice (1 & 7)', 'contains'],
    ['Rice (7*)', 'contains'],
    ['Rice⁷', 'contains'],
    ['Rice ①⑦', 'contains'],
    ['Rice 1,3,7 €12', 'contains'],
    ['Rice. Allergens: 1, 3 and 7', 'contains'],
    ['Rice (1, 7, 8 almonds)', 'contains'],
    ['Rice (1,7,8 almonds)', 'contains'],
    ['Rice 1-7-8 almonds', 'contains'],
    ['Rice. Allergens: 7, 8 almonds', 'contains'],
    ['Rice (1 wheat, 7, 8 almonds)', 'possible'],
    ['Rice (7,8 almonds)', 'possible'],
    ['Rice (7-8 almonds)', 'possible'],
    ['Rice (7 and 8 almonds)', 'possible'],
    ['Rice 1,7', 'possible'],
    ['Rice (7, almonds)', 'unknown'],
    ['Rice (1 wheat, 7, celery)', 'unknown'],
    ['Rice (G, H almonds)', 'unknown'],
    ['Rice 7', 'unknown'],
    ['Rice (Mk)', 'unknown'],
    ['Rice G', 'unknown'],
    ['Rice 🥛', 'unknown'],
    ['Rice (7 pieces)', 'clear'],
    ['Rice (5, 7, 9 pieces)', 'clear'],
    ['Rice (1,7 kg)', 'clear'],
    ['Rice (7-8 prawns)', 'clear'],
    ['Rice 7,50 €', 'clear'],
    ['Rice (V, GF)', 'clear'],
    ['1/2 chicken', 'clear'],
    ["Zorblat's", 'clear'],
  ])('"%s" classifies milk as %s', (name, expected) => {
    expect(classifyAllergen({ name, ingredients: ['rice'] }, 'milk')).toBe(expected);
  });
});

describe('languages', () => {
  it.each([[['sw']], [['en', 'sw']], [[]]])('clears no allergen for the languages %j', (languages) => {
    expect(summariseAllergens(analyseDish(createDish({ ingredients: ['tomato'] }), languages)).clear).toEqual(
      [],
    );
  });

  it('takes the more severe result of two languages', () => {
    const facts = analyseDish(createDish({ ingredients: ['rape'] }), ['it', 'es']);
    expect(summariseAllergens(facts).contains).toEqual(['fish']);
  });
});

describe('declarations', () => {
  const completeDeclaration = { contains: [], mayContain: [], isComplete: true };

  it('answers for a house sauce when complete', () => {
    expect(classifyAllergen({ ingredients: ['house sauce'], declaration: completeDeclaration }, 'fish')).toBe(
      'clear',
    );
  });

  it('answers for nothing when incomplete', () => {
    const declaration = { ...completeDeclaration, isComplete: false };
    expect(classifyAllergen({ ingredients: ['house sauce'], declaration }, 'fish')).toBe('unknown');
  });

  it('never clears a named ingredient', () => {
    expect(classifyAllergen({ ingredients: ['anchovy'], declaration: completeDeclaration }, 'fish')).toBe(
      'contains',
    );
  });

  it('never clears a dish without ingredients', () => {
    expect(summariseDish({ name: 'Tomato', declaration: completeDeclaration }).clear).toEqual([]);
  });

  it('adds a declared allergen that the text omits', () => {
    const declaration = { ...completeDeclaration, contains: ['lupin' as const] };
    expect(classifyAllergen({ ingredients: ['tomato'], declaration }, 'lupin')).toBe('contains');
  });
});

describe('components', () => {
  const houseSauce = { name: 'House sauce', ingredients: ['tomato', 'anchovy'] };

  it('adds the allergens of a component', () => {
    expect(classifyAllergen({ ingredients: ['house sauce'], components: [houseSauce] }, 'fish')).toBe(
      'contains',
    );
  });

  it('replaces the unknown recipe with the component', () => {
    expect(classifyAllergen({ ingredients: ['house sauce'], components: [houseSauce] }, 'milk')).toBe(
      'clear',
    );
  });

  it('does not explain a longer phrase that includes the name of a component', () => {
    const components = [{ name: 'sauce', ingredients: ['tomato'] }];
    expect(classifyAllergen({ ingredients: ['kohlrabi sauce'], components }, 'milk')).toBe('unknown');
  });

  it.each(['roast potato', 'Roast-Potatoes'])('finds a component that the dish spells "%s"', (ingredient) => {
    const components = [{ name: 'roast potatoes', ingredients: ['potato', 'butter'] }];
    expect(classifyAllergen({ ingredients: [ingredient], components }, 'milk')).toBe('contains');
  });

  it('finds a component that the dish spells without its accent', () => {
    const components = [{ name: 'Épinards', ingredients: ['épinards', 'crème'] }];
    expect(classifyAllergen({ ingredients: ['Epinards'], components }, 'milk', 'fr')).toBe('contains');
  });

  it.each([
    ['Möhren', 'Moehren'],
    ['Moehren', 'Möhren'],
  ])('finds the component "%s" in the spelling "%s"', (name, ingredient) => {
    const components = [{ name, ingredients: ['Karotten', 'Butter'] }];
    expect(classifyAllergen({ ingredients: [ingredient], components }, 'milk', 'de')).toBe('contains');
  });

  it('does not take a component whose name is the end of another word', () => {
    const components = [{ name: 'apple dip', ingredients: ['apple', 'sugar'] }];
    expect(classifyAllergen({ ingredients: ['pineapple dip'], components }, 'soy')).toBe('unknown');
  });

  it.each(['Rice (steamed)', 'Rice 5kg'])('adds the allergens of "%s" to plain rice', (name) => {
    const components = [{ name, ingredients: ['rice', 'butter'] }];
    expect(classifyAllergen({ ingredients: ['rice'], components }, 'milk')).toBe('contains');
  });

  it('does not explain a sauce by a component whose annotation the dish lacks', () => {
    const components = [{ name: 'Sauce (kids)', ingredients: ['tomato'] }];
    expect(classifyAllergen({ ingredients: ['sauce'], components }, 'milk')).toBe('unknown');
  });

  it('applies the component of a plain food to its varieties', () => {
    const components = [{ name: 'rice', ingredients: ['rice', 'sesame oil'] }];
    expect(classifyAllergen({ ingredients: ['basmati rice'], components }, 'sesame')).toBe('contains');
  });

  it('does not explain components that list each other', () => {
    const components = [
      { name: 'zorblat', ingredients: ['tomato', 'quuxle'] },
      { name: 'quuxle', ingredients: ['tomato', 'zorblat'] },
    ];
    expect(classifyAllergen({ ingredients: ['zorblat'], components }, 'milk')).toBe('unknown');
  });

  it('lists the components that other components use', () => {
    const components = [
      { name: 'zorblat', ingredients: ['house sauce'] },
      houseSauce,
      { name: 'quuxle', ingredients: [] },
    ];
    expect(listUsedComponents(createDish({ ingredients: ['zorblat'] }), components)).toEqual(
      components.slice(0, 2),
    );
  });

  it('asks about the whole phrase around a composite food', () => {
    const facts = analyseDish(createDish({ ingredients: ['tomato', 'kohlrabi sauce'] }), ['en']);
    expect(listOpenQuestions(facts)).toEqual([{ code: 'composite_food', quote: 'kohlrabi sauce' }]);
  });
});

describe('shared fryer', () => {
  const kitchenRisks = [{ kind: 'shared_fryer' as const, allergenCodes: ['lupin' as const] }];

  it('applies to a fried dish', () => {
    expect(
      classifyAllergen(
        { name: 'Fries', ingredients: ['potato', 'olive oil', 'salt'], kitchenRisks },
        'lupin',
      ),
    ).toBe('possible');
  });

  it('applies to a dish whose name is not understood', () => {
    expect(classifyAllergen({ name: 'Zorblat', ingredients: ['potato'], kitchenRisks }, 'lupin')).toBe(
      'possible',
    );
  });

  it('does not apply to a boiled dish', () => {
    expect(
      classifyAllergen({ name: 'Boiled potatoes', ingredients: ['potato'], kitchenRisks }, 'lupin'),
    ).toBe('clear');
  });
});
