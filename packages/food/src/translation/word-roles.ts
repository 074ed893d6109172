import { getFoodEntry } from '../graph/food-graph';
import type { FoodSense } from '../lexicon/dictionary';
import type { Term } from '../lexicon/match-terms';

export function getRole({ foodId }: FoodSense): 'noun' | 'adjective' | 'phrase' {
  const { wordClass } = getFoodEntry(foodId);
  return wordClass === 'adjective' || wordClass === 'phrase' ? wordClass : 'noun';
}

export function hasNounSense(term: Term | undefined): boolean {
  return term?.foods.some((sense) => getRole(sense) === 'noun') ?? false;
}
