import type { MarkerId } from '../data/data-schemas';
import { getCertainAllergens, getComposition } from '../graph/composition';
import { isMenuWord } from '../graph/food-graph';
import type { Term } from '../lexicon/match-terms';
import { isAllergenCode } from '../restrictions';

/** What the surrounding function words say about a term. */
export type Scope = 'named' | 'declared' | 'may_contain' | 'serving_suggestion' | 'negated';

/** 1 scans towards the end of the text, -1 towards its start. */
type Direction = 1 | -1;

const LIST_MARKERS: readonly (MarkerId | undefined)[] = [
  undefined,
  'and',
  'or',
  'article',
  'of',
  'of_suffix',
];
const QUALIFYING_MARKERS: readonly (MarkerId | undefined)[] = ['not', 'suggestion', 'suggestion_suffix'];

/** Bounds the work per marker, so that the analysis stays linear in the length of the text. */
const MAX_SCOPE_TERM_COUNT = 120;

/** The indices from `index`, exclusive, to the end of its sentence or of its enclosing bracket. */
function listClauseIndices(terms: readonly Term[], index: number, direction: Direction): number[] {
  const indices: number[] = [];
  let bracketDepth = 0;
  for (let next = index + direction; indices.length < MAX_SCOPE_TERM_COUNT; next += direction) {
    const type = terms[next]?.type;
    if (type === 'open_bracket') bracketDepth += direction;
    if (type === 'close_bracket') bracketDepth -= direction;
    if (!type || bracketDepth < 0 || (bracketDepth === 0 && type === 'sentence_end')) break;
    indices.push(next);
  }
  return indices;
}

function takeWhile(indices: readonly number[], isIncluded: (index: number) => boolean): number[] {
  const excludedPosition = indices.findIndex((index) => !isIncluded(index));
  return indices.slice(0, excludedPosition === -1 ? undefined : excludedPosition);
}

function isFoodTerm(term: Term | undefined): boolean {
  return term?.foods.some(({ foodId }) => !isMenuWord(foodId)) ?? false;
}

/** A word that an allergen statement would list ("milk", "shellfish"), not a recipe that has an allergen. */
function isAllergenName(term: Term | undefined): boolean {
  return (term?.foods ?? []).some(({ foodId }) => {
    const { often = [], always = [], isComposite } = getComposition(foodId);
    const hasAllergen = getCertainAllergens(foodId).length > 0 || often.some(isAllergenCode);
    return hasAllergen && (!isComposite || always.length === 0);
  });
}

/** The indices of the list of allergens that starts next to `index`. */
function listAllergenIndices(terms: readonly Term[], index: number, direction: Direction): number[] {
  let foodCount = 0;
  return takeWhile(listClauseIndices(terms, index, direction), (next) => {
    const term = terms[next];
    if (isFoodTerm(term)) return foodCount++ === 0 || isAllergenName(term);
    return foodCount === 0 || LIST_MARKERS.includes(term?.marker);
  });
}

/** "Not nut-free", "gluten-free on request" and "with or without cheese" negate nothing for certain. */
export function isQualified(terms: readonly Term[], index: number): boolean {
  if (terms[index - 1]?.marker === 'or' || terms[index - 2]?.marker === 'with') {
    if (terms[index]?.marker === 'without' && !isFoodTerm(terms[index - 1])) return true;
  }
  const sentenceIndices = [...listClauseIndices(terms, index, -1), ...listClauseIndices(terms, index, 1)];
  return sentenceIndices.some((next) => QUALIFYING_MARKERS.includes(terms[next]?.marker));
}

/** In text without spaces an unknown run can span several words, and a negation reaches only one. */
function isNegatable(term: Term | undefined, markerTerm: Term | undefined): boolean {
  if (term?.type !== 'unknown') return term?.type === 'known';
  return term.start !== markerTerm?.end && term.end !== markerTerm?.start;
}

