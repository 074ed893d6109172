import {
  type Composition,
  createComposition,
  expandIdentities,
  getCertainAllergens,
  getComposition,
  listDefiningIds,
  selectTrackedIds,
} from '../graph/composition';
import { collectReachableIds, getFoodEntry, isKindOf, isMenuWord } from '../graph/food-graph';
import { subtractIds } from '../graph/id-lists';
import { memoiseByKey } from '../memoise';
import { isAllergenCode } from '../restrictions';
import { MIN_EXACT_BREAKDOWN_LENGTH } from './breakdown';
import { hasSense } from './clause-terms';
import type { IngredientList } from './ingredient-list';
import type { FoodMention } from './mention';
import type { ParsedText } from './parse-dish-texts';
import { hasFood } from './parse-phrases';
import { getCertainComposition } from './refine-composition';

const MIN_RECIPE_LENGTH = 3;

const GENERAL_KIND_PARENT_IDS = ['dish', 'sauce'];

/** "Pad thai" implies one recipe. "Soup", "dip" and "creamy" imply none. */
const isGeneralKind = memoiseByKey((foodId: string): boolean => {
  const { is = [], unverified = [], wordClass, isCourse = false } = getFoodEntry(foodId);
  const isTopLevel = is.every((parentId) => GENERAL_KIND_PARENT_IDS.includes(parentId));
  return wordClass !== undefined || isCourse || (isTopLevel && unverified.includes('all'));
});

function hasBreakdown({ foodId, composition }: FoodMention): boolean {
  return !composition.isComposite && getComposition(foodId).isComposite === true;
}

function isCertainInList(foodId: string, listedFoods: readonly FoodMention[]): boolean {
  return listedFoods.some(
    ({ composition }) => composition.is?.includes(foodId) || composition.always?.includes(foodId),
  );
}

/** The certain foods of the mention that the list also has. */
function selectListedFoods({ foodId, composition }: FoodMention, { foods }: IngredientList): Composition {
  // The usual case needs no search per id: the name and the list both have the plain food.
  if (composition === getComposition(foodId) && foods.some((food) => food.composition === composition))
    return getCertainComposition(foodId);
  return createComposition({
    is: composition.is?.filter((id) => isCertainInList(id, foods)),
    always: composition.always?.filter((id) => isCertainInList(id, foods)),
  });
}

/** "Seafood" spans several allergens, so one listed species does not account for it. */
const isAllergenGroup = memoiseByKey((foodId: string): boolean =>
  (getComposition(foodId).often ?? []).some((id) => isAllergenCode(id) && isKindOf(id, foodId)),
);

/** Soy sauce in the list does not account for "mango sauce" in the name. */
function isListed(foodId: string, listedFoods: readonly FoodMention[]): boolean {
  return listedFoods.some(
    (listedFood) =>
      listedFood.foodId === foodId ||
      (listedFood.composition.is?.includes(foodId) &&
        !isAllergenGroup(foodId) &&
        (hasBreakdown(listedFood) || !isGeneralKind(foodId))),
  );
}

