import type { Trait } from '../data/data-schemas';
import { getFoodEntry, getIdentityIds } from '../graph/food-graph';
import { memoiseByKey } from '../memoise';
import type { FoodReference } from './word';

const UNINHERITED_TRAITS: readonly string[] = ['generic', 'heading'];

/** English capitalises the adjective of a place, and adds "-style" where it names a recipe. */
const PLACE_PATTERN = /^(?:from )?\p{Lu}(?!.*-style)/u;

function listOwnTraits(foodId: string): (Trait | 'origin')[] {
  const { isOrigin, traits = [] } = getFoodEntry(foodId);
  return isOrigin ? ['origin', ...traits] : traits;
}

const getTraits = memoiseByKey((foodId: string): ReadonlySet<Trait | 'origin'> => {
  const { translateAs, wordClass, englishName, traits } = getFoodEntry(foodId);
  // A cuisine's own adjective is a way of cooking or a place, unless its entry says otherwise.
  if (wordClass === 'adjective' && englishName && !translateAs && !traits)
    return new Set([PLACE_PATTERN.test(englishName) ? 'origin' : 'method']);
  const ownIds = translateAs ? [foodId, translateAs] : [foodId];
  const inheritedTraits = ownIds
    .flatMap(getIdentityIds)
    .flatMap(listOwnTraits)
    .filter((trait) => !UNINHERITED_TRAITS.includes(trait));
  return new Set([...ownIds.flatMap(listOwnTraits), ...inheritedTraits]);
});

/** Whether the entry, an ancestor or its `translateAs` entry has the trait. */
export function hasTrait(word: FoodReference, trait: Trait | 'origin'): boolean {
  return word?.foodId !== undefined && getTraits(word.foodId).has(trait);
}
