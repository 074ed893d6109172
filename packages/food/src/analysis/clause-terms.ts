import type { MarkerId } from '../data/data-schemas';
import { getCertainAllergens, getComposition } from '../graph/composition';
import { getFoodEntry, isMenuWord } from '../graph/food-graph';
import type { Term } from '../lexicon/match-terms';
import { isAllergenCode } from '../restrictions';

/** 1 scans towards the end of the text, -1 towards its start. */
export type Direction = 1 | -1;

/** Bounds the work per marker, so that the analysis stays linear in the length of the text. */
const MAX_CLAUSE_TERM_COUNT = 120;

/** The indices from `index`, exclusive, to the end of its sentence, line or enclosing bracket. */
export function listClauseIndices(terms: readonly Term[], index: number, direction: Direction): number[] {
  const indices: number[] = [];
  let bracketDepth = 0;
  for (let next = index + direction; indices.length < MAX_CLAUSE_TERM_COUNT; next += direction) {
    const type = terms[next]?.type;
    if (type === 'open_bracket') bracketDepth += direction;
    if (type === 'close_bracket') bracketDepth -= direction;
    const isClauseEnd = bracketDepth === 0 && (type === 'sentence_end' || type === 'clause_end');
    if (!type || bracketDepth < 0 || isClauseEnd) break;
    indices.push(next);
  }
  return indices;
}

export function takeWhile(indices: readonly number[], isIncluded: (index: number) => boolean): number[] {
  const excludedPosition = indices.findIndex((index) => !isIncluded(index));
  return indices.slice(0, excludedPosition === -1 ? undefined : excludedPosition);
}

export function isWord(term: Term | undefined): boolean {
  return term?.type === 'known' || term?.type === 'unknown';
}

export function isStopWord(term: Term | undefined): boolean {
  return term?.type === 'known' && !term.marker && term.foods.length === 0;
}

export function isConjunction(term: { marker?: MarkerId } | undefined): boolean {
  return term?.marker === 'and' || term?.marker === 'or';
}

export function isFoodTerm(term: Term | undefined): boolean {
  return term?.foods.some(({ foodId }) => !isMenuWord(foodId)) ?? false;
}

export function isAdjective(term: Term | undefined): boolean {
  return term?.foods.some(({ foodId }) => getFoodEntry(foodId).wordClass === 'adjective') ?? false;
}

/** A word such as "gluten-free" or "vegan". */
export function isClaimTerm(term: Term | undefined): boolean {
  return term?.foods.some(({ foodId }) => getFoodEntry(foodId).freeFrom) ?? false;
}

export function hasSense(term: Term | undefined, foodIds: readonly string[]): boolean {
  return term?.foods.some(({ foodId }) => foodIds.includes(foodId)) ?? false;
}

/** A word that an allergen statement could list ("milk", "shellfish"), as opposed to a recipe that has an allergen. */
export function isAllergenicIngredient(term: Term | undefined): boolean {
  return (term?.foods ?? []).some(({ foodId }) => {
    const { often = [], always, isComposite } = getComposition(foodId);
    const hasAllergen = getCertainAllergens(foodId).length > 0 || often.some(isAllergenCode);
    return hasAllergen && !(isComposite && always);
  });
}