/** The adjacent term is negated, as are those that "or" joins to it. Those that "and" joins are ambiguous. */
function assignNegation(scopes: Scope[], terms: readonly Term[], index: number, direction: Direction): void {
  const skipArticles = (start: number): number => {
    const marker = terms[start]?.marker;
    return marker === 'article' || marker === 'of' ? skipArticles(start + direction) : start;
  };
  let objectIndex = skipArticles(index + direction);
  // "Bread free with every order" is not a claim: a suffix negates simple foods only.
  const isComposite = terms[objectIndex]?.foods.some(({ foodId }) => getComposition(foodId).isComposite);
  if (direction === -1 && isComposite && !isAllergenName(terms[objectIndex])) return;

  let scope: Scope = isQualified(terms, index) ? 'may_contain' : 'negated';
  while (isNegatable(terms[objectIndex], terms[index])) {
    scopes[objectIndex] = scope;
    const conjunction = terms[objectIndex + direction]?.marker;
    if (conjunction !== 'and' && conjunction !== 'or') return;
    objectIndex = skipArticles(objectIndex + 2 * direction);
    if (!isAllergenName(terms[objectIndex])) return;
    if (conjunction === 'and' || direction === -1) scope = 'may_contain';
  }
}

function isAllergyWord(term: Term | undefined): boolean {
  return term?.foods.some(({ foodId }) => foodId === 'allergy' || foodId === 'intolerance') ?? false;
}

function assignScope(scopes: Scope[], indices: readonly number[], scope: Scope): void {
  for (const index of indices) scopes[index] = scope;
}

function assignMarkerScope(scopes: Scope[], terms: readonly Term[], index: number, marker: MarkerId): void {
  // Where word order is free, "may contain" can also end its sentence.
  const isSentenceFinal =
    marker === 'may_contain' &&
    isFoodTerm(terms[index - 1]) &&
    listClauseIndices(terms, index, 1).length === 0;
  const direction = marker.endsWith('_suffix') || isSentenceFinal ? -1 : 1;
  switch (marker) {
    case 'without':
    case 'without_suffix':
      return assignNegation(scopes, terms, index, direction);
    case 'contains':
      return assignScope(scopes, listAllergenIndices(terms, index, direction), 'declared');
    case 'contains_suffix': {
      // The verb also closes "kann Spuren von Ei enthalten", whose scope is already assigned.
      const indices = listAllergenIndices(terms, index, direction).filter((next) => scopes[next] === 'named');
      return assignScope(scopes, indices, 'declared');
    }
    case 'may_contain':
    case 'may_contain_suffix':
      return assignScope(scopes, listAllergenIndices(terms, index, direction), 'may_contain');
    case 'suggestion':
      return assignScope(scopes, listClauseIndices(terms, index, direction), 'serving_suggestion');
    case 'suggestion_suffix': {
      const clauseIndices = listClauseIndices(terms, index, direction);
      const indices = takeWhile(
        clauseIndices,
        (next) => terms[next]?.type === 'known' && !terms[next].marker,
      );
      return assignScope(scopes, indices, 'serving_suggestion');
    }
    case 'suitable_for':
    case 'suitable_for_suffix': {
      // "Suitable for dipping bread" names a food; only a sentence about an allergy does not.
      if (!listClauseIndices(terms, index, direction).some((next) => isAllergyWord(terms[next]))) return;
      const scope = isQualified(terms, index) ? 'may_contain' : 'negated';
      return assignScope(scopes, listAllergenIndices(terms, index, direction), scope);
    }
  }
}

/** Assigns each term the scope of the marker that reaches it. A later marker overrides an earlier one. */
export function assignScopes(terms: readonly Term[]): Scope[] {
  const scopes = terms.map((): Scope => 'named');
  terms.forEach(({ marker }, index) => {
    if (marker) assignMarkerScope(scopes, terms, index, marker);
  });
  return scopes;
}
