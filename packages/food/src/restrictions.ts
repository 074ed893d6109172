/** The 14 allergens. Each code is also the id of a food in the graph. */
// prettier-ignore
export const ALLERGEN_CODES = [
  'gluten', 'peanuts', 'tree_nuts', 'milk', 'eggs', 'crustaceans', 'fish',
  'soy', 'sesame', 'celery', 'mustard', 'lupin', 'molluscs', 'sulphites',
] as const;

export type AllergenCode = (typeof ALLERGEN_CODES)[number];

/** The order of Annex II of EU 1169/2011: menu number `n` is the element at index `n - 1`. */
// prettier-ignore
export const EU_ALLERGEN_ORDER: readonly AllergenCode[] = [
  'gluten', 'crustaceans', 'eggs', 'fish', 'peanuts', 'soy', 'milk',
  'tree_nuts', 'celery', 'mustard', 'sesame', 'sulphites', 'lupin', 'molluscs',
];

/** The foods for which every composite entry of the graph states an answer. */
export const TRACKED_FOOD_IDS: readonly string[] = [
  ...ALLERGEN_CODES,
  'seafood',
  'meat',
  'pork',
  'beef',
  'animal_product',
  'alcohol',
];

// prettier-ignore
export const DIET_CODES = [
  'vegan', 'vegetarian', 'pescatarian', 'coeliac', 'no_pork', 'no_beef', 'no_alcohol',
] as const;

export type DietCode = (typeof DIET_CODES)[number];

export const EXCLUDED_FOOD_IDS_BY_DIET: Record<DietCode, readonly string[]> = {
  vegan: ['animal_product'],
  vegetarian: ['meat', 'seafood'],
  pescatarian: ['meat'],
  coeliac: ['gluten'],
  no_pork: ['pork'],
  no_beef: ['beef'],
  no_alcohol: ['alcohol'],
};

/** Ordered from the strictest. */
export const SEVERITIES = ['allergy', 'intolerance', 'avoid'] as const;

export type Severity = (typeof SEVERITIES)[number];

export function isAllergenCode(value: string): value is AllergenCode {
  return ALLERGEN_CODES.some((code) => code === value);
}

export function isDietCode(value: string): value is DietCode {
  return DIET_CODES.some((code) => code === value);
}
