import {
  type Composition,
  createComposition,
  getCertainAllergens,
  getComposition,
} from '../graph/composition';
import { getFoodEntry, isKindOf } from '../graph/food-graph';
import { removeDuplicates } from '../graph/id-lists';
import { isAllergenCode, TRACKED_FOOD_IDS } from '../restrictions';
import { isFullList } from './breakdown';
import type { FoodMention } from './mention';
import type { ParsedText } from './parse-dish-texts';
import { hasAdditive } from './product-label';

const MIN_RECIPE_LENGTH = 3;

/** A list of this many different foods, with minor ones among them, is taken to omit nothing. */
const MIN_EXHAUSTIVE_LENGTH = 10;

/** A list this long, with additives, is generated from product labels, and lists a sauce by its ingredients. */
const MIN_RECIPE_EXPORT_LENGTH = 15;

const GENERAL_KIND_PARENT_IDS = ['dish', 'sauce'];

/** "Pad thai" implies one recipe. "Soup", "dip" and "creamy" imply none. */
function isGeneralKind(foodId: string): boolean {
  const { is = [], unverified = [], wordClass } = getFoodEntry(foodId);
  const isTopLevel = is.every((parentId) => GENERAL_KIND_PARENT_IDS.includes(parentId));
  return wordClass !== undefined || (isTopLevel && unverified.includes('all'));
}

function hasBreakdown({ foodId, composition }: FoodMention): boolean {
  return !composition.isComposite && getComposition(foodId).isComposite === true;
}

function isCertainInList(foodId: string, listedFoods: readonly FoodMention[]): boolean {
  return listedFoods.some(
    ({ composition }) => composition.is?.includes(foodId) || composition.always?.includes(foodId),
  );
}

/** Soy sauce in the list does not account for "mango sauce" in the name. */
function isListed(foodId: string, listedFoods: readonly FoodMention[]): boolean {
  return listedFoods.some(
    (listedFood) =>
      listedFood.foodId === foodId ||
      (listedFood.composition.is?.includes(foodId) && (hasBreakdown(listedFood) || !isGeneralKind(foodId))),
  );
}

/** A breakdown of bread in the list also describes the "toast" in the name. */
function hasListedAncestor(foodId: string, listedFoods: readonly FoodMention[]): boolean {
  return listedFoods.some(
    (listedFood) =>
      isKindOf(foodId, listedFood.foodId) &&
      hasBreakdown(listedFood) &&
      getCertainAllergens(listedFood.foodId).length > 0,
  );
}

/** Whether the mention is the dish itself, or a way of cooking it, rather than one of its parts. */
function isWholeDish({ foodId, isMenuWord, phrase }: FoodMention, source: ParsedText): boolean {
  if (isMenuWord || isKindOf(foodId, 'dish') || isKindOf(foodId, 'drink')) return true;
  const isOnlyPhraseOfName =
    source.field === 'name' && source.foods.every((other) => other.phrase === phrase);
  return isOnlyPhraseOfName && isGeneralKind(foodId);
}

/** The more complete the list and the less specific the dish, the less remains of what the dish often contains. */
function applyListAsBreakdown(
  { foodId, composition }: FoodMention,
  listedIds: readonly string[],
): Composition {
  const { is, always, often, claimedFree, unspecified } = composition;
  const isFull = isFullList(listedIds);
  const isGeneral = isGeneralKind(foodId);
  if (!isFull && !isGeneral) return createComposition({ is, always, often, claimedFree, unspecified });
  if (isFull && (isGeneral || listedIds.length >= MIN_EXHAUSTIVE_LENGTH))
    return createComposition({ is, always });
  return createComposition({ is, always, unverified: often?.filter((id) => TRACKED_FOOD_IDS.includes(id)) });
}

/**
 * The composition of a food in the name or description, given the foods of the ingredient list.
 * - If the list has the food, the list's version stands.
 * - If the food is the whole dish, and the list has every allergen that it must have, the list is its breakdown.
 * - Any other food that the list omits keeps its whole recipe, unless the list is a recipe system's export.
 */
export function reconcileWithList(
  mention: FoodMention,
  source: ParsedText,
  listedFoods: readonly FoodMention[],
): Composition {
  const { foodId, composition } = mention;
  const { is, always = [] } = composition;
  const isConfirmed = (id: string): boolean => isCertainInList(id, listedFoods);
  if (isListed(foodId, listedFoods))
    return createComposition({ is: is?.filter(isConfirmed), always: always.filter(isConfirmed) });
  if (!composition.isComposite && !mention.isMenuWord) return composition;
  if (always.some((id) => isAllergenCode(id) && !isConfirmed(id))) return composition;
  if (hasListedAncestor(foodId, listedFoods)) return createComposition({ is, always });

  const listedIds = removeDuplicates(listedFoods.map((listedFood) => listedFood.foodId));
  const isRecipeExport = listedIds.length >= MIN_RECIPE_EXPORT_LENGTH && hasAdditive(listedIds);
  const isBreakdown =
    listedIds.length >= MIN_RECIPE_LENGTH && (isRecipeExport || isWholeDish(mention, source));
  return isBreakdown ? applyListAsBreakdown(mention, listedIds) : composition;
}

/** A heading suggests its own food. What that often contains matters only where the dish lists nothing. */
export function reconcileHeading(
  { composition }: FoodMention,
  listedFoods: readonly FoodMention[],
): Composition {
  const { is, always, often, unspecified } = composition;
  return createComposition(listedFoods.length > 0 ? { is, always } : { is, always, often, unspecified });
}
