import { isConjunction } from '../../analysis/clause-terms';
import { createImpliedMarker, type Word } from '../word';
import { isComma, isContentWord } from '../word-predicates';
import { reorderSuffixMarkers } from './reorder-suffix-markers';

/** Drops articles, the colon or full stop after a marker, and the verb that closes "kann Spuren von Ei enthalten". */
function removeRedundantWords(words: readonly Word[]): Word[] {
  let isInStatement = false;
  return words.filter((word, index) => {
    const { marker, text } = word;
    if (/^[:：]$/.test(text) && words[index - 1]?.marker) return false;
    const endsAbbreviation =
      text === '.' && words[index + 1] && words[index - 1]?.marker?.endsWith('_suffix') === false;
    if (endsAbbreviation && words[index - 1]?.marker !== 'et_cetera' && !isInStatement) return false;
    // "Au vin et aux épices" is one list.
    if (marker === 'flavoured' && isConjunction(words[index - 1]) && words[index - 3]?.marker === marker)
      return false;
    const isClosingVerb =
      marker === 'contains_suffix' || (marker === 'contains' && !isContentWord(words[index + 1]));
    if (isClosingVerb && isInStatement) return false;
    if (marker === 'contains' || marker === 'may_contain') isInStatement = true;
    if (word.role === 'punctuation' && !isComma(word)) isInStatement = false;
    return marker !== 'article';
  });
}

/** In "egg- and dairy-free" the egg has no marker of its own, and would be translated as an ingredient. */
function restoreSharedNegations(words: Word[]): Word[] {
  if (!words.some(({ isNegated }) => isNegated)) return words;
  return words.flatMap((word, index): Word[] => {
    const previousWord = words[index - 1];
    const continuesList =
      (isConjunction(previousWord) || isComma(previousWord)) && words[index - 2]?.isNegated;
    if (
      !word.isNegated ||
      continuesList ||
      [previousWord, words[index - 2]].some((other) => other?.marker === 'without')
    )
      return [word];
    return [createImpliedMarker('without', word), word];
  });
}

/** Rewrites the words so that every marker precedes its object, and none is redundant or implied. */
export function normaliseMarkers(words: readonly Word[]): Word[] {
  return restoreSharedNegations(reorderSuffixMarkers(removeRedundantWords(words)));
}
