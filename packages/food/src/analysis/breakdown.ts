import { getCertainAllergens, getCertainIds, getComposition } from '../graph/composition';
import { getFoodEntry, getIdentityIds, isKindOf } from '../graph/food-graph';
import { hasCommonId } from '../graph/id-lists';
import { memoise } from '../memoise';
import type { Phrase } from './parse-phrases';

/** A summary lists the main ingredients; only a full list includes these. */
const MINOR_INGREDIENT_IDS = ['water', 'salt', 'additive', 'vinegar'];

const MIN_BREAKDOWN_LENGTH = 2;

/** A list in brackets of this length is full even without a minor ingredient. */
const MIN_LONG_BREAKDOWN_LENGTH = 7;

const isMinorIngredient = memoise((foodId: string): boolean =>
  hasCommonId(getIdentityIds(foodId), MINOR_INGREDIENT_IDS),
);

export function isFullList(foodIds: readonly string[]): boolean {
  return foodIds.some(isMinorIngredient);
}

/** Appends the foods of each phrase and of its descendants, one list per phrase. */
function collectFoodLists(phrases: readonly Phrase[], foodLists: string[][]): string[][] {
  for (const { foodIds, children } of phrases) {
    if (foodIds.length > 0) foodLists.push(foodIds);
    collectFoodLists(children, foodLists);
  }
  return foodLists;
}

/** A simple derivative counts as its raw material: "whey powder" has milk as its source. */
export function isSourceOf(sourceId: string, productId: string): boolean {
  const { sources } = getFoodEntry(productId);
  if (!sources) return false;
  const materialIds = getComposition(sourceId).isComposite
    ? getIdentityIds(sourceId)
    : getCertainIds(sourceId);
  return hasCommonId(materialIds, sources);
}

/** The allergens that the food must have and that no ingredient supplies. */
export function listMissingAllergens(foodId: string, ingredientIds: readonly string[]): string[] {
  return getCertainAllergens(foodId).filter(
    (allergen) => !ingredientIds.some((id) => getCertainIds(id).includes(allergen)),
  );
}

export function hasSubstitute(allergen: string, ingredientIds: readonly string[]): boolean {
  return ingredientIds.some((id) => hasCommonId(getCertainIds(id), getFoodEntry(allergen).substitutes ?? []));
}

/** The foods in the phrase's brackets when those read as a full ingredient list, otherwise undefined. */
export function findBreakdownIds(phrase: Phrase): string[] | undefined {
  const foodLists = collectFoodLists(phrase.children, []);
  if (foodLists.length < MIN_BREAKDOWN_LENGTH) return undefined;
  const foodIds = ([] as string[]).concat(...foodLists);
  return isFullList(foodIds) || foodLists.length >= MIN_LONG_BREAKDOWN_LENGTH ? foodIds : undefined;
}

/** Whether the brackets state the kind or the source of a general word: "nuts (almonds)", "oil (rapeseed)". */
export function findBracketRelation(foodId: string, phrase: Phrase): 'kind' | 'source' | undefined {
  const children = phrase.hasColon ? phrase.children.slice(0, 1) : phrase.children;
  const foodLists = children.map(({ foodIds }) => foodIds).filter((foodIds) => foodIds.length > 0);
  if (foodLists.length === 0) return undefined;

  const isStatedByAll = (isMatch: (childId: string) => boolean): boolean =>
    foodLists.every((childIds) => childIds.some((childId) => childId !== foodId && isMatch(childId)));
  if (isStatedByAll((childId) => isSourceOf(childId, foodId))) return 'source';
  const isKind = (childId: string): boolean => childId !== foodId && isKindOf(childId, foodId);
  // A list of spices also has herbs and dried vegetables.
  const isSpiceList =
    foodId === 'spice' && foodLists.length > 1 && foodLists.some((childIds) => childIds.some(isKind));
  return isSpiceList || isStatedByAll(isKind) ? 'kind' : undefined;
}
