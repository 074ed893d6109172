import { getFoodEntry, isKindOf } from '../graph/food-graph';
import type { FoodSense } from '../lexicon/dictionary';
import { LOAN_LANGUAGE } from '../lexicon/load-dictionary';
import { matchTerms } from '../lexicon/match-terms';
import { memoiseByKey } from '../memoise';
import type { Phrase } from './parse-phrases';

export function isAdditive(foodId: string): boolean {
  return isKindOf(foodId, 'additive');
}

/** A function, such as "emulsifier", that a label follows with the additive itself. */
export function isAdditiveClass(foodId: string): boolean {
  return getFoodEntry(foodId).sources?.includes('additive') ?? false;
}

/** An additive that only a manufacturer would name. */
export const isIndustrialAdditive = memoiseByKey(
  (foodId: string): boolean =>
    isAdditive(foodId) && !isAdditiveClass(foodId) && !getFoodEntry(foodId).isCulinary,
);

/** Outside Europe a label writes "preservative (223)" for E223. */
export function listNumberedAdditives(numberText: string, { foodIds, parent }: Phrase): readonly FoodSense[] {
  const followsClassName = foodIds.some(isAdditive) || parent?.foodIds.some(isAdditive);
  if (!followsClassName) return [];
  const codes = numberText
    .normalize('NFKC')
    .split(',')
    .filter((code) => /^\d{3,4}$/.test(code));
  return codes.flatMap((code) => matchTerms(`e${code}`, LOAN_LANGUAGE)[0]?.foods ?? []);
}
