import {
  type Composition,
  createComposition,
  getCertainAllergens,
  getComposition,
} from '../graph/composition';
import { getFoodEntry, isKindOf, isMenuWord } from '../graph/food-graph';
import { removeDuplicates } from '../graph/id-lists';
import { isAllergenCode, TRACKED_FOOD_IDS } from '../restrictions';
import { isFullList } from './breakdown';
import type { FoodMention } from './mention';
import { hasAdditive } from './product-label';

const MIN_RECIPE_LENGTH = 3;

/** A list of this many different foods, with minor ones among them, is taken to omit nothing. */
const MIN_EXHAUSTIVE_LENGTH = 10;

/** A list this long, with additives, is generated from product labels, and lists a sauce by its ingredients. */
const MIN_RECIPE_EXPORT_LENGTH = 15;

/** "Pad thai" implies one recipe; "soup", a direct child of `dish`, implies none. */
function isSpecificDish(foodId: string): boolean {
  const { is = [], unverified = [] } = getFoodEntry(foodId);
  return !isMenuWord(foodId) && !(is.includes('dish') && unverified.includes('all'));
}

function hasBreakdown({ foodId, composition }: FoodMention): boolean {
  return !composition.isComposite && getComposition(foodId).isComposite === true;
}

function isCertainInList(foodId: string, listedFoods: readonly FoodMention[]): boolean {
  return listedFoods.some(
    ({ composition }) => composition.is?.includes(foodId) || composition.always?.includes(foodId),
  );
}

/**
 * The composition of a food in the name or description, given the foods of the ingredient list.
 * - If the list has the food, the list's version stands. So does a breakdown of bread for "toast".
 * - If the food is the dish itself, or a way of cooking it, the list is its breakdown, provided that the list
 *   has every allergen that the dish must have. Only a full list also rules out what the dish often contains.
 * - Any other food that the list omits keeps its whole recipe, unless the list is a recipe system's export.
 */
export function reconcileWithList(
  { foodId, composition }: FoodMention,
  listedFoods: readonly FoodMention[],
): Composition {
  const { is, always = [], often, claimedFree, unspecified } = composition;
  if (listedFoods.some((listedFood) => isKindOf(listedFood.foodId, foodId))) {
    const isListed = (id: string): boolean => isCertainInList(id, listedFoods);
    return createComposition({ is: is?.filter(isListed), always: always.filter(isListed) });
  }
  if (always.some((id) => isAllergenCode(id) && !isCertainInList(id, listedFoods))) return composition;
  if (!composition.isComposite && !isMenuWord(foodId)) return composition;
  if (
    listedFoods.some(
      (listedFood) =>
        hasBreakdown(listedFood) &&
        isKindOf(foodId, listedFood.foodId) &&
        getCertainAllergens(listedFood.foodId).length > 0,
    )
  ) {
    return createComposition({ is, always });
  }

  const listedIds = removeDuplicates(listedFoods.map((listedFood) => listedFood.foodId));
  const isWholeDish = isMenuWord(foodId) || isKindOf(foodId, 'dish') || isKindOf(foodId, 'drink');
  const isRecipeExport = listedIds.length >= MIN_RECIPE_EXPORT_LENGTH && hasAdditive(listedIds);
  if (listedIds.length < MIN_RECIPE_LENGTH || !(isWholeDish || isRecipeExport)) return composition;
  if (!isFullList(listedIds)) return createComposition({ is, always, often, claimedFree, unspecified });
  const mayOmitIngredients = listedIds.length < MIN_EXHAUSTIVE_LENGTH && isSpecificDish(foodId);
  const unverified = mayOmitIngredients ? often?.filter((id) => TRACKED_FOOD_IDS.includes(id)) : undefined;
  return createComposition({ is, always, unverified });
}

/** A heading suggests its own food. What that often contains matters only where the dish lists nothing. */
export function reconcileHeading(
  { composition }: FoodMention,
  listedFoods: readonly FoodMention[],
): Composition {
  const { is, always, often, unspecified } = composition;
  return createComposition(listedFoods.length > 0 ? { is, always } : { is, always, often, unspecified });
}
