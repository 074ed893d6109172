import { getCertainAllergens, getCertainIds, getComposition } from '../graph/composition';
import { getFoodEntry, getIdentityIds, isKindOf } from '../graph/food-graph';
import { hasCommonId } from '../graph/id-lists';
import { memoiseByKey } from '../memoise';
import { hasSense, isClaimTerm, isStopWord } from './clause-terms';
import { hasFood, type Phrase } from './parse-phrases';

/** A summary lists the main ingredients; only a full list includes these. */
const MINOR_INGREDIENT_IDS = ['water', 'salt', 'additive', 'vinegar', 'dextrose', 'glucose_syrup'];

const MIN_BREAKDOWN_LENGTH = 3;

/** Applies to a mixture, and where a label or a percentage shows that the list is exact. */
export const MIN_EXACT_BREAKDOWN_LENGTH = 2;

/** A list of this length is no summary. */
export const MIN_FULL_LIST_LENGTH = 7;

const isMinorIngredient = memoiseByKey((foodId: string): boolean =>
  hasCommonId(getIdentityIds(foodId), MINOR_INGREDIENT_IDS),
);

export function hasMinorIngredient(foodIds: readonly string[]): boolean {
  return foodIds.some(isMinorIngredient);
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

/** "(or rice flour)", "(with corn)" and "(vegan option: …)" offer something else instead of describing the food. */
export function hasAlternativeInBrackets({ children: [firstChild] }: Phrase): boolean {
  if (!firstChild) return false;
  const isClaimLabel =
    firstChild.hasColon && !hasFood(firstChild) && firstChild.terms.some(({ term }) => isClaimTerm(term));
  return (
    firstChild.connective !== undefined ||
    isClaimLabel ||
    firstChild.terms.some(({ term }) => hasSense(term, ['option']))
  );
}

/** The foods in the phrase's brackets when those read as a full ingredient list, otherwise undefined. */
export function findBreakdownIds(phrase: Phrase): readonly string[] | undefined {
  const { bracketFoodIds: foodIds, bracketEntryCount: entryCount } = phrase;
  if (entryCount < MIN_EXACT_BREAKDOWN_LENGTH || hasAlternativeInBrackets(phrase)) return undefined;
  if (phrase.label) return foodIds;

  // German menus must print a sausage's additives, and list nothing else of it.
  if (foodIds.every(isMinorIngredient) && !foodIds.includes('water')) return undefined;
  if (entryCount < MIN_BREAKDOWN_LENGTH && !hasPercentage(phrase)) return undefined;
  return hasMinorIngredient(foodIds) || entryCount >= MIN_FULL_LIST_LENGTH ? foodIds : undefined;
}

function startsWithProse({ terms: [firstTerm] }: Phrase): boolean {
  return isStopWord(firstTerm?.term) || firstTerm?.term.type === 'unknown';
}

/** "(mainly cumin)" and "(cumin and others)". On a label, what they leave out has no allergen. */
function listsOnlyExamples({ children, label }: Phrase): boolean {
  return !label && children.some(startsWithProse);
}

function namesSource(childIds: readonly string[], foodId: string): boolean {
  return childIds.some((childId) => childId !== foodId && isSourceOf(childId, foodId));
}

function namesKind(childIds: readonly string[], foodId: string): boolean {
  return childIds.some((childId) => childId !== foodId && isKindOf(childId, foodId));
}

/** Whether the brackets state the kind or the source of a general word: "nuts (almonds)", "oil (rapeseed)". */
export function findBracketRelation(foodId: string, phrase: Phrase): 'kind' | 'source' | undefined {
  const entries = (phrase.hasColon ? phrase.children.slice(0, 1) : phrase.children).filter(hasFood);
  if (entries.length === 0 || hasAlternativeInBrackets(phrase)) return undefined;
  const { isMixture } = getFoodEntry(foodId);
  if (isMixture && listsOnlyExamples(phrase)) return undefined;

  if (entries.every(({ foodIds }) => namesSource(foodIds, foodId))) return 'source';
  // The list of a salad can omit its dressing.
  const isMixtureList =
    isMixture && !isKindOf(foodId, 'dish') && entries.length >= MIN_EXACT_BREAKDOWN_LENGTH;
  return isMixtureList || entries.every(({ foodIds }) => namesKind(foodIds, foodId)) ? 'kind' : undefined;
}
