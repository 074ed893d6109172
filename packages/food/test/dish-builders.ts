import { analyseDish, computeVerdict, type DietItem, type DishInput, summariseAllergens } from '../src';

export function createDish(fields: Partial<DishInput>) {
  return { name: '', ingredients: [], ...fields };
}

export function createFoodItem(foodId: string, severity = 'allergy') {
  return { id: foodId, kind: 'food', foodId, label: foodId, severity };
}

export function createDietItem(dietCode: string) {
  return { id: dietCode, kind: 'diet', dietCode, label: dietCode, severity: 'intolerance' };
}

export function computeDishVerdict(fields: Partial<DishInput>, items: DietItem[], language = 'en') {
  return computeVerdict(analyseDish(createDish(fields), [language]), items);
}

export function summariseDish(fields: Partial<DishInput>, language = 'en') {
  return summariseAllergens(analyseDish(createDish(fields), [language]));
}

/** Returns the name of the summary list that holds `allergen`, or `unknown` if none does. */
export function classifyAllergen(fields: Partial<DishInput>, allergen: string, language = 'en') {
  const lists = Object.entries(summariseDish(fields, language));
  return lists.find(([, allergens]) => allergens.includes(allergen))?.[0] ?? 'unknown';
}
