import { expect, it } from 'vitest';
import { joinIngredients, splitIngredients } from './ingredient-list';

it.each([
  ['tomato, basil; salt', ['tomato', 'basil', 'salt']],
  ['pesto (basil, pine nuts), pasta', ['pesto (basil, pine nuts)', 'pasta']],
  ['Milch 3,5%, Zucker', ['Milch 3,5%', 'Zucker']],
  ['えび、たれ（醤油、みりん）', ['えび', 'たれ（醤油、みりん）']],
  ['flour, may contain nuts, sesame', ['flour', 'may contain nuts, sesame']],
  ['egg, milk\n\nsalt\n', ['egg', 'milk', 'salt']],
  [' , ', []],
])('splits %j', (text, expected) => {
  expect(splitIngredients(text, 'en')).toEqual(expected);
});

it.each([[['may contain nuts', 'milk']], [['a (b', 'c']], [['egg', 'milk']]])(
  'splits the joined list %j back',
  (ingredients) => {
    expect(splitIngredients(joinIngredients(ingredients, 'en'), 'en')).toEqual(ingredients);
  },
);
