import type { MarkerId } from '../data/data-schemas';
import { getComposition } from '../graph/composition';
import type { Term } from '../lexicon/match-terms';
import {
  type Direction,
  hasSense,
  isAllergenicIngredient,
  isConjunction,
  isFoodTerm,
  isStopWord,
  isWord,
  listClauseIndices,
  takeWhile,
} from './clause-terms';

const CONTRADICTING_MARKERS: readonly (MarkerId | undefined)[] = ['not', 'suggestion', 'suggestion_suffix'];

/** The words between `terms[index]` and the next food or punctuation mark. */
function listAdjacentWordIndices(terms: readonly Term[], index: number, direction: Direction): number[] {
  return takeWhile(
    listClauseIndices(terms, index, direction),
    (next) => isWord(terms[next]) && !isFoodTerm(terms[next]),
  );
}

/** "Not nut-free", "gluten-free option" and "with or without cheese" all suggest that the food is present. */
export function isContradicted(terms: readonly Term[], index: number): boolean {
  if (
    terms[index - 2]?.marker === 'with' &&
    terms[index]?.marker === 'without' &&
    !isFoodTerm(terms[index - 1])
  )
    return true;
  const isOffer = (direction: Direction): boolean =>
    listAdjacentWordIndices(terms, index, direction).some((next) => hasSense(terms[next], ['option']));
  const clauseIndices = [...listClauseIndices(terms, index, -1), ...listClauseIndices(terms, index, 1)];
  return (
    isOffer(1) ||
    isOffer(-1) ||
    clauseIndices.some((next) => CONTRADICTING_MARKERS.includes(terms[next]?.marker))
  );
}

/**
 * Whether words of unknown effect adjoin `terms[index]` before any food does. "Can be made without cheese" and
 * "This dish is without cheese" differ only in such words.
 */
export function hasAdjacentProse(terms: readonly Term[], index: number, direction: Direction): boolean {
  return listAdjacentWordIndices(terms, index, direction).some(
    (next) =>
      terms[next]?.type === 'unknown' ||
      isStopWord(terms[next]) ||
      hasSense(terms[next], ['vegan', 'vegetarian']),
  );
}

function skipFunctionWords(terms: readonly Term[], index: number, direction: Direction): number {
  let next = index;
  while (['article', 'of'].includes(terms[next]?.marker ?? '') || hasSense(terms[next], ['added']))
    next += direction;
  return next;
}

/** The index of the one term that the "without" marker at `markerIndex` negates. */
export function findNegatedIndex(
  terms: readonly Term[],
  markerIndex: number,
  direction: Direction,
): number | undefined {
  const colonCount = direction === 1 && terms[markerIndex + 1]?.type === 'colon' ? 1 : 0;
  const index = skipFunctionWords(terms, markerIndex + direction + colonCount, direction);
  const term = terms[index];
  // In "gluten: no milk: yes" the word after the marker is the next label.
  if (!term || !isWord(term) || terms[index + 1]?.type === 'colon') return undefined;

  // In text without spaces an unknown run can span several words.
  const isJoined = term.start === terms[markerIndex]?.end || term.end === terms[markerIndex]?.start;
  if (term.type === 'unknown') return isJoined ? undefined : index;

  // "Bread free with every order" is not a claim: a suffix does not negate a recipe.
  const isRecipe =
    term.foods.some(({ foodId }) => getComposition(foodId).isComposite) && !isAllergenicIngredient(term);
  return direction === -1 && isRecipe ? undefined : index;
}

/**
 * The allergens coordinated with `terms[index]`, as in "free from nuts, milk and egg". Each must stand alone, and
 * commas count only between elements that a conjunction, slash or middle dot completes.
 */
export function listCoordinatedAllergens(
  text: string,
  terms: readonly Term[],
  index: number,
  direction: Direction,
): number[] {
  const indices: number[] = [];
  let completeCount = 0;
  for (let previous = index; ;) {
    const joiner = terms[previous + direction];
    const next = skipFunctionWords(terms, previous + 2 * direction, direction);
    const outerTerm = terms[next + direction];
    const standsAlone = !isWord(outerTerm) || isConjunction(outerTerm) || isStopWord(outerTerm);
    if (!joiner || !standsAlone || !isAllergenicIngredient(terms[next])) break;

    const isCompleting = isConjunction(joiner) || /[/・]/.test(text.slice(joiner.start, joiner.end));
    if (!isCompleting && (joiner.type !== 'separator' || (direction === -1 && completeCount === 0))) break;
    indices.push(next);
    if (isCompleting || direction === -1) completeCount = indices.length;
    previous = next;
  }
  return indices.slice(0, completeCount);
}

/** Whether a food on the other side of `terms[index]` is what it describes: the salad of "salad without egg". */
export function hasHostFood(terms: readonly Term[], index: number, direction: Direction): boolean {
  return listClauseIndices(terms, index, direction === 1 ? -1 : 1).some((next) => isFoodTerm(terms[next]));
}
