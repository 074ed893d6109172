import { isConjunction } from '../../analysis/clause-terms';
import type { MarkerId } from '../../data/data-schemas';
import { createImpliedMarker, type Word } from '../word';
import { isComma, isContentWord } from '../word-predicates';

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

/** The index at which the object of a suffix marker starts, in the words that precede the marker. */
function findObjectStart(words: readonly Word[], marker: MarkerId, isClauseFinal: boolean): number {
  let start = words.length;
  if (marker === 'without') return isContentWord(words[start - 1]) ? start - 1 : start;
  const isStatement = STATEMENT_MARKERS.includes(marker);
  // In "köfte, bulgur pilavı ile" the head is before the comma, so both nouns after it are the object.
  const takesSeveralNouns = isStatement || (isClauseFinal && words.slice(-4).some(isComma));
  for (let word = words[start - 1]; word; word = words[--start - 1]) {
    const nextWord = words[start];
    const isSeparateNoun = word.role === 'noun' && isContentWord(nextWord) && word.end !== nextWord?.start;
    const continuesList =
      isConjunction(word) ||
      word.marker === 'flavoured' ||
      /^[・･]$/.test(word.text) ||
      (isStatement && (isComma(word) || word.marker === 'of_suffix'));
    if (!continuesList && (!isContentWord(word) || (isSeparateNoun && !takesSeveralNouns))) break;
  }
  return start;
}

/** Whether the marker is an ending that makes its noun an adjective of the next word: "sarımsaklı yoğurt". */
function isAdjectivalEnding(word: Word, nextWord: Word | undefined): boolean {
  return !word.followsSpace && nextWord?.followsSpace === true && isContentWord(nextWord);
}

/** Rewrites "object MARKER head" and "head object MARKER" as "head MARKER object", the order that the parser reads. */
export function reorderSuffixMarkers(sourceWords: Word[]): Word[] {
  if (!sourceWords.some(({ marker }) => marker && marker in PREFIX_MARKERS)) return sourceWords;
  const words: Word[] = [];
  let deferredWords: Word[] = [];
  for (const [index, word] of sourceWords.entries()) {
    // The "free" of "free coffee" denies nothing.
    if (word.marker === 'without_suffix' && words.length === 0 && isContentWord(sourceWords[index + 1])) {
      words.push({ ...word, role: 'unknown', marker: undefined });
      continue;
    }
    const marker = word.marker && PREFIX_MARKERS[word.marker];
    if (marker) {
      // The object of "sarımsaklı yoğurt ile" includes its own flavour.
      if (deferredWords[0]?.marker === 'flavoured' && word.followsSpace)
        words.push(...deferredWords.splice(0));
      const objectStart = findObjectStart(words, marker, !isContentWord(sourceWords[index + 1]));
      const object = words.splice(objectStart);
      const isFlavour =
        marker === 'with' && object.length === 1 && isAdjectivalEnding(word, sourceWords[index + 1]);
      deferredWords.push(isFlavour ? createImpliedMarker('flavoured', word) : { ...word, marker }, ...object);
    }
    const continuesHead = marker
      ? !STATEMENT_MARKERS.includes(marker)
      : isContentWord(word) ||
        word.marker === 'of_suffix' ||
        (isConjunction(word) && deferredWords[0]?.marker === 'without');
    if (!continuesHead) {
      words.push(...deferredWords);
      deferredWords = [];
    }
    if (!marker) words.push(word);
  }
  return [...words, ...deferredWords];
}
