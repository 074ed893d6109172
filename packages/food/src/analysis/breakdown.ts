import { getCertainAllergens, getCertainIds, getComposition } from '../graph/composition';
import { getFoodEntry, getIdentityIds, isKindOf } from '../graph/food-graph';
import { hasCommonId } from '../graph/id-lists';
import { memoiseByKey } from '../memoise';
import { isIndustrialAdditive } from './additives';
import { hasSense, isClaimTerm } from './clause-terms';
import { hasFood, type Phrase } from './parse-phrases';

/** A summary lists the main ingredients; only a full list includes these. */
const MINOR_INGREDIENT_IDS = ['water', 'salt', 'additive', 'vinegar', 'starch', 'dextrose', 'glucose_syrup'];

const MIN_BREAKDOWN_LENGTH = 3;

/** Applies to a mixture, and where a label, a percentage or water shows that the list is exact. */
export const MIN_EXACT_BREAKDOWN_LENGTH = 2;

/** A list of this length is no summary. */
export const MIN_FULL_LIST_LENGTH = 7;

const isMinorIngredient = memoiseByKey((foodId: string): boolean =>
  hasCommonId(getIdentityIds(foodId), MINOR_INGREDIENT_IDS),
);

export function hasMinorIngredient(foodIds: readonly string[]): boolean {
  return foodIds.some(isMinorIngredient);
}

/** A long manufacturer's list, which omits no allergen. */
export function isFullLabel(ingredientIds: readonly string[]): boolean {
  return ingredientIds.length >= MIN_FULL_LIST_LENGTH && ingredientIds.some(isIndustrialAdditive);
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

/** An oil counts only as an oil: soybean oil does not replace egg as soy protein can. */
export function hasSubstitute(allergen: string, ingredientIds: readonly string[]): boolean {
  const { substitutes = [] } = getFoodEntry(allergen);
  return ingredientIds.some((id) =>
    hasCommonId(isKindOf(id, 'oil') ? getIdentityIds(id) : getCertainIds(id), substitutes),
  );
}

export function hasPercentage({ children }: Phrase): boolean {
  return (
    children.some(({ terms }) => terms.some(({ term }) => term.type === 'percentage')) ||
    children.some(hasPercentage)
  );
}

export function listBracketFoodIds({ children }: Phrase): string[] {
  const foodIds: string[] = [];
  for (const entryIds of collectFoodLists(children, [])) foodIds.push(...entryIds);
  return foodIds;
}

/** "(or rice flour)", "(with corn)" and "(vegan option: …)" offer something else instead of describing the food. */
function hasAlternativeInBrackets({ children: [firstChild] }: Phrase): boolean {
  if (!firstChild) return false;
  const isClaimLabel =
    firstChild.hasColon && !hasFood(firstChild) && firstChild.terms.some(({ term }) => isClaimTerm(term));
  return (
    firstChild.connective !== undefined ||
    isClaimLabel ||
    firstChild.terms.some(({ term }) => hasSense(term, ['option']))
  );
}

/** No summary lists water, except as in "tuna in water". */
function isAddedWater({ foodIds, connective }: Phrase): boolean {
  return foodIds.length === 1 && foodIds[0] === 'water' && connective !== 'in';
}

/** The foods in the phrase's brackets when those read as a full ingredient list, otherwise undefined. */
export function findBreakdownIds(phrase: Phrase): string[] | undefined {
  const entryCount = collectFoodLists(phrase.children, []).length;
  if (entryCount < MIN_EXACT_BREAKDOWN_LENGTH || hasAlternativeInBrackets(phrase)) return undefined;
  const foodIds = listBracketFoodIds(phrase);
  if (phrase.labelLength > 0 || phrase.children.some(isAddedWater)) return foodIds;

  // German menus must print a sausage's additives, and list nothing else of it.
  if (foodIds.every(isMinorIngredient)) return undefined;
  if (entryCount < MIN_BREAKDOWN_LENGTH && !hasPercentage(phrase)) return undefined;
  return hasMinorIngredient(foodIds) || entryCount >= MIN_FULL_LIST_LENGTH ? foodIds : undefined;
}

/** Whether the brackets state the kind or the source of a general word: "nuts (almonds)", "oil (rapeseed)". */
export function findBracketRelation(foodId: string, phrase: Phrase): 'kind' | 'source' | undefined {
  const children = phrase.hasColon ? phrase.children.slice(0, 1) : phrase.children;
  const foodLists = children.map(({ foodIds }) => foodIds).filter((foodIds) => foodIds.length > 0);
  if (foodLists.length === 0 || hasAlternativeInBrackets(phrase)) return undefined;

  const isStatedByAll = (isMatch: (childId: string) => boolean): boolean =>
    foodLists.every((childIds) => childIds.some((childId) => childId !== foodId && isMatch(childId)));
  if (isStatedByAll((childId) => isSourceOf(childId, foodId))) return 'source';
  const isMixtureList = getFoodEntry(foodId).isMixture && foodLists.length >= MIN_EXACT_BREAKDOWN_LENGTH;
  return isMixtureList || isStatedByAll((childId) => isKindOf(childId, foodId)) ? 'kind' : undefined;
}
