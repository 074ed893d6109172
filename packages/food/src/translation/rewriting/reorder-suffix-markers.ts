import { isConjunction } from '../../analysis/clause-terms';
import type { MarkerId } from '../../data/data-schemas';
import { hasTrait } from '../food-traits';
import { createImpliedMarker, createImpliedPunctuation, type Word } from '../word';
import { isComma, isContentWord, isDish, isFood, isListSeparator, isNumber } from '../word-predicates';

const PREFIX_MARKERS: Partial<Record<MarkerId, MarkerId>> = {
  with_suffix: 'with',
  in_suffix: 'in',
  without_suffix: 'without',
  contains_suffix: 'contains',
  may_contain_suffix: 'may_contain',
  suggestion_suffix: 'suggestion',
  suitable_for_suffix: 'suitable_for',
};

/** These markers state something about a whole list, and modify no following noun. */
const STATEMENT_MARKERS: readonly MarkerId[] = ['contains', 'may_contain', 'suggestion', 'suitable_for'];

const MAX_OBJECT_WORD_COUNT = 3;

/** A negation covers one food, with the modifier of a general word ("peanut sauce"), and the foods listed with it. */
function findNegatedStart(words: readonly Word[]): number {
  let start = words.length - 1;
  if (!isContentWord(words[start])) return words.length;
  if (hasTrait(words[start], 'generic') && isFood(words[start - 1]) && !isDish(words[start - 1])) start--;
  while (
    isListSeparator(words[start - 1]) &&
    words[start - 2]?.isNegated &&
    words[start - 3]?.marker !== 'without'
  )
    start -= 2;
  return start;
}

/** The index at which the object of a suffix marker starts, in the words that precede the marker. */
function findObjectStart(words: readonly Word[], marker: MarkerId, isClauseFinal: boolean): number {
  if (marker === 'without') return findNegatedStart(words);
  const isStatement = STATEMENT_MARKERS.includes(marker);
  // In "köfte, bulgur pilavı ile" the head is before the comma, so both nouns after it are the object.
  const takesSeveralNouns =
    isStatement || (isClauseFinal && words.slice(-MAX_OBJECT_WORD_COUNT - 1).some(isComma));
  const isInObject = (index: number): boolean => {
    const word = words[index] as Word;
    const nextWord = words[index + 1];
    if (isContentWord(word)) {
      const isSeparateNoun =
        word.role === 'noun' &&
        (isContentWord(nextWord) || isNumber(nextWord)) &&
        word.end !== nextWord?.start;
      // The cake of "ケーキはナッツを含む" is the subject.
      const isSubject = isStatement && isDish(word);
      return (takesSeveralNouns && !isSubject) || word.isModifier || !isSeparateNoun;
    }
    if (word.marker === 'of_suffix') return isStatement || (isClauseFinal && word.followsSpace);
    if (isComma(word)) return isStatement || (/^[・･]$/.test(word.text) && !isNumber(words[index - 2]));
    if (word.role === 'number')
      return isContentWord(nextWord) && (isClauseFinal || !nextWord?.followsSpace) && !isStatement;
    return isConjunction(word) || word.marker === 'flavoured';
  };
  let start = words.length;
  while (start > 0 && isInObject(start - 1)) start--;
  return start;
}

/** Ends a negated list with "and", because the milk of "without egg, milk" reads as an ingredient. */
function completeNegatedList(list: readonly Word[]): Word[] {
  return list.map((word, index) =>
    index === list.length - 2 && isComma(word) ? createImpliedMarker('and', word) : word,
  );
}

/** Brackets a negation that was moved before another food: "sesame-free bun and hummus" says nothing of the hummus. */
function bracketNegation(movedWords: Word[], sourceWords: readonly Word[], nextIndex: number): Word[] {
  const [marker] = movedWords;
  const nextItem = sourceWords[nextIndex + 1];
  const hasHead = isContentWord(sourceWords[nextIndex - 1]);
  const precedesFood =
    isListSeparator(sourceWords[nextIndex]) && isContentWord(nextItem) && !nextItem?.isNegated;
  if (marker?.marker !== 'without' || !hasHead || !precedesFood) return movedWords;
  const separator = sourceWords[nextIndex] as Word;
  return [createImpliedPunctuation('(', separator), ...movedWords, createImpliedPunctuation(')', separator)];
}

/** Whether the marker is an ending that makes its noun an adjective of the next word: "sarımsaklı yoğurt". */
function isAdjectivalEnding(word: Word, nextWord: Word | undefined): boolean {
  return !word.followsSpace && nextWord?.followsSpace === true && isContentWord(nextWord);
}

/** Removes the object of `suffix` from the end of `words`, and returns it after the prefix `marker`. */
function extractComplement(
  words: Word[],
  suffix: Word,
  marker: MarkerId,
  nextWord: Word | undefined,
): Word[] {
  const object = words.splice(findObjectStart(words, marker, !isContentWord(nextWord)));
  // "Für Veganer geeignet" has one marker on each side.
  if (marker === 'suitable_for' && words[words.length - 1]?.marker === 'for') words.pop();
  if (marker === 'with' && object.length === 1 && isAdjectivalEnding(suffix, nextWord))
    return [createImpliedMarker('flavoured', suffix), ...object];
  return [{ ...suffix, marker }, ...(marker === 'without' ? completeNegatedList(object) : object)];
}

/** Rewrites "object MARKER head" and "head object MARKER" as "head MARKER object", the order that the parser reads. */
export function reorderSuffixMarkers(sourceWords: Word[]): Word[] {
  if (!sourceWords.some(({ marker }) => marker && marker in PREFIX_MARKERS)) return sourceWords;
  const words: Word[] = [];
  /** The complements that follow the head that is being read. */
  const deferredWords: Word[] = [];
  sourceWords.forEach((word, index) => {
    const nextWord = sourceWords[index + 1];
    const marker = word.marker && PREFIX_MARKERS[word.marker];
    if (marker) {
      // The object of "sarımsaklı yoğurt ile" includes its own flavour.
      const isFlavouredObject = marker === 'with' || sourceWords[index - 2]?.marker === 'with_suffix';
      if (
        deferredWords[0]?.marker === 'flavoured' &&
        word.followsSpace &&
        isFlavouredObject &&
        marker !== 'without'
      )
        words.push(...deferredWords.splice(0));
      deferredWords.push(...extractComplement(words, word, marker, nextWord));
      if (STATEMENT_MARKERS.includes(marker)) words.push(...deferredWords.splice(0));
      return;
    }
    // "Celery-free and mustard-free soup" and "celery-free, vegan soup" each have one head.
    const followsNegation = isListSeparator(word) && sourceWords[index - 1]?.marker === 'without_suffix';
    if (followsNegation && (nextWord?.isNegated || nextWord?.role === 'adjective')) {
      if (nextWord.isNegated) deferredWords.push(word);
      return;
    }
    const continuesHead = isContentWord(word) || word.marker === 'of_suffix';
    if (!continuesHead) words.push(...bracketNegation(deferredWords.splice(0), sourceWords, index));
    words.push(word);
  });
  return [...words, ...deferredWords];
}
