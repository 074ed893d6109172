import type { Grammar } from '../data/data-schemas';
import { getFoodEntry, isMenuWord } from '../graph/food-graph';
import { needsPreposition } from '../lexicon/word-order';
import type { Direction } from './clause-terms';
import type { ScopedTerm } from './parse-phrases';

/** A word such as "juice" or "protein", which implies no food of its own. */
export function isBareProductWord(foodId: string): boolean {
  const { sources, is, always } = getFoodEntry(foodId);
  return sources !== undefined && !is && !always;
}

/** A longer run of bare foods is a list without commas. */
const MAX_COMPOUND_FOOD_COUNT = 2;

/** Scans outwards from the product word. Only the nearest food can be its source. */
function isNearestFoodSource(
  isSource: (foodId: string) => boolean,
  terms: readonly ScopedTerm[],
  index: number,
  direction: Direction,
  grammar: Grammar,
): boolean {
  const foodCount = terms.filter(({ term }) =>
    term.foods.some(({ foodId }) => !isMenuWord(foodId) && !isBareProductWord(foodId)),
  ).length;
  const isModifierSide = (grammar.modifierPosition === 'before') === (direction === -1);
  const acceptsBareNoun =
    isModifierSide && foodCount <= MAX_COMPOUND_FOOD_COUNT && !needsPreposition(grammar);
  let hasPreposition = false;
  for (let next = index + direction; terms[next]; next += direction) {
    const { term, scope, termIndex } = terms[next] as ScopedTerm;
    const isAfterSymbol = termIndex - direction !== terms[next - direction]?.termIndex;
    if (term.type !== 'known' || isAfterSymbol || scope === 'negated' || term.marker === 'flavoured')
      return false;
    hasPreposition ||= term.marker === 'of' || term.marker === 'of_suffix';

    // In "carrot juice concentrate" both product words have the same source.
    const senses = term.foods.filter(({ foodId }) => !isMenuWord(foodId) && !isBareProductWord(foodId));
    if (senses.length === 0) continue;
    return senses.some(({ foodId, isModifier, isPlural }) => {
      const isBareModifier =
        acceptsBareNoun && !(isPlural && direction === -1 && term.end !== terms[next + 1]?.term.start);
      return (hasPreposition || isModifier || isBareModifier) && isSource(foodId);
    });
  }
  return false;
}

/** Whether another food modifies the product word at `index` as its source: "rice flour", "farina di riso". */
export function hasSourceModifier(
  isSource: (foodId: string) => boolean,
  terms: readonly ScopedTerm[],
  index: number,
  grammar: Grammar,
): boolean {
  return (
    isNearestFoodSource(isSource, terms, index, -1, grammar) ||
    isNearestFoodSource(isSource, terms, index, 1, grammar)
  );
}
