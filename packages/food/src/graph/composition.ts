import { memoiseByKey } from '../memoise';
import { isAllergenCode, TRACKED_FOOD_IDS } from '../restrictions';
import { collectReachableIds, getFoodEntry, getIdentityIds, isKindOf } from './food-graph';
import { removeDuplicates, subtractIds } from './id-lists';

/** A food's relations, expanded transitively. An absent list is empty. */
export interface Composition {
  /** The food and its ancestors. */
  is?: readonly string[];
  always?: readonly string[];
  often?: readonly string[];
  /** Certain by the recipe, but denied by a "free from" claim. */
  claimedFree?: readonly string[];
  /** Tracked foods that are neither suggested nor excluded. */
  unverified?: readonly string[];
  /** Foods whose kind is not stated, so each of their kinds is possible. */
  unspecified?: readonly string[];
  /** Made to a recipe, so every untracked food is unverified. */
  isComposite?: boolean;
}

export function expandIdentities(foodIds: readonly string[]): string[] {
  return removeDuplicates(foodIds.flatMap(getIdentityIds));
}

/** The direct `always` targets of the food and of its ancestors. */
export const listDefiningIds = memoiseByKey((foodId: string): readonly string[] =>
  removeDuplicates(getIdentityIds(foodId).flatMap((id) => getFoodEntry(id).always ?? [])),
);

/** `foodId` and everything that it always contains, without ancestors. */
export const listConstituentIds = memoiseByKey((foodId: string): readonly string[] =>
  collectReachableIds([foodId], listDefiningIds),
);

export const getCertainIds = memoiseByKey((foodId: string): readonly string[] =>
  expandIdentities(listConstituentIds(foodId)),
);

export const getCertainAllergens = memoiseByKey((foodId: string): readonly string[] =>
  getCertainIds(foodId).filter(isAllergenCode),
);

/** `foodId` and the ancestors whose `often` and `unverified` ids it inherits. */
const listRecipeIds = memoiseByKey((foodId: string): readonly string[] =>
  collectReachableIds([foodId], (id) => {
    const entry = getFoodEntry(id);
    return entry.isSimple || entry.unverified ? [] : (entry.is ?? []);
  }),
);

function listOftenTargets(foodIds: readonly string[]): string[] {
  const targetIds = foodIds.flatMap(listRecipeIds).flatMap((id) => getFoodEntry(id).often ?? []);
  return removeDuplicates(targetIds.flatMap(listConstituentIds));
}

/** Everything that the food often contains, without ancestors. */
export const listOftenConstituentIds = memoiseByKey((foodId: string): readonly string[] =>
  listOftenTargets(listConstituentIds(foodId)),
);

/** The tracked foods that one constituent leaves open: its own list, and its tracked kinds. */
const listUnverifiedIds = memoiseByKey((foodId: string): readonly string[] => {
  const statedIds = listRecipeIds(foodId).flatMap((id) => getFoodEntry(id).unverified ?? []);
  if (statedIds.includes('all')) return TRACKED_FOOD_IDS;
  // A recipe lists `animal_product` for honey or rennet, not as a general word for meat, milk and fish.
  const kindIds = foodId === 'animal_product' ? [] : TRACKED_FOOD_IDS.filter((id) => isKindOf(id, foodId));
  return [...statedIds, ...kindIds];
});

function hasOwnRecipe(foodId: string): boolean {
  const entry = getFoodEntry(foodId);
  return entry.unverified !== undefined && !entry.isSimple;
}

function omitIfEmpty(foodIds: readonly string[] | undefined): readonly string[] | undefined {
  return foodIds?.length ? foodIds : undefined;
}

/** Empty fields become undefined, which JSON omits: every piece of evidence in a menu response repeats them. */
export function createComposition(fields: Composition): Composition {
  return {
    is: omitIfEmpty(fields.is),
    always: omitIfEmpty(fields.always),
    often: omitIfEmpty(fields.often),
    claimedFree: omitIfEmpty(fields.claimedFree),
    unverified: omitIfEmpty(fields.unverified),
    unspecified: omitIfEmpty(fields.unspecified),
    isComposite: fields.isComposite || undefined,
  };
}

export const getComposition = memoiseByKey((foodId: string): Composition => {
  const certainIds = getCertainIds(foodId);
  const oftenConstituentIds = listOftenConstituentIds(foodId);
  const often = subtractIds(expandIdentities(oftenConstituentIds), certainIds);
  const unspecified = removeDuplicates([...listConstituentIds(foodId), ...oftenConstituentIds]);
  // Two `often` steps are too unlikely to name, and too likely to clear.
  const openIds = [...unspecified.flatMap(listUnverifiedIds), ...listOftenTargets(oftenConstituentIds)];
  const trackedOpenIds = expandIdentities(openIds).filter((id) => TRACKED_FOOD_IDS.includes(id));
  return createComposition({
    is: getIdentityIds(foodId),
    always: subtractIds(certainIds, getIdentityIds(foodId)),
    often,
    unverified: subtractIds(trackedOpenIds, [...certainIds, ...often]),
    unspecified,
    isComposite: unspecified.flatMap(listRecipeIds).some(hasOwnRecipe),
  });
});

export function isFried(foodId: string): boolean {
  const oftenIds = getComposition(foodId).often ?? [];
  return [...getCertainIds(foodId), ...oftenIds].some((id) => getFoodEntry(id).isFried);
}
