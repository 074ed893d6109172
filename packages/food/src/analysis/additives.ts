import { getFoodEntry, isKindOf } from '../graph/food-graph';
import type { FoodSense } from '../lexicon/dictionary';
import { LOAN_LANGUAGE } from '../lexicon/load-dictionary';
import { matchTerms, type Term } from '../lexicon/match-terms';
import { memoiseByKey } from '../memoise';
import { isConjunction, isWord } from './clause-terms';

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

/** Bounds the work per number. */
const MAX_NUMBER_LIST_TERM_COUNT = 30;

function followsAdditive(terms: readonly Term[], index: number): boolean {
  const precedingTerms = terms.slice(Math.max(0, index - MAX_NUMBER_LIST_TERM_COUNT), index).reverse();
  const nearestWord = precedingTerms.find((term) => isWord(term) && !isConjunction(term));
  return nearestWord?.foods.some(({ foodId }) => isAdditive(foodId)) ?? false;
}

/** A label can omit the E: "preservative (223)", "E211, 223". */
export function listNumberedAdditives(
  numberText: string,
  terms: readonly Term[],
  index: number,
): readonly FoodSense[] {
  if (!followsAdditive(terms, index)) return [];
  const codes = numberText
    .normalize('NFKC')
    .split(',')
    .filter((code) => /^\d{3,4}$/.test(code));
  return codes.flatMap((code) => matchTerms(`e${code}`, LOAN_LANGUAGE)[0]?.foods ?? []);
}
