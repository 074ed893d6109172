import type { Grammar } from '../data/data-schemas';
import { getFoodEntry, isMenuWord } from '../graph/food-graph';
import { isSourceOf } from './breakdown';
import type { ScopedTerm } from './parse-phrases';

/** A word such as "juice" or "protein", which implies no food of its own. */
function isBareProductWord(foodId: string): boolean {
  const { sources, is, always } = getFoodEntry(foodId);
  return sources !== undefined && !is && !always;
}

/** `neighbours` is ordered outwards from the product word. Only the nearest food can be its source. */
function isNearestFoodSource(
  productId: string,
  neighbours: readonly ScopedTerm[],
  isModifierSide: boolean,
): boolean {
  let canModify = isModifierSide;
  for (const { term, scope } of neighbours) {
    if (term.type === 'unknown' || scope === 'negated' || term.marker === 'flavoured') return false;
    if (term.marker === 'of' || term.marker === 'of_suffix') canModify = true;
    const foods = term.foods.filter(({ foodId }) => !isMenuWord(foodId));
    // In "carrot juice concentrate" both product words have the same source.
    if (foods.some(({ foodId }) => !isBareProductWord(foodId))) {
      return foods.some(
        ({ foodId, isModifier }) => (canModify || isModifier) && isSourceOf(foodId, productId),
      );
    }
  }
  return false;
}

/** Whether another food modifies the product word at `index` as its source: "rice flour", "farina di riso". */
export function hasSourceModifier(
  productId: string,
  terms: readonly ScopedTerm[],
  index: number,
  { modifierPosition }: Grammar,
): boolean {
  return (
    isNearestFoodSource(productId, terms.slice(0, index).reverse(), modifierPosition === 'before') ||
    isNearestFoodSource(productId, terms.slice(index + 1), modifierPosition === 'after')
  );
}
