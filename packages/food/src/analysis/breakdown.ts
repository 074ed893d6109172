import { getCertainAllergens, getCertainIds, getComposition } from '../graph/composition';
import { getFoodEntry, getIdentityIds, isKindOf, isMenuWord } from '../graph/food-graph';
import { hasCommonId } from '../graph/id-lists';
import { memoise } from '../memoise';
import { listDescendantPhrases, listNamedIds, type Phrase } from './parse-phrases';

/** A summary lists the main ingredients; only a full list includes these. */
const MINOR_INGREDIENT_IDS = ['water', 'salt', 'additive', 'vinegar'];

const MIN_BREAKDOWN_LENGTH = 3;

const isMinorIngredient = memoise((foodId: string): boolean =>
  hasCommonId(getIdentityIds(foodId), MINOR_INGREDIENT_IDS),
);

export function isFullList(foodIds: readonly string[]): boolean {
  return foodIds.some(isMinorIngredient);
}

function listFoodIds(phrase: Phrase): string[] {
  return listNamedIds(phrase).filter((foodId) => !isMenuWord(foodId));
}

export function isSourceOf(sourceId: string, productId: string): boolean {
  return hasCommonId(getIdentityIds(sourceId), getFoodEntry(productId).sources ?? []);
}

/** Whether `ingredientIds` has each allergen that the food must have, or a substitute for it. */
export function coversRequiredAllergens(foodId: string, ingredientIds: readonly string[]): boolean {
  return getCertainAllergens(foodId).every((allergen) => {
    const acceptedIds = [allergen, ...(getFoodEntry(allergen).substitutes ?? [])];
    return ingredientIds.some((ingredientId) => hasCommonId(getCertainIds(ingredientId), acceptedIds));
  });
}

/** The foods in the phrase's brackets when those read as a full ingredient list, otherwise undefined. */
export function findBreakdownIds(phrase: Phrase): string[] | undefined {
  if (phrase.children.length === 0) return undefined;
  const foodLists = listDescendantPhrases(phrase)
    .map(listFoodIds)
    .filter((foodIds) => foodIds.length > 0);
  if (foodLists.length < MIN_BREAKDOWN_LENGTH) return undefined;
  const foodIds = foodLists.flat();
  return isFullList(foodIds) ? foodIds : undefined;
}

/** Whether the brackets state the kind or the source of a general word: "nuts (almonds)", "oil (rapeseed)". */
export function findBracketRelation(foodId: string, phrase: Phrase): 'kind' | 'source' | undefined {
  if (phrase.children.length === 0) return undefined;
  const children = phrase.hasColon ? phrase.children.slice(0, 1) : phrase.children;
  const foodLists = children.map(listFoodIds).filter((foodIds) => foodIds.length > 0);
  if (foodLists.length === 0) return undefined;

  const isMadeFromSource = (childId: string): boolean =>
    isSourceOf(childId, foodId) ||
    (!getComposition(childId).isComposite && getCertainIds(childId).some((id) => isSourceOf(id, foodId)));
  const isStatedByAll = (isMatch: (childId: string) => boolean): boolean =>
    foodLists.every((childIds) => childIds.some((childId) => childId !== foodId && isMatch(childId)));
  if (isStatedByAll(isMadeFromSource)) return 'source';
  return isStatedByAll((childId) => isKindOf(childId, foodId)) ? 'kind' : undefined;
}
