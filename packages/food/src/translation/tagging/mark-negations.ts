import { assignScopes } from '../../analysis/assign-scopes';
import { type Direction, isAllergenicIngredient, isConjunction } from '../../analysis/clause-terms';
import type { Term } from '../../lexicon/match-terms';
import type { Word } from '../word';
import {
  hasKind,
  isCompositeFood,
  isContentWord,
  isDish,
  isFood,
  isFreeFromTerm,
  isListSeparator,
} from '../word-predicates';

/** Whether a single ingredient is the whole list element at `index`. */
function isBareIngredient(words: readonly Word[], index: number, direction: Direction): boolean {
  const outerWord = words[index + direction];
  const endsElement = !outerWord || outerWord.role === 'punctuation' || isConjunction(outerWord);
  // A list before a suffix can follow its head directly: "rizs hagyma vagy fokhagyma nélkül".
  const followsHead =
    direction === -1 &&
    isFood(outerWord) &&
    words[index + 1]?.marker === 'or' &&
    words[index]?.followsSpace === true;
  return (
    (endsElement || followsHead) &&
    isFood(words[index]) &&
    !isDish(words[index]) &&
    !hasKind(words[index], 'drink')
  );
}

/** The ingredients after the negated word, up to the conjunction that completes their list. */
function listCoordinatedWords(words: readonly Word[], negatedIndex: number, direction: Direction): Word[] {
  const coordinatedWords: Word[] = [];
  for (
    let index = negatedIndex + 2 * direction;
    isBareIngredient(words, index, direction);
    index += 2 * direction
  ) {
    const separator = words[index - direction];
    if (!isListSeparator(separator)) break;
    coordinatedWords.push(words[index] as Word);
    if (!isConjunction(separator)) continue;
    // "No onion, cheese and ham" may have cheese, whereas "no onion, cheese or ham" has none.
    const isAmbiguous =
      separator?.marker === 'and' && (coordinatedWords.length > 1 || coordinatedWords.some(isCompositeFood));
    return isAmbiguous ? [] : coordinatedWords;
  }
  return [];
}

/** The allergens that middle dots join before a suffix: "卵・乳・小麦不使用のケーキ". The list must start its text. */
function listDottedAllergens(words: readonly Word[], terms: readonly Term[]): Word[] {
  let index = 0;
  while (isAllergenicIngredient(terms[index]) && words[index + 1]?.text === '・') index += 2;
  return words[index + 1]?.marker === 'without_suffix' ? words.slice(0, index).filter(isFood) : [];
}

/** Sets `isNegated`. The analyser extends a negation over listed allergens only, and this over any listed ingredient. */
export function markNegations(words: readonly Word[], terms: readonly Term[], text: string): void {
  if (!terms.some(isFreeFromTerm)) return;
  for (const word of listDottedAllergens(words, terms)) word.isNegated = true;
  const scopes = assignScopes(text, terms);
  words.forEach((word, index) => {
    word.isNegated ||= scopes[index] === 'negated' || scopes[index] === 'possibly_negated';
    const isFinalSuffix = word.marker === 'without_suffix' && !isContentWord(words[index + 1]);
    if (word.marker !== 'without' && !isFinalSuffix) return;
    const direction = isFinalSuffix ? -1 : 1;
    for (const coordinatedWord of listCoordinatedWords(words, index + direction, direction))
      coordinatedWord.isNegated = true;
  });
}
