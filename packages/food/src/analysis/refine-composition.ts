import {
  type Composition,
  expandIdentities,
  expandTrackedIdentities,
  getCertainAllergens,
  getCertainIds,
  getComposition,
  listConstituentIds,
  listOftenConstituentIds,
  createComposition,
  selectTrackedIds,
} from '../graph/composition';
import { getFoodEntry, getIdentityIds, isMenuWord } from '../graph/food-graph';
import { hasCommonId, subtractIds } from '../graph/id-lists';
import { memoiseByKey } from '../memoise';
import type { Claim } from './claims';

/** The food without its recipe, for when the text states what it is made of. */
export const getIdentityComposition = memoiseByKey((foodId: string): Composition =>
  createComposition({ is: getIdentityIds(foodId) }),
);

/** The food with only what it contains by definition. */
export const getCertainComposition = memoiseByKey((foodId: string): Composition => {
  const { is, always } = getComposition(foodId);
  return createComposition({ is, always });
});

/** Everything certain in the food, as merely possible. */
export const getPossibleComposition = memoiseByKey((foodId: string): Composition => {
  const { is = [], always = [], often = [] } = getComposition(foodId);
  return createComposition({ often: [...is.filter((id) => !isMenuWord(id)), ...always, ...often] });
});

/** A named source replaces a product's raw material ("rice flour"), but not a whole recipe ("chickpea pasta"). */
export const getSourcedComposition = memoiseByKey((foodId: string): Composition => {
  const { is, always, often = [], unverified = [], isComposite } = getComposition(foodId);
  if (!isComposite || getCertainAllergens(foodId).length === 0) return getIdentityComposition(foodId);
  const openIds = [...(always ?? []), ...often, ...unverified];
  return { is, unverified: selectTrackedIds(openIds), isComposite };
});

/** A recipe, or a product such as flour whose raw material is only a default. */
export function hasReplaceableIngredients(foodId: string, { isComposite }: Composition): boolean {
  return isComposite === true || getFoodEntry(foodId).sources !== undefined;
}

/** On a simple food a claim reaches only a removable constituent: lactose-free milk is still milk. */
function applyClaimToSimpleFood(composition: Composition, { freeFromIds }: Claim): Composition {
  const { is = [], always = [] } = composition;
  const removableIds = [...is, ...always].flatMap((id) => getFoodEntry(id).removable ?? []);
  const claimedFree = freeFromIds.filter((id) => removableIds.includes(id));
  if (claimedFree.length === 0) return composition;
  return createComposition({
    ...composition,
    is: subtractIds(is, claimedFree),
    always: subtractIds(always, claimedFree),
    claimedFree,
  });
}

/**
 * Lowers what a claim denies by one step, and never as far as green. Whatever replaces a denied ingredient is
 * unknown, so the usual replacements become unverified.
 */
export function applyClaim(foodId: string, composition: Composition, claim: Claim): Composition {
  if (!hasReplaceableIngredients(foodId, composition) && !claim.isImitation)
    return applyClaimToSimpleFood(composition, claim);

  const { is = [], always = [], often = [], unspecified = [] } = composition;
  if (!hasCommonId([...is, ...always, ...often], claim.freeFromIds)) return composition;

  const isAllowed = (id: string): boolean => !hasCommonId(getCertainIds(id), claim.freeFromIds);
  const selectAllowed = (ids: readonly string[], constituentIds: readonly string[]): string[] => {
    const allowedIds = expandIdentities(constituentIds.filter(isAllowed));
    return ids.filter((id) => allowedIds.includes(id));
  };
  const isImitated = claim.isImitation && !isAllowed(foodId);
  const allowedAlways = selectAllowed(always, listConstituentIds(foodId));
  const isRecipeReplaced = getComposition(foodId).isComposite === true && !composition.isComposite;
  return createComposition({
    is: isImitated ? [] : is,
    always: allowedAlways,
    often: selectAllowed(often, listOftenConstituentIds(foodId)),
    claimedFree: claim.isImitation ? [] : subtractIds(always, allowedAlways),
    unverified: isRecipeReplaced ? [] : listReplacementRisks(composition, claim),
    unspecified: unspecified.filter(isAllowed),
    isComposite: !isRecipeReplaced,
  });
}

/** What kitchens put in place of gluten, milk, egg or meat. */
const REPLACEMENT_IDS = [
  'gluten',
  'soy',
  'lupin',
  'tree_nuts',
  'peanuts',
  'sesame',
  'mustard',
  'celery',
  'eggs',
  'milk',
];

function listReplacementRisks(
  { is = [], always = [], often = [], unverified = [] }: Composition,
  claim: Claim,
): string[] {
  return expandTrackedIdentities([
    ...is,
    ...always,
    ...often,
    ...unverified,
    ...claim.freeFromIds,
    ...REPLACEMENT_IDS,
  ]);
}
