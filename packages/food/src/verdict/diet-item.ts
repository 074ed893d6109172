import { z } from 'zod';
import { findFoodEntry, getFoodEntry } from '../graph/food-graph';
import { EXCLUDED_FOOD_IDS_BY_DIET, isAllergenCode, isDietCode } from '../restrictions';

/** Open strings and unknown fields are accepted, so that an item written by a newer app is kept. */
export const dietItemSchema = z.looseObject({
  id: z.string(),
  kind: z.string(),
  label: z.string(),
  severity: z.string(),
  allergenCode: z.string().nullish(),
  foodId: z.string().nullish(),
  dietCode: z.string().nullish(),
});

export interface DietItem {
  id: string;
  /** `allergen`, `food`, `diet` or `custom`. */
  kind: string;
  label: string;
  /** A `Severity`. An unknown value is treated as `allergy`. */
  severity: string;
  allergenCode?: string | null;
  foodId?: string | null;
  dietCode?: string | null;
}

/** The ids of the foods that the item excludes; empty when the food graph cannot answer for the item. */
export function listExcludedFoodIds({ kind, allergenCode, foodId, dietCode }: DietItem): readonly string[] {
  if (kind === 'allergen' && allergenCode && isAllergenCode(allergenCode)) return [allergenCode];
  if (kind === 'food' && foodId && findFoodEntry(foodId))
    return [foodId, ...(getFoodEntry(foodId).covers ?? [])];
  if (kind === 'diet' && dietCode && isDietCode(dietCode)) return EXCLUDED_FOOD_IDS_BY_DIET[dietCode];
  return [];
}
