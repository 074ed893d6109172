import type { MarkerId } from '../data/data-schemas';
import type { Term } from '../lexicon/match-terms';
import {
  type Direction,
  hasSense,
  isAllergenicIngredient,
  isClaimTerm,
  isConjunction,
  isFoodTerm,
  listClauseIndices,
  takeWhile,
} from './clause-terms';
import {
  findNegatedIndex,
  hasAdjacentProse,
  hasHostFood,
  isContradicted,
  listCoordinatedAllergens,
} from './negation';

/** What the surrounding function words say about a term. */
export type Scope =
  'named' | 'declared' | 'may_contain' | 'serving_suggestion' | 'negated' | 'possibly_negated';

interface ScopeContext {
  text: string;
  terms: readonly Term[];
  scopes: Scope[];
}

/** These claims have no "free" to share. */
const DIET_CLAIM_IDS = ['vegan', 'vegetarian', 'plant_based'];

// prettier-ignore
const LIST_MARKERS: readonly (MarkerId | undefined)[] = [undefined, 'and', 'or', 'article', 'of', 'of_suffix'];

/** Whether a bracket encloses `terms[index]` but not the marker: "may contain milk (with lactose), egg". */
function isInInnerBracket(terms: readonly Term[], markerIndex: number, index: number): boolean {
  const termsBetween = terms.slice(Math.min(markerIndex, index), Math.max(markerIndex, index));
  const countTerms = (type: Term['type']): number => termsBetween.filter((term) => term.type === type).length;
  return countTerms('open_bracket') !== countTerms('close_bracket');
}

/** The indices of a statement's list: any foods up to a conjunction that completes it, and otherwise only allergens. */
function listStatementIndices(terms: readonly Term[], index: number, direction: Direction): number[] {
  const clauseIndices = listClauseIndices(terms, index, direction);
  const firstFoodPosition = clauseIndices.findIndex((next) => isFoodTerm(terms[next]));
  if (firstFoodPosition === -1) return clauseIndices;

  const listIndices = takeWhile(
    clauseIndices.slice(firstFoodPosition + 1),
    (next) =>
      (LIST_MARKERS.includes(terms[next]?.marker) && terms[next]?.type !== 'colon') ||
      isInInnerBracket(terms, index, next),
  );
  const conjunctionIndex =
    direction === 1 ? listIndices.find((next) => isConjunction(terms[next])) : undefined;
  const isListed = (next: number): boolean =>
    !isFoodTerm(terms[next]) ||
    isAllergenicIngredient(terms[next]) ||
    (next < (conjunctionIndex ?? 0) && isAllergenicIngredient(terms[(conjunctionIndex ?? 0) + 1]));
  return [...clauseIndices.slice(0, firstFoodPosition + 1), ...takeWhile(listIndices, isListed)];
}

function assignScope({ scopes }: ScopeContext, indices: readonly number[], scope: Scope): void {
  for (const index of indices) scopes[index] = scope;
}

/** Only the adjacent term is negated for certain: "without salt and milk" has two readings. */
function assignNegation(context: ScopeContext, index: number, direction: Direction): void {
  const { text, terms } = context;
  const objectIndex = findNegatedIndex(terms, index, direction);
  if (objectIndex === undefined) return;

  let coordinatedIndices = listCoordinatedAllergens(text, terms, objectIndex, direction);
  if (hasHostFood(terms, index, direction) && !isConjunction(terms[objectIndex + direction]))
    coordinatedIndices = [];
  if (isContradicted(terms, index))
    return assignScope(context, [objectIndex, ...coordinatedIndices], 'may_contain');

  const hasProse =
    hasAdjacentProse(terms, Math.min(index, objectIndex), -1) ||
    hasAdjacentProse(terms, Math.max(index, objectIndex), 1);
  assignScope(
    context,
    [objectIndex],
    hasProse && isFoodTerm(terms[objectIndex]) ? 'possibly_negated' : 'negated',
  );
  assignScope(context, coordinatedIndices, 'possibly_negated');
}

function isJoiner(term: Term | undefined): boolean {
  return term?.type === 'separator' || isConjunction(term);
}

function isCoordinated(terms: readonly Term[], index: number): boolean {
  return isJoiner(terms[index + 1]) || (index > 0 && isJoiner(terms[index - 1]));
}

/** A claim can share its "free" with other allergens: "egg- and dairy-free", "senza uova né latte". */
function assignSharedClaim(context: ScopeContext, index: number): void {
  const { text, terms } = context;
  for (const direction of [1, -1] as const) {
    const indices = listCoordinatedAllergens(text, terms, index, direction);
    const hasSuspendedHyphen = (next: number): boolean => text.charAt(terms[next]?.end ?? 0) === '-';
    assignScope(
      context,
      hasHostFood(terms, index, direction) ? indices.filter(hasSuspendedHyphen) : indices,
      'possibly_negated',
    );
  }
}

function assignMarkerScope(context: ScopeContext, index: number, marker: MarkerId): void {
  const { terms, scopes } = context;
  // Where word order is free, "may contain" can also end its sentence.
  const isSentenceFinal =
    marker === 'may_contain' &&
    isFoodTerm(terms[index - 1]) &&
    listClauseIndices(terms, index, 1).length === 0;
  const direction = marker.endsWith('_suffix') || isSentenceFinal ? -1 : 1;
  switch (marker) {
    case 'without':
    case 'without_suffix':
      return assignNegation(context, index, direction);
    case 'contains':
      return assignScope(context, listStatementIndices(terms, index, direction), 'declared');
    case 'contains_suffix': {
      // The verb also closes "kann Spuren von Ei enthalten", whose scope is already assigned.
      const indices = listStatementIndices(terms, index, direction).filter(
        (next) => scopes[next] === 'named',
      );
      return assignScope(context, indices, 'declared');
    }
    case 'may_contain':
    case 'may_contain_suffix':
      return assignScope(context, listStatementIndices(terms, index, direction), 'may_contain');
    case 'suggestion':
      return assignScope(context, listClauseIndices(terms, index, direction), 'serving_suggestion');
    case 'suggestion_suffix': {
      const clauseIndices = listClauseIndices(terms, index, direction);
      const indices = takeWhile(
        clauseIndices,
        (next) => terms[next]?.type === 'known' && !terms[next].marker,
      );
      return assignScope(context, indices, 'serving_suggestion');
    }
    case 'suitable_for':
    case 'suitable_for_suffix': {
      // "Suitable for dipping bread" names a food; only a sentence about an allergy does not.
      const isAboutAllergy = listClauseIndices(terms, index, direction).some((next) =>
        hasSense(terms[next], ['allergy', 'intolerance']),
      );
      const scope = isContradicted(terms, index) ? 'may_contain' : 'negated';
      return assignScope(context, isAboutAllergy ? listStatementIndices(terms, index, direction) : [], scope);
    }
  }
}

/** Assigns each term the scope of the marker that reaches it. A later marker overrides an earlier one. */
export function assignScopes(text: string, terms: readonly Term[]): Scope[] {
  const context = { text, terms, scopes: terms.map((): Scope => 'named') };
  terms.forEach((term, index) => {
    if (term.marker) assignMarkerScope(context, index, term.marker);
    if (term.marker || term.foods.length === 0) return;
    if (isCoordinated(terms, index) && isClaimTerm(term) && !hasSense(term, DIET_CLAIM_IDS))
      assignSharedClaim(context, index);
  });
  return context.scopes;
}
