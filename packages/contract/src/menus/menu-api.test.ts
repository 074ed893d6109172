import { expect, test } from 'vitest';
import { analyseResponseSchema } from '../analysis/analysis-api';
import { menuDishSchema } from './menu-api';

const DISH = {
  id: 'd_1',
  section: '',
  name: 'Riso',
  description: '',
  ingredients: [],
  price: null,
  currency: 'EUR',
  isSoldOut: false,
};

test('a field of a newer server is ignored', () => {
  expect(menuDishSchema.parse({ ...DISH, calories: 300 })).toEqual(DISH);
});

test('a translation in an unknown format is dropped from its dish', () => {
  expect(menuDishSchema.parse({ ...DISH, translation: 'Rice' })).toEqual(DISH);
});

test('an unknown analysis status is read as yellow', () => {
  expect(analyseResponseSchema.parse({ status: 'blue', reasons: [], matched: [] }).status).toBe('yellow');
});