/** The "breaded" of "breaded cod", where the list has breaded cod too. */
function isListedModifier({ foodId, phrase }: FoodMention, listedFoods: readonly FoodMention[]): boolean {
  const isListedWithModifier = (modifiedId: string): boolean =>
    listedFoods.some(
      (listedFood) =>
        listedFood.foodId === modifiedId &&
        listedFood.phrase?.terms.some(({ term }) => hasSense(term, [foodId])),
    );
  return phrase !== undefined && hasFood(phrase) && phrase.foodIds.every(isListedWithModifier);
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

/** The plain ingredients that define the food. A list can name a processed one in too many ways. */
const listRequiredIds = memoiseByKey((foodId: string): readonly string[] =>
  listDefiningIds(foodId).filter((id) => !isMenuWord(id) && !getFoodEntry(id).always),
);

/** Whether the mention is the dish itself, or a way of cooking it, rather than one of its parts. */
function isWholeDish({ foodId, phrase }: FoodMention, source: ParsedText): boolean {
  if (isMenuWord(foodId) || isKindOf(foodId, 'dish') || isKindOf(foodId, 'drink')) return true;
  const isOnlyPhraseOfName =
    source.field === 'name' && source.foods.every((other) => other.phrase === phrase);
  const isNamedRecipe = source.foods.length === 1 && listRequiredIds(foodId).length > 0;
  return isOnlyPhraseOfName && (isGeneralKind(foodId) || isNamedRecipe);
}

/** A curry's list must have a spice. "Plate" and "dish" imply no recipe, so any list describes them. */
function isPlausibleRecipe({ foodId, composition }: FoodMention, list: IngredientList): boolean {
  if (foodId === 'dish' || getFoodEntry(foodId).wordClass === 'part') return list.foodIds.length > 0;
  const requiredIds = listRequiredIds(foodId).filter((id) => composition.always?.includes(id));
  return (
    list.foodIds.length >=
      (getFoodEntry(foodId).isMixture ? MIN_EXACT_BREAKDOWN_LENGTH : MIN_RECIPE_LENGTH) &&
    requiredIds.every((id) => isCertainInList(id, list.foods))
  );
}

/** The more detailed the list and the less specific the dish, the less remains of what the dish often contains. */
function applyListAsBreakdown(
  { foodId, composition }: FoodMention,
  { isDetailed, hasMinorFood }: IngredientList,
): Composition {
  const { is, always, often } = composition;
  const isGeneral = isGeneralKind(foodId);
  if (isGeneral && isDetailed) {
    // Even a detailed list of a pie or a wrap can omit the dough.
    return createComposition({ is, always, unverified: often?.filter((id) => id === 'gluten') });
  }
  // A short list omits the marinade of "marinated" and the coating of "crispy".
  if (getFoodEntry(foodId).wordClass === 'adjective')
    return createComposition({
      is,
      always,
      unverified: [...selectTrackedIds(often), ...(composition.unverified ?? [])],
    });
  if (!isGeneral && !hasMinorFood) return composition;
  return createComposition({ is, always, unverified: selectTrackedIds(often) });
}

/** Tartare sauce has egg through its mayonnaise. Where the list's mayonnaise has none, egg is only possible. */
function applyListedConstituents({ foodId, composition }: FoodMention, list: IngredientList): Composition {
  const { always = [], often = [] } = composition;
  const unlistedIds = expandIdentities(
    collectReachableIds([foodId], (id) => subtractIds(listDefiningIds(id), list.foodIds)),
  );
  const replacedIds = always.filter((id) => !unlistedIds.includes(id) && !isCertainInList(id, list.foods));
  if (replacedIds.length === 0) return composition;
  return createComposition({
    ...composition,
    always: subtractIds(always, replacedIds),
    often: [...replacedIds, ...often],
  });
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
  list: IngredientList,
): Composition {
  const { foodId, composition } = mention;
  const { is, always = [] } = composition;
  if (mention.isMenuWord ? isListedModifier(mention, list.foods) : isListed(foodId, list.foods))
    return selectListedFoods(mention, list);
  if ((!composition.isComposite && !mention.isMenuWord) || isAllergenGroup(foodId)) return composition;
  // "Of your choice" and "ask our staff" refer to what no list has.
  if (getFoodEntry(foodId).wordClass === 'phrase') return composition;
  if (always.some((id) => isAllergenCode(id) && !isCertainInList(id, list.foods)))
    return applyListedConstituents(mention, list);

  const isDish = isWholeDish(mention, source);
  const isInExport = isDish ? list.isRecipeExport : list.hasSubrecipes;
  if (isInExport || hasListedAncestor(foodId, list.foods)) return createComposition({ is, always });
  return isDish && isPlausibleRecipe(mention, list) ? applyListAsBreakdown(mention, list) : composition;
}

/** A heading suggests its own food. Beside an ingredient list, what that often contains is only unverified. */
export function reconcileHeading({ foodId, composition }: FoodMention, list: IngredientList): Composition {
  const { is, always, often, unspecified } = composition;
  if (list.foods.length === 0) return createComposition({ is, always, often, unspecified });
  const describesDish = !getFoodEntry(foodId).isCourse && !list.isRecipeExport;
  return createComposition({ is, always, unverified: describesDish ? selectTrackedIds(often) : undefined });
}
