import { ANALYSIS_LIMITS } from '@menu/contract';
import type { DishText } from '@menu/food';
import type { Models } from '@menu/models';

const SAMPLE_DISH_COUNT = 60;

/** Samples evenly, because the first section alone may be a list of foreign names. */
export function detectMenuLanguage(
  models: Models,
  dishes: readonly DishText[],
  declaredLanguage: string,
): string {
  const stride = Math.ceil(dishes.length / SAMPLE_DISH_COUNT);
  const maxDishLength = Math.floor(ANALYSIS_LIMITS.detectionTextLength / SAMPLE_DISH_COUNT);
  const sample = dishes
    .filter((_dish, index) => index % stride === 0)
    .map(({ name, description, ingredients }) =>
      [name, description, ingredients.join(', ')].join('\n').slice(0, maxDishLength),
    )
    .join('\n');
  return models.detectLanguage(sample, declaredLanguage) ?? declaredLanguage;
}
