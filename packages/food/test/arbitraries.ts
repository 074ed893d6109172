import fc from 'fast-check';
import {
  ALLERGEN_CODES,
  createAllergyItem,
  DIET_CODES,
  getFoodName,
  LANGUAGE_CODES,
  SEVERITIES,
} from '../src';
import { getCoreEntries, isMenuWord } from '../src/tooling';
import { createDietItem, createFoodItem } from './dish-builders';

export const PROPERTY_OPTIONS = { seed: 14, numRuns: 600 };

export const STATUS_RANKS = { green: 0, yellow: 1, red: 2 };

export const CORE_FOOD_IDS = [...getCoreEntries().keys()].filter((foodId) => !isMenuWord(foodId));

/** `constantFrom` favours its first elements, and every food must be equally likely. */
export const foodIdArbitrary = fc.noBias(fc.constantFrom(...CORE_FOOD_IDS));

export const dishArbitrary = fc
  .record({
    language: fc.noBias(fc.constantFrom(...LANGUAGE_CODES)),
    nameId: foodIdArbitrary,
    ingredientIds: fc.array(foodIdArbitrary, { maxLength: 5 }),
  })
  .map(({ language, nameId, ingredientIds }) => ({
    language,
    name: getFoodName(nameId, language) ?? '',
    ingredients: ingredientIds.map((foodId) => getFoodName(foodId, language) ?? ''),
  }));

export const dietItemArbitrary = fc
  .tuple(
    fc.oneof(
      fc.constantFrom(...ALLERGEN_CODES).map(createAllergyItem),
      fc.constantFrom(...DIET_CODES).map(createDietItem),
      foodIdArbitrary.map((foodId) => createFoodItem(foodId)),
    ),
    fc.constantFrom(...SEVERITIES),
  )
  .map(([item, severity]) => ({ ...item, severity }));
