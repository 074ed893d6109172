import { CORE_FOOD_LOADERS, CUISINE_LOADERS } from '../data/data-loaders';
import type { FoodEntries, FoodEntry } from '../data/data-schemas';
import { createLazyGetter, memoiseByKey } from '../memoise';
import { appendMissingIds, removeDuplicates } from './id-lists';

function loadEntries(loaders: Record<string, () => FoodEntries>): ReadonlyMap<string, FoodEntry> {
  const entries = new Map<string, FoodEntry>();
  for (const loadFile of Object.values(loaders)) {
    const fileEntries = loadFile();
    Object.keys(fileEntries).forEach((foodId) => entries.set(foodId, fileEntries[foodId] as FoodEntry));
  }
  return entries;
}

/** The foods and menu words that every language names. */
export const getCoreEntries = createLazyGetter(() => loadEntries(CORE_FOOD_LOADERS));

/** Each cuisine's own dishes and ingredients. */
export const getCuisineEntries = createLazyGetter(() => loadEntries(CUISINE_LOADERS));

export function findFoodEntry(foodId: string): FoodEntry | undefined {
  return getCoreEntries().get(foodId) ?? getCuisineEntries().get(foodId);
}

export const getFoodEntry = memoiseByKey((foodId: string): FoodEntry => {
  const entry = findFoodEntry(foodId);
  if (!entry) throw new Error(`foodId must be an id of the food graph, received "${foodId}"`);
  return entry;
});

/** Returns `rootIds` and every id reachable from them, in breadth-first order. */
export function collectReachableIds(
  rootIds: readonly string[],
  listNextIds: (foodId: string) => readonly string[],
): string[] {
  const reachedIds = removeDuplicates(rootIds);
  // An array iterator also visits the elements that are appended during iteration.
  for (const foodId of reachedIds) appendMissingIds(reachedIds, listNextIds(foodId));
  return reachedIds;
}

/** `foodId` followed by all its ancestors under the `is` relation. */
export const getIdentityIds = memoiseByKey((foodId: string): readonly string[] =>
  collectReachableIds([foodId], (id) => getFoodEntry(id).is ?? []),
);

export function isKindOf(foodId: string, ancestorId: string): boolean {
  return getIdentityIds(foodId).includes(ancestorId);
}

export function isMenuWord(foodId: string): boolean {
  return getFoodEntry(foodId).wordClass !== undefined;
}
