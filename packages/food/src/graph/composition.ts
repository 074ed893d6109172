import { createLazyGetter, memoiseByKey } from '../memoise';
import { isAllergenCode, TRACKED_FOOD_IDS } from '../restrictions';
import { collectReachableIds, getFoodEntry, getIdentityIds, isKindOf } from './food-graph';
import { appendMissingIds, collectRelatedIds, removeDuplicates, subtractIds } from './id-lists';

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
  return collectRelatedIds(foodIds, getIdentityIds);
}

/** The direct `always` targets of the food and of its ancestors. */
export const listDefiningIds = memoiseByKey((foodId: string): readonly string[] =>
  collectRelatedIds(getIdentityIds(foodId), (id) => getFoodEntry(id).always),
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

/** The `often` targets that the food states or inherits, with their constituents. */
const listOftenTargets = memoiseByKey((foodId: string): readonly string[] => {
  const targetIds = collectRelatedIds(listRecipeIds(foodId), (id) => getFoodEntry(id).often);
  return collectRelatedIds(targetIds, listConstituentIds);
});

/** Everything that the food often contains, without ancestors. */
export const listOftenConstituentIds = memoiseByKey((foodId: string): readonly string[] =>
  collectRelatedIds(listConstituentIds(foodId), listOftenTargets),
);

export function selectTrackedIds(foodIds: readonly string[] = []): string[] {
  return foodIds.filter((id) => TRACKED_FOOD_IDS.includes(id));
}

export function expandTrackedIdentities(foodIds: readonly string[]): string[] {
  return selectTrackedIds(expandIdentities(foodIds));
}

const listAllTrackedIds = createLazyGetter(() => expandTrackedIdentities(TRACKED_FOOD_IDS));

const listTrackedAncestorIds = createLazyGetter(() => expandIdentities(TRACKED_FOOD_IDS));

/** The tracked foods that one constituent leaves open: its own list, and its tracked kinds. */
const listUnverifiedIds = memoiseByKey((foodId: string): readonly string[] => {
  const statedIds = collectRelatedIds(listRecipeIds(foodId), (id) => getFoodEntry(id).unverified);
  if (statedIds.includes('all')) return listAllTrackedIds();
  // A recipe lists `animal_product` for honey or rennet, not as a general word for meat, milk and fish.
  const isGeneralWord = foodId !== 'animal_product' && listTrackedAncestorIds().includes(foodId);
  const kindIds = isGeneralWord ? TRACKED_FOOD_IDS.filter((id) => isKindOf(id, foodId)) : [];
  return expandTrackedIdentities(statedIds.concat(kindIds));
});

const listTrackedOftenIds = memoiseByKey((foodId: string): readonly string[] =>
  expandTrackedIdentities(listOftenTargets(foodId)),
);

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
  const unspecified = removeDuplicates(listConstituentIds(foodId).concat(oftenConstituentIds));
  const openIds = collectRelatedIds(unspecified, listUnverifiedIds);
  // Two `often` steps are too unlikely to name, and too likely to clear.
  appendMissingIds(openIds, collectRelatedIds(oftenConstituentIds, listTrackedOftenIds));
  return createComposition({
    is: getIdentityIds(foodId),
    always: subtractIds(certainIds, getIdentityIds(foodId)),
    often,
    unverified: subtractIds(openIds, certainIds.concat(often)),
    unspecified,
    isComposite: unspecified.some((id) => listRecipeIds(id).some(hasOwnRecipe)),
  });
});

export function isFried(foodId: string): boolean {
  const oftenIds = getComposition(foodId).often ?? [];
  return [...getCertainIds(foodId), ...oftenIds].some((id) => getFoodEntry(id).isFried);
}
