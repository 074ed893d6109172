import { type Composition, omitEmptyFields } from '../graph/composition';
import { getFoodEntry, isKindOf, isMenuWord } from '../graph/food-graph';
import { removeDuplicates } from '../graph/id-lists';
import { createLazyGetter } from '../memoise';
import { isAllergenCode, TRACKED_FOOD_IDS } from '../restrictions';
import { isFullList } from './breakdown';
import type { FoodMention } from './find-mentions';
import { listNamedFoodIds, type ParsedText } from './parse-dish-texts';

/** What the dish's ingredient list establishes, for interpreting its name and description. */
export interface IngredientList {
  foodIds: readonly string[];
  getCertainIds: () => ReadonlySet<string>;
}

const MIN_RECIPE_LENGTH = 3;

/** A list of this many different foods, with minor ones among them, is taken to omit nothing. */
const MIN_EXHAUSTIVE_LENGTH = 10;

export function summariseIngredientList(ingredientTexts: readonly ParsedText[]): IngredientList {
  const getCertainIds = createLazyGetter(() => {
    const certainIds = new Set<string>();
    for (const { kind, composition } of ingredientTexts.flatMap(({ foods }) => foods)) {
      if (kind !== 'named') continue;
      composition.is?.forEach((id) => certainIds.add(id));
      composition.always?.forEach((id) => certainIds.add(id));
    }
    return certainIds;
  });
  return { foodIds: removeDuplicates(listNamedFoodIds(ingredientTexts)), getCertainIds };
}

/**
 * The composition of a food in the name or description, given the ingredient list.
 * - If the list has the food, the list's version stands.
 * - If the food is the dish itself, or a way of cooking it, the list is its breakdown, provided that the list
 *   has every allergen that the dish must have. Only a full list also rules out what the dish often contains.
 * - Any other food that the list omits keeps its whole recipe.
 */
export function reconcileWithList({ foodId, composition }: FoodMention, list: IngredientList): Composition {
  const { is, always = [], often, claimedFree } = composition;
  if (list.foodIds.some((listedId) => isKindOf(listedId, foodId))) {
    return omitEmptyFields({
      is: is?.filter((id) => list.getCertainIds().has(id)),
      always: always.filter((id) => list.getCertainIds().has(id)),
    });
  }
  const describesWholeDish = isMenuWord(foodId) || isKindOf(foodId, 'dish') || isKindOf(foodId, 'drink');
  if (!describesWholeDish || list.foodIds.length < MIN_RECIPE_LENGTH) return composition;
  if (!always.filter(isAllergenCode).every((id) => list.getCertainIds().has(id))) return composition;
  if (!isFullList(list.foodIds)) {
    return omitEmptyFields({ is, always, often, claimedFree, unspecified: composition.unspecified });
  }
  const mayOmitIngredients = list.foodIds.length < MIN_EXHAUSTIVE_LENGTH && isSpecificDish(foodId);
  const unverified = mayOmitIngredients ? often?.filter((id) => TRACKED_FOOD_IDS.includes(id)) : undefined;
  return omitEmptyFields({ is, always, unverified });
}

/** "Pad thai" implies one recipe; "soup", a direct child of `dish`, implies none. */
function isSpecificDish(foodId: string): boolean {
  const { is = [], unverified = [] } = getFoodEntry(foodId);
  return !isMenuWord(foodId) && !(is.includes('dish') && unverified.includes('all'));
}

/** A heading suggests its own food. What that often contains matters only where no list says better. */
export function reconcileHeading({ composition }: FoodMention, list: IngredientList): Composition {
  const { is, always, often, unspecified } = composition;
  return omitEmptyFields(list.foodIds.length > 0 ? { is, always } : { is, always, often, unspecified });
}
